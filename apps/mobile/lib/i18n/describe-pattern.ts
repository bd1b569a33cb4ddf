import type { Situation } from '@rdt/core';

import { categoryIcons, type IconName } from '@/theme';

import { t } from '.';

interface PatternText {
  icon: IconName;
  /** What the log shows. It never names a cause. */
  sentence: string;
  inside: string;
  outside: string;
}

export function describePattern(situation: Situation): PatternText {
  switch (situation.kind) {
    case 'detail': {
      const { category, detail } = situation;
      const triggers = t(`vocabulary.categoryPlural.${category}`);
      return {
        icon: categoryIcons[category],
        sentence: t('insights.patterns.detail.sentence', { triggers, detail }),
        inside: detail,
        outside: t(
          `insights.patterns.detail.${category === 'other' ? 'outsideOther' : 'outside'}`,
          {
            triggers,
          },
        ),
      };
    }
    case 'distance': {
      const limit = t(`insights.patterns.distance.limit.${situation.upTo}`);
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
