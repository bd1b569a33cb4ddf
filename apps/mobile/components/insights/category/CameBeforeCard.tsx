import type { WhatCameBefore } from '@rdt/core';

import { t } from '@/lib/i18n';

import { AveragePair } from '../change/AveragePair';
import { AnswerCard } from '../page/Answer';
import { ScoreBars } from '../ScoreBars';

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
        <AveragePair
          first={{ ...followed, label: t('insights.patterns.stacking.inside') }}
          second={{ ...alone, label: t('insights.patterns.stacking.outside') }}
        />
      )}
      <ScoreBars
        presets={followed.presets + alone.presets}
        bars={after.map((figures) => ({
          ...figures,
          title: t('insights.before.after', {
            triggers: t(`vocabulary.categoryPlural.${figures.category}`),
          }),
        }))}
      />
    </AnswerCard>
  );
}
