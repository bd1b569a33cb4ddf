import { type CommonestTrigger, type Day, type HomeSummary, TRIGGER_DAYS } from '@rdt/core';

import { categoryIcons } from '@/theme';

import { t } from '.';
import { comparisonTip, type LinkedTip, restTip } from './describe-guidance';
import { formatCategory, formatDay, formatRecovery } from './format';
import { formatLogs } from './format-insights';

function describeCommonest(trigger: CommonestTrigger): LinkedTip {
  const { category, commonestDetail, selection } = trigger;
  const name = formatCategory(category);
  return {
    icon: categoryIcons[category],
    accent: 'tint',
    title: commonestDetail
      ? t('home.commonest.withDetail', { trigger: name, detail: commonestDetail.detail })
      : name,
    why: t('home.commonest.why', { logs: formatLogs(trigger), days: TRIGGER_DAYS }),
    opens: { title: name, selection },
  };
}

const GENERAL_TIPS = ['quietSpot', 'sniff', 'signs'] as const;

function describeUsualRecovery(
  { recovery, tips }: HomeSummary,
  name: string,
  today: Day,
): LinkedTip {
  const look = { icon: 'timer-outline', accent: 'tint' } as const;
  if (!recovery) {
    return {
      ...look,
      title: t('guidance.general.title'),
      advice: t('guidance.general.noData', { name }),
    };
  }
  const { median, count, selection } = recovery;
  // Another tip each day, so that it stays worth reading.
  const general = GENERAL_TIPS[today % GENERAL_TIPS.length] ?? 'quietSpot';
  return {
    ...look,
    title: t('home.recovery.usual', { count, time: formatRecovery(median) }),
    why: count > 1 ? t('home.recovery.from', { count }) : undefined,
    advice: tips.length === 0 ? t(`guidance.general.tips.${general}`, { name }) : undefined,
    opens: { title: t('home.recovery.title'), selection },
  };
}

/** "Yesterday: 70 min to settle" */
export const describeTook = ({ day, minutes }: { day: Day; minutes: number }, today: Day): string =>
  t('home.recovery.took', { day: formatDay(day, today), recovery: formatRecovery(minutes) });

/** Home's tips that its status does not give. A recovery time is stated once among them all. */
function describeRecoveryTips(
  { status, tips, everWalked }: HomeSummary,
  name: string,
  today: Day,
): LinkedTip[] {
  const rest = tips.find((tip) => tip.kind === 'rest');
  const slow = tips.find((tip) => tip.kind === 'aboveMedian');
  const texts = [];
  if (rest && status.kind !== 'rest') {
    texts.push({
      ...restTip(),
      why: describeTook(rest, today),
      opens: { reactionId: rest.reactionId },
    });
  }
  if (slow) {
    const tip = comparisonTip({ name, walked: everWalked }, slow, slow);
    const stated = slow.reactionId === rest?.reactionId;
    const why = stated ? tip.why : `${describeTook(slow, today)}. ${tip.why}`;
    texts.push({ ...tip, why, opens: { reactionId: slow.reactionId } });
  }
  return texts;
}

/** The commonest trigger, the usual recovery, and the recovery tips. */
export const describeHighlights = (home: HomeSummary, name: string, today: Day): LinkedTip[] => [
  ...(home.commonestTrigger ? [describeCommonest(home.commonestTrigger)] : []),
  describeUsualRecovery(home, name, today),
  ...describeRecoveryTips(home, name, today),
];
