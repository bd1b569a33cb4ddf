import { CATEGORY_TRAITS, type CategoryInsights, type DistanceFigures } from '@rdt/core';

import { t } from '@/lib/i18n';
import { formatDistanceBand } from '@/lib/i18n/format';
import { formatCalmFrom, formatShare } from '@/lib/i18n/format-insights';

import { AnswerCard } from '../page/Answer';
import { ScoreBars } from '../ScoreBars';

type Props = Pick<CategoryInsights, 'category' | 'distances' | 'usuallyCalmFrom'> & {
  name: string;
};

const nameOf = ({ distance }: DistanceFigures) => formatDistanceBand(distance);

export function DistanceCard({ category, distances, usuallyCalmFrom: band, name }: Props) {
  const { distanceMatters, leadsWith } = CATEGORY_TRAITS[category];
  const logged = distances.filter(({ count }) => count > 0);
  if (logged.length === 0 && leadsWith !== 'distance') return null;

  const bars = logged.length > 0 && (
    <ScoreBars
      bars={logged.map((figures) => ({
        ...figures,
        title: nameOf(figures),
        note: t('insights.calmShare', { percent: formatShare(figures.calmShare) }),
      }))}
    />
  );
  const question = t('insights.distance.question');
  if (!distanceMatters) {
    return (
      <AnswerCard
        small
        question={t('insights.distance.aside')}
        answer={t('insights.distance.asideAnswer')}
      >
        {bars}
      </AnswerCard>
    );
  }
  if (!band) {
    return (
      <AnswerCard
        question={question}
        answer={t('insights.distance.notYet')}
        notes={[t(`insights.distance.${bars ? 'notYetWhy' : 'unlogged'}`)]}
      >
        {bars}
      </AnswerCard>
    );
  }
  return (
    <AnswerCard
      question={question}
      answer={formatCalmFrom(band.distance)}
      notes={[t('insights.distance.calmOf', { calm: band.calm, count: band.count })]}
      footnote={t('insights.distance.caution', { name })}
    >
      {bars}
    </AnswerCard>
  );
}
