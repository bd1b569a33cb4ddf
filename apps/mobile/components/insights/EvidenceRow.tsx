import type { Reaction } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Hairline } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { formatDayAndTime } from '@/lib/i18n/format';
import { radius, space, useColors } from '@/theme';

interface Props {
  reaction: Reaction;
  first: boolean;
  last: boolean;
}

/** One row of a long list that looks like a single card. */
export function EvidenceRow({ reaction, first, last }: Props) {
  const backgroundColor = useColors().card;
  const today = useToday();
  return (
    <View style={[{ backgroundColor }, first && styles.first, last && styles.last]}>
      {!first && <Hairline inset={space.lg} />}
      <ReactionRow reaction={reaction} when={formatDayAndTime(reaction.occurredAt, today)} />
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
