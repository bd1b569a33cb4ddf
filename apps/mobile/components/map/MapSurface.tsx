import { SECOND } from '@rdt/core';
import Constants from 'expo-constants';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { Covered } from '@/components/ui';
import { useForeground } from '@/hooks/time/use-clock';

import { GoogleMap } from './GoogleMap';
import { GridMap } from './GridMap';
import type { SurfaceProps } from './surface-props';

/** The library has no event for tiles that fail, so silence for this long counts as failure. */
export const LOAD_LIMIT = 8 * SECOND;

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Google's map goes on trying under the grid, which gives way as soon as the tiles come. */
function TiledMap(props: SurfaceProps) {
  const [tiles, setTiles] = useState<'awaited' | 'late' | 'loaded'>('awaited');
  const [attempt, setAttempt] = useState(0);
  // In a pocket nothing is drawn, so silence there says nothing.
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (tiles !== 'awaited' || !inFront) return;
    const timer = setTimeout(() => setTiles('late'), LOAD_LIMIT);
    return () => clearTimeout(timer);
  }, [tiles, inFront]);
  useForeground(() => tiles === 'late' && setAttempt(attempt + 1));

  return (
    <>
      <Covered covered={tiles === 'late'}>
        <GoogleMap key={attempt} {...props} onLoaded={() => setTiles('loaded')} />
      </Covered>
      {tiles === 'late' && <GridMap {...props} />}
    </>
  );
}

export function MapSurface(props: SurfaceProps) {
  // On Android, mounting Google's map without a key crashes the app.
  const Surface = Constants.expoConfig?.extra?.googleMapsKey ? TiledMap : GridMap;
  return <Surface {...props} />;
}
