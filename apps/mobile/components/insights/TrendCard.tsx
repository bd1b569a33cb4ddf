import { type Overview, scoreBand } from '@rdt/core';

import { PresetNote } from '@/components/reactions/PresetNote';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatReactions } from '@/lib/i18n/format-insights';

import { WeeklyTrend } from './charts/WeeklyTrend';
import { AnswerCard } from './page/Answer';

const SCORE_AXIS = [1, 10] as const;

export function TrendCard({ total, trend }: Pick<Overview, 'total' | 'trend'>) {
  const openDrilldown = useOpenDrilldown();
  const reactions = formatReactions(total.count);
  return (
    <AnswerCard
      question={t('insights.trend.question')}
      answer={t('insights.average', { average: formatAverage(total.average) })}
      notes={[t('insights.trend.detail', { reactions })]}
      onPress={() => openDrilldown(t('insights.trend.all'), total.selection)}
    >
      <WeeklyTrend
        weeks={trend}
        axis={SCORE_AXIS}
        format={formatAverage}
        accentOf={scoreBand}
        spoken={t('insights.trend.spoken')}
      />
      <PresetNote count={total.presets} />
    </AnswerCard>
  );
}
