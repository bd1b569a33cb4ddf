import type { Selection, UsualBehaviour } from '@rdt/core';

import { useOpenEvidence } from '@/hooks/use-evidence';
import { t } from '@/lib/i18n';
import { formatBehaviour } from '@/lib/i18n/format';
import { formatCount, formatShare } from '@/lib/i18n/format-insights';

import { AnswerCard } from './Answer';
import { BarList } from './charts/BarList';
import { ShowMore } from './ShowMore';

interface Props {
  behaviours: UsualBehaviour[];
  /** The reactions that they were counted in. */
  among: Selection;
}

export function BehavioursCard({ behaviours, among }: Props) {
  const openEvidence = useOpenEvidence();
  const [commonest] = behaviours;
  if (!commonest) return null;
  return (
    <AnswerCard
      question={t('insights.behaviours.question')}
      answer={t('insights.behaviours.answer', { behaviour: formatBehaviour(commonest.behaviour) })}
      notes={[t('insights.behaviours.detail')]}
    >
      <ShowMore items={behaviours} first={4}>
        {(shown) => (
          <BarList
            bars={shown.map(({ behaviour, count, share }) => ({
              title: formatBehaviour(behaviour),
              detail: formatCount(count),
              shown: formatShare(share),
              length: share,
              accent: 'tint',
              onPress: () => openEvidence(formatBehaviour(behaviour), among, behaviour),
            }))}
          />
        )}
      </ShowMore>
    </AnswerCard>
  );
}
