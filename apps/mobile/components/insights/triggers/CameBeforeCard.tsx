import type { WhatCameBefore } from '@rdt/core';

import { t } from '@/lib/i18n';
import { formatTriggers } from '@/lib/i18n/format-insights';

import { ScoreBars } from '../charts/ScoreBars';
import { AnswerCard } from '../page/Answer';
import { Pair, scoreSides } from '../page/Pair';

export function CameBeforeCard({ followed, alone, after }: WhatCameBefore) {
  const question = t('insights.before.question');
  if (followed.count === 0) {
    return (
      <AnswerCard
        question={question}
        answer={t('insights.before.none')}
        notes={[t('insights.before.noneWhy')]}
      />
    );
  }
  const counts = { count: followed.count, total: followed.count + alone.count };
  return (
    <AnswerCard
      question={question}
      answer={t('insights.before.answer', counts)}
      notes={[t('insights.before.detail')]}
    >
      {alone.count > 0 && (
        <Pair
          sides={scoreSides(
            [t('insights.patterns.stacking.inside'), followed],
            [t('insights.patterns.stacking.outside'), alone],
          )}
        />
      )}
      <ScoreBars
        bars={after.map((figures) => ({
          ...figures,
          title: t('insights.before.after', { triggers: formatTriggers(figures.category) }),
        }))}
      />
    </AnswerCard>
  );
}
