import { type Reaction, timeOfNextLog, type Walk } from '@rdt/core';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Row, RowGroup, Section } from '@/components/ui';
import { useDogById } from '@/hooks/dogs/use-dogs';
import { useNewReaction } from '@/hooks/reactions/use-new-reaction';
import { t } from '@/lib/i18n';

function AddReaction({ walk, last }: { walk: Walk; last?: Reaction }) {
  const { openSheetAt } = useNewReaction(useDogById(walk.dogId));
  return (
    <Row
      icon="plus"
      tone="tint"
      title={t('walks.addReaction')}
      chevron={false}
      onPress={() => void openSheetAt(timeOfNextLog(walk, last?.occurredAt))}
    />
  );
}

interface Props {
  reactions: Reaction[];
  /** The finished walk to which more can be added. */
  addsTo?: Walk;
  /** Null over a map, where a caption would not read. */
  title?: string | null;
}

export function WalkReactions({ reactions, addsTo, title = t('walks.onThisWalk') }: Props) {
  if (reactions.length === 0 && !addsTo) return null;
  const rows = (
    <RowGroup>
      {reactions.map((reaction) => (
        <ReactionRow key={reaction.id} reaction={reaction} />
      ))}
      {addsTo && <AddReaction walk={addsTo} last={reactions.at(-1)} />}
    </RowGroup>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}
