import type { Day } from '@rdt/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Hairline, Section } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import type { HistoryEntry } from '@/lib/db/history-pages';
import { formatDay } from '@/lib/i18n/format';
import { radius, space, useColors } from '@/theme';

import { WalkRow } from './WalkRow';

interface Props {
  entry: HistoryEntry;
  day: Day;
  opensDay: boolean;
  closesDay: boolean;
}

/** One slice of a day's card, so that a long day is virtualised too. */
export const HistoryItem = memo(function HistoryItem({ entry, day, opensDay, closesDay }: Props) {
  const backgroundColor = useColors().card;
  const today = useToday();
  const slice = (
    <View style={[{ backgroundColor }, opensDay && styles.top, closesDay && styles.bottom]}>
      {!opensDay && <Hairline inset={space.lg} />}
      {entry.kind === 'walk' ? <WalkRow walk={entry} /> : <ReactionRow reaction={entry} />}
    </View>
  );
  if (!opensDay) return slice;
  return (
    <View style={styles.day}>
      <Section title={formatDay(day, today)}>{slice}</Section>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: space.lg },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
