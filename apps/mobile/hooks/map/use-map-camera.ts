import type { Position } from '@rdt/core';
import { useState } from 'react';

import {
  type Camera,
  cameraFitting,
  clampZoom,
  MAX_ZOOM,
  projection,
  type Size,
  STREET_ZOOM,
} from '@/lib/map/camera';
import { CLUSTER_RADIUS } from '@/lib/map/markers';
import { size } from '@/theme';

/** What is left of the view inside a margin that clears a pin, and the buttons at the side. */
const roomIn = ({ width, height }: Size): Size => ({
  width: Math.max(size.target, width - 3.5 * size.target),
  height: Math.max(size.target, height - 2 * size.target),
});

/** Follows `followed`, or else fits `shown`, until the owner moves it. */
export function useMapCamera(shown: readonly Position[], view: Size, followed?: Position) {
  const resting = followed
    ? { lat: followed.lat, lng: followed.lng, zoom: STREET_ZOOM }
    : cameraFitting(shown, roomIn(view));
  const [moved, setMoved] = useState<Partial<Camera> | null>(null);
  const camera = { ...resting, ...moved };

  return {
    camera,
    /** Takes a change, not a camera, because a gesture can report twice between two draws. */
    move: (change: (camera: Camera) => Camera) =>
      setMoved((current) => change({ ...resting, ...current })),
    /** Leaves the centre alone, so a live map goes on following. */
    zoomBy: (levels: number) => setMoved({ ...moved, zoom: clampZoom(camera.zoom + levels) }),
    recentre: moved ? () => setMoved(null) : undefined,
    /** Closes in on the positions, unless no zoom would part them. Returns whether it did. */
    spread(positions: readonly Position[]): boolean {
      const closer = cameraFitting(positions, roomIn(view), MAX_ZOOM);
      if (camera.zoom >= MAX_ZOOM) return false;
      const offsetOf = projection({ ...closer, zoom: MAX_ZOOM }, { width: 0, height: 0 });
      const parts = positions
        .map(offsetOf)
        .some(({ x, y }) => Math.hypot(x, y) > CLUSTER_RADIUS / 2);
      if (parts) setMoved({ ...closer, zoom: clampZoom(Math.max(closer.zoom, camera.zoom + 1)) });
      return parts;
    },
  };
}
