import type { Position } from '@rdt/core';

import type { Camera, Size } from '@/lib/map/camera';
import type { Marker } from '@/lib/map/markers';

/** What Google's map and the grey grid both draw. */
export interface SurfaceProps {
  camera: Camera;
  view: Size;
  route: readonly Position[];
  markers: readonly Marker[];
  selectedKey?: string;
  onMove: (change: (camera: Camera) => Camera) => void;
  onPress: (marker: Marker) => void;
}

export const ROUTE_WIDTH = 4;
