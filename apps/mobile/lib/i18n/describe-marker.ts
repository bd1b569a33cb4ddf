import { mixOf, type Pin } from '../map/markers';
import { t } from '.';
import { formatCategory, joinFacts } from './format';

/** "4 logs here: 1 high, 3 calm". */
export const describeCluster = (pins: readonly Pin[]): string =>
  t('map.cluster', {
    total: pins.length,
    mix: mixOf(pins)
      .map(({ band, count }) => t(`map.mix.${band}`, { total: count }))
      .join(', '),
  });

export function describeMarker({ pins }: { pins: [Pin, ...Pin[]] }): string {
  if (pins.length > 1) return describeCluster(pins);
  const { score, category } = pins[0];
  return joinFacts(t('vocabulary.scoreOf', { score }), formatCategory(category));
}
