import type { Reaction } from '@rdt/core';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { RowGroup, Section } from '@/components/ui';
import { t } from '@/lib/i18n';

export function WalkReactions({ reactions, opens }: { reactions: Reaction[]; opens?: boolean }) {
  if (reactions.length === 0) return null;
  return (
    <Section title={t('walks.onThisWalk')}>
      <RowGroup>
        {reactions.map((reaction) => (
          <ReactionRow key={reaction.id} reaction={reaction} opens={opens} />
        ))}
      </RowGroup>
    </Section>
  );
}
