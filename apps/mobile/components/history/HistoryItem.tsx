import type { Day } from '@rdt/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReactionRow } from '@/components/reactions/ReactionRow';
import { RowSlice, Section } from '@/components/ui';
import { useToday } from '@/hooks/time/use-clock';
import type { HistoryEntry } from '@/lib/db/history-pages';
import { formatDay } from '@/lib/i18n/format';
import { space } from '@/theme';

import { WalkRow } from './WalkRow';

interface Props {
  entry: HistoryEntry;
  day: Day;
  opensDay: boolean;
  closesDay: boolean;
}

/** One slice of a day's card, so that a long day is virtualised too. */
export const HistoryItem = memo(function HistoryItem({ entry, day, opensDay, closesDay }: Props) {
  const today = useToday();
  const slice = (
    <RowSlice first={opensDay} last={closesDay}>
      {entry.kind === 'walk' ? <WalkRow walk={entry} /> : <ReactionRow reaction={entry} />}
    </RowSlice>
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
});
