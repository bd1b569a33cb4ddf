import type { PracticeFigures } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatWhere, joinLines } from '@/lib/i18n/format-insights';

import { DistanceBars } from '../distance/Distances';
import { AnswerCard, Question } from '../page/Answer';
import { Pair, scoreSides } from '../page/Pair';

function describePractice({ count, average, calm, usualDistance }: PracticeFigures) {
  return {
    answer: t('insights.practice.answer', {
      setUps: t('insights.practice.setUps', { count }),
      average: formatAverage(average),
    }),
    note: joinLines(
      t('insights.practice.calmOf', { calm }),
      usualDistance &&
        t('insights.practice.mostly', { where: formatWhere(usualDistance.distance) }),
    ),
  };
}

export function PracticeRow({
  practice,
  weeks,
}: {
  practice: PracticeFigures | null;
  weeks: number;
}) {
  const navigation = useNavigation();
  if (!practice) return null;
  const { answer, note } = describePractice(practice);
  return (
    <Question question={t('insights.practice.question')}>
      <RowGroup>
        <Row
          icon="target"
          title={answer}
          detail={note}
          onPress={() => navigation.navigate('Breakdown', { topic: 'practice', weeks })}
        />
      </RowGroup>
    </Question>
  );
}

/** Planned set-ups beside what really happened, and the distances that they were at. */
export function PracticeCard({ practice, title }: { practice: PracticeFigures; title?: string }) {
  const { answer, note } = describePractice(practice);
  return (
    <AnswerCard question={title} answer={answer} notes={[note]}>
      <Pair
        sides={scoreSides(
          [t('insights.practice.question'), practice],
          [t('insights.practice.real'), practice.real],
        )}
      />
      <DistanceBars bands={practice.distances} />
    </AnswerCard>
  );
}
