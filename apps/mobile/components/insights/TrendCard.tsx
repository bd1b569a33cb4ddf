import { type Overview, scoreBand } from '@rdt/core';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatLogs } from '@/lib/i18n/format-insights';

import { WeeklyTrend } from './charts/WeeklyTrend';
import { AnswerCard } from './page/Answer';

const SCORE_AXIS = [1, 10] as const;

export function TrendCard({ total, trend, events, weeksPerPoint, range }: Overview) {
  const openDrilldown = useOpenDrilldown();
  return (
    <AnswerCard
      question={t(`insights.trend.${weeksPerPoint > 1 ? 'overTime' : 'question'}`)}
      answer={t('insights.average', { average: formatAverage(total.average) })}
      notes={[t('insights.trend.detail', { logs: formatLogs(total) })]}
      onPress={() => openDrilldown(t('insights.trend.all'), total.selection)}
    >
      <WeeklyTrend
        {...{ events, weeksPerPoint, range }}
        weeks={trend}
        axis={SCORE_AXIS}
        format={formatAverage}
        accentOf={scoreBand}
        spoken={t('insights.trend.spoken')}
      />
    </AnswerCard>
  );
}
