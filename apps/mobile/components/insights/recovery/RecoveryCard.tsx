import { MAX_RECOVERY_MINUTES, type MedianRecovery, type RecoveryWeek } from '@rdt/core';

import { Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatRecovery } from '@/lib/i18n/format';

import { WeeklyTrend } from '../charts/WeeklyTrend';
import { AnswerCard } from '../page/Answer';

/** Each splits into round thirds. */
const AXIS_TOPS = [6, 15, 30, 45, 60, 90, 120, 180];

export function RecoveryCard({ usual, trend }: { usual: MedianRecovery; trend: RecoveryWeek[] }) {
  const openDrilldown = useOpenDrilldown();
  const { median, count, usualRange: range, selection } = usual;
  const longest = Math.max(...trend.map(({ average }) => average ?? 0));
  const basis = selection.kind === 'latestRecoveries' ? 'latest' : 'inRange';
  return (
    <AnswerCard
      question={t('insights.recovery.question')}
      answer={t(`insights.recovery.${count === 1 ? 'once' : 'answer'}`, {
        median: formatRecovery(median),
      })}
      notes={[
        t(`insights.recovery.${basis}`, { count, weeks: trend.length }),
        range !== null &&
          range.low < range.high &&
          t('insights.recovery.usualRange', {
            low: formatRecovery(range.low),
            high: formatRecovery(range.high),
          }),
      ]}
      onPress={() => openDrilldown(t('insights.recovery.title'), selection)}
    >
      {trend.some((week) => week.count > 0) && (
        <Text variant="footnoteStrong">{t('insights.recovery.weekly')}</Text>
      )}
      <WeeklyTrend
        weeks={trend}
        axis={[0, AXIS_TOPS.find((top) => top >= longest) ?? MAX_RECOVERY_MINUTES]}
        format={formatRecovery}
        spoken={t('insights.recovery.spoken')}
      />
    </AnswerCard>
  );
}
