import type { Category, Pattern, Situation } from '@rdt/core';

import { categoryIcons, type IconName } from '@/theme';

import { t } from '.';
import { formatAverage, formatDistanceLimit } from './format';
import { formatTriggers, keepTogether } from './format-insights';

interface PatternText {
  icon: IconName;
  /** What the log shows. It never names a cause. */
  sentence: string;
  inside: string;
  outside: string;
}

/** What a detail is compared with: "Other dogs". */
export const nameTheRest = (category: Category): string =>
  t(`insights.patterns.detail.${category === 'other' ? 'outsideOther' : 'outside'}`, {
    triggers: formatTriggers(category),
  });

export function describePattern(situation: Situation): PatternText {
  switch (situation.kind) {
    case 'detail': {
      const { category, detail } = situation;
      return {
        icon: categoryIcons[category],
        sentence: t('insights.patterns.detail.sentence', { detail }),
        inside: detail,
        outside: nameTheRest(category),
      };
    }
    case 'distance': {
      const limit = keepTogether(formatDistanceLimit(situation.upTo));
      return {
        icon: 'arrow-expand-horizontal',
        sentence: t('insights.patterns.distance.sentence', { limit }),
        inside: t('insights.patterns.distance.inside', { limit }),
        outside: t('insights.patterns.distance.outside'),
      };
    }
    case 'timeOfDay': {
      const when = t(`insights.patterns.timeOfDay.when.${situation.time}`);
      return {
        icon: 'clock-outline',
        sentence: t('insights.patterns.timeOfDay.sentence', { when }),
        inside: t(`insights.patterns.timeOfDay.inside.${situation.time}`),
        outside: t('insights.patterns.timeOfDay.outside'),
      };
    }
    case 'stacking':
      return {
        icon: 'layers-triple',
        sentence: t('insights.patterns.stacking.sentence'),
        inside: t('insights.patterns.stacking.inside'),
        outside: t('insights.patterns.stacking.outside'),
      };
  }
}

/** "Average 8.2, other noises 5.3". */
export const describeGap = ({ situation, inside, outside }: Pattern): string =>
  t('insights.patterns.against', {
    inside: formatAverage(inside.average),
    outside: formatAverage(outside.average),
    rest: describePattern(situation).outside.toLowerCase(),
  });
