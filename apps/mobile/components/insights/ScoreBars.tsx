import { type Figures, scoreBand, SCORES } from '@rdt/core';

import { PresetNote } from '@/components/reactions/PresetNote';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatAverage, joinFacts } from '@/lib/i18n/format';
import { formatReactions } from '@/lib/i18n/format-insights';

import { BarList } from './charts/BarList';

export interface ScoreBar extends Figures {
  title: string;
  /** Beside the count. */
  note?: string;
  tooFewToRank?: boolean;
}

interface Props {
  bars: ScoreBar[];
  /** The card's count of untouched scores, if it rests on more logs than the bars. */
  presets?: number;
}

/** Average scores with their counts. Each bar has at least one log, and opens its logs. */
export function ScoreBars({ bars, presets }: Props) {
  const openDrilldown = useOpenDrilldown();
  return (
    <>
      <BarList
        bars={bars.map(({ title, note, count, sum, tooFewToRank, selection }) => {
          const average = formatAverage(sum / count);
          return {
            title,
            detail: joinFacts(
              formatReactions(count),
              note,
              tooFewToRank && t('insights.tooFewToRank'),
            ),
            shown: average,
            spoken: t('insights.averageScore', { average }),
            length: sum / count / SCORES.length,
            accent: tooFewToRank ? undefined : scoreBand(sum / count),
            onPress: () => openDrilldown(title, selection),
          };
        })}
      />
      <PresetNote count={presets ?? bars.reduce((sum, bar) => sum + bar.presets, 0)} />
    </>
  );
}
