import type { Selection, UsualBehaviour } from '@rdt/core';

import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { t } from '@/lib/i18n';
import { formatBehaviour } from '@/lib/i18n/format';
import { formatShare } from '@/lib/i18n/format-insights';

import { BarList } from '../charts/BarList';
import { AnswerCard } from '../page/Answer';
import { ShowMore } from '../page/ShowMore';

interface Props {
  behaviours: UsualBehaviour[];
  /** The reactions that they were counted in. */
  among: Selection;
}

export function BehavioursCard({ behaviours, among }: Props) {
  const openDrilldown = useOpenDrilldown();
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
              detail: t('reactions.count', { count }),
              shown: formatShare(share),
              length: share,
              accent: 'tint',
              onPress: () => openDrilldown(formatBehaviour(behaviour), among, behaviour),
            }))}
          />
        )}
      </ShowMore>
    </AnswerCard>
  );
}
