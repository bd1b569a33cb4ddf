import type { Position } from '@rdt/core';

import type { Camera, Size } from '@/lib/map/camera';
import type { Marker } from '@/lib/map/markers';

/** How far a map reaches beyond its view, under whatever lies over its top and its foot. */
export interface Inset {
  top: number;
  bottom: number;
}

export const NO_INSET: Inset = { top: 0, bottom: 0 };

export const reachingUnder = ({ top, bottom }: Inset) =>
  ({ position: 'absolute', left: 0, right: 0, top: -top, bottom: -bottom }) as const;

/** What Google's map and the grey grid both draw. */
export interface SurfaceProps {
  camera: Camera;
  view: Size;
  inset?: Inset;
  route: readonly Position[];
  markers: readonly Marker[];
  selectedKey?: string;
  /** A map that is only a picture has neither of these. */
  onMove?: (change: (camera: Camera) => Camera) => void;
  onPress?: (marker: Marker) => void;
}

export const ROUTE_WIDTH = 4;
