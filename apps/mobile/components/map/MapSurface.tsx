import { SECOND } from '@rdt/core';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';

import { GoogleMap } from './GoogleMap';
import { GridMap } from './GridMap';
import type { SurfaceProps } from './surface-props';

/** The library has no event for tiles that fail, so silence for this long counts as failure. */
export const LOAD_LIMIT = 8 * SECOND;

export function MapSurface(props: SurfaceProps) {
  // On Android, mounting Google's map without a key crashes the app.
  const [tiles, setTiles] = useState<'awaited' | 'loaded' | 'none'>(
    Constants.expoConfig?.extra?.googleMapsKey ? 'awaited' : 'none',
  );
  useEffect(() => {
    if (tiles !== 'awaited') return;
    const timer = setTimeout(() => setTiles('none'), LOAD_LIMIT);
    return () => clearTimeout(timer);
  }, [tiles]);

  if (tiles === 'none') return <GridMap {...props} />;
  return <GoogleMap {...props} onLoaded={() => setTiles('loaded')} />;
}
