import type { Change } from '@rdt/core';

import type { Accent, IconName } from '@/theme';

import { t } from '.';
import { describeCaveat, describeNoVerdict, isStillCalm } from './describe-change';
import { formatAverage, formatRate } from './format';

export interface StatusText {
  icon: IconName;
  accent: Accent;
  sentence: string;
  detail: string;
  strength?: string;
  /** How many untouched scores the figures rest on. */
  presets?: number;
}

const LOOKS = {
  improving: { icon: 'trending-down', accent: 'calm' },
  worsening: { icon: 'trending-up', accent: 'moderate' },
  steady: { icon: 'trending-neutral', accent: 'tint' },
} as const;

/** A smaller shift in reactions per walk is left to Insights, to keep the status short. */
const NOTABLE_RATIO = 1.5;

/** Steady scores can hide that reactions became much rarer, or more frequent. */
function describeRateShift({ perWalk }: Change): string | null {
  if (!perWalk) return null;
  const [earlier, recent] = [perWalk.earlier.rate, perWalk.recent.rate];
  if (Math.max(earlier, recent) <= NOTABLE_RATIO * Math.min(earlier, recent)) return null;
  return t('home.status.perWalk', { earlier: formatRate(earlier), recent: formatRate(recent) });
}

/** A change in a sentence or two. It is also Home's status, which so cannot claim more. */
export function summariseChange(change: Change, name: string): StatusText {
  const { verdict, earlier, recent } = change;
  const presets = earlier.presets + recent.presets;

  if (verdict.kind === 'none') {
    const { reason } = verdict;
    const goodNews = reason.kind === 'fewLately' && reason.goodNews;
    return {
      icon: goodNews ? 'check' : 'paw',
      accent: goodNews ? 'calm' : 'tint',
      sentence: t(`home.status.${goodNews ? 'goodNews' : reason.kind}`, { name }),
      detail: describeNoVerdict(verdict, change),
      presets: reason.kind === 'fewLately' ? 0 : presets,
    };
  }

  const sentences = [
    t('home.status.averages', {
      earlier: formatAverage(earlier.average),
      recent: formatAverage(recent.average),
    }),
    verdict.kind === 'steady' ? describeRateShift(change) : describeCaveat(verdict, change),
  ];
  return {
    ...LOOKS[verdict.kind],
    sentence: t(
      `home.status.${verdict.kind === 'worsening' && isStillCalm(change) ? 'stillCalm' : verdict.kind}`,
      { name },
    ),
    detail: sentences.filter(Boolean).join(' '),
    strength: verdict.kind === 'steady' ? undefined : t(`change.strength.${verdict.strength}`),
    presets,
  };
}
