import { CATEGORY_TRAITS, type CategoryInsights } from '@rdt/core';

import { t } from '@/lib/i18n';

import { AnswerCard } from '../page/Answer';
import { RankingCard } from '../RankingCard';

export function DetailsCard({ category, details }: Pick<CategoryInsights, 'category' | 'details'>) {
  const { leadsWith, details: suggested } = CATEGORY_TRAITS[category];
  const bySound = leadsWith === 'detailAndHour';
  const question = t(`insights.details.${bySound ? 'noiseQuestion' : 'question'}`);
  if (details.length > 0) {
    const bars = details.map((figures) => ({ ...figures, title: figures.detail }));
    return <RankingCard question={question} bars={bars} />;
  }
  if (!bySound && leadsWith !== 'detail') return null;
  const example = t(`vocabulary.detail.${suggested[0]}`);
  return (
    <AnswerCard
      question={question}
      answer={t('insights.details.none')}
      notes={[t('insights.details.noneWhy', { example })]}
    />
  );
}
