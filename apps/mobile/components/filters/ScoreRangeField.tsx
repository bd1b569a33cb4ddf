import type { LogFilter } from '@rdt/core';

import { ScoreButtons } from '@/components/reactions/ScoreButtons';
import { Labelled } from '@/components/ui';
import { t } from '@/lib/i18n';

type Scores = LogFilter['scores'];

/** A first tap picks one score, and a second stretches it to a range or takes it back. */
function afterTap(scores: Scores, score: number): Scores {
  if (!scores || scores.lowest !== scores.highest) return { lowest: score, highest: score };
  if (score === scores.lowest) return null;
  return { lowest: Math.min(scores.lowest, score), highest: Math.max(scores.highest, score) };
}

export function ScoreRangeField(props: { value: Scores; onChange: (scores: Scores) => void }) {
  const label = t('history.filter.scores');
  return (
    <Labelled label={label} hint={t('history.filter.scoresHint')}>
      <ScoreButtons
        label={label}
        value={props.value?.lowest ?? null}
        upTo={props.value?.highest}
        spokenLabel={(score) => t('vocabulary.scoreOf', { score })}
        onPress={(score) => props.onChange(afterTap(props.value, score))}
      />
    </Labelled>
  );
}
