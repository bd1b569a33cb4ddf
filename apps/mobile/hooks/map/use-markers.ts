import { useMemo } from 'react';

import { type Camera, type Size, TILE, toWorld, worldWidth } from '@/lib/map/camera';
import { markersIn, type Pin } from '@/lib/map/markers';

/** The markers in and around the view. They change by tiles and quarter levels, not each frame. */
export function useMarkers(pins: readonly Pin[], camera: Camera, { width, height }: Size) {
  const zoom = Math.floor(camera.zoom * 4) / 4;
  const centre = toWorld(camera, worldWidth(zoom));
  const x = Math.round(centre.x / TILE) * TILE;
  const y = Math.round(centre.y / TILE) * TILE;
  return useMemo(
    () => markersIn(pins, { zoom, x, y, reach: { x: width / 2 + TILE, y: height / 2 + TILE } }),
    [pins, zoom, x, y, width, height],
  );
}
