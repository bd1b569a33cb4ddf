import { type Figures, scoreBand, SCORES } from '@rdt/core';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { formatLogsAmong } from '@/lib/i18n/format-insights';

import { BarList } from './BarList';

export interface ScoreBar extends Figures {
  title: string;
  /** Beside the count. */
  note?: string | false;
  tooFewToRank?: boolean;
  /** In place of opening the bar's logs. */
  onPress?: () => void;
}

/** Average scores with their counts. Each bar has at least one log. */
export function ScoreBars({ bars }: { bars: ScoreBar[] }) {
  const openDrilldown = useOpenDrilldown();
  return (
    <BarList
      bars={bars.map((bar) => {
        const { title, note, tooFewToRank, selection } = bar;
        const average = bar.sum / bar.count;
        return {
          title,
          detail: joinFacts(
            formatLogsAmong(bar.count, bars),
            note,
            tooFewToRank && t('insights.tooFewToRank'),
          ),
          shown: formatAverage(average),
          spoken: t('insights.averageScore', { average: formatAverage(average) }),
          length: average / SCORES.length,
          accent: tooFewToRank ? undefined : scoreBand(average),
          onPress: bar.onPress ?? (() => openDrilldown(title, selection)),
        };
      })}
    />
  );
}
