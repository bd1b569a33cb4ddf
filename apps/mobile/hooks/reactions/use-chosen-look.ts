import type { ScoreBand } from '@rdt/core';

import { markOf, type Tone, usePalette, useScheme } from '@/theme';

/** The fill and ink of a chosen score. A true amber is too light for white. */
export function useChosenLook(): (band: ScoreBand) => { fill: string; ink: Tone } {
  const colors = usePalette();
  const isLight = useScheme() === 'light';
  return (band) => ({
    fill: colors[markOf(band)],
    ink: band === 'moderate' && isLight ? 'text' : 'onSolid',
  });
}
