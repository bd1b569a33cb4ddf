import type { Reaction } from '@rdt/core';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { RowSlice } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import { formatDayAndTime } from '@/lib/i18n/format';

interface Props {
  reaction: Reaction;
  first: boolean;
  last: boolean;
}

export function DrilldownRow({ reaction, first, last }: Props) {
  const today = useToday();
  return (
    <RowSlice first={first} last={last}>
      <ReactionRow reaction={reaction} when={formatDayAndTime(reaction.occurredAt, today)} />
    </RowSlice>
  );
}
