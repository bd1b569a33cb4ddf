import { type Score, scoreBand, SCORES } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useChosenLook } from '@/hooks/reactions/use-chosen-look';
import { groundOf, radius, space, usePalette } from '@/theme';

interface Props {
  label: string;
  value: number | null;
  /** Marks every score from `value` up to this one. */
  upTo?: number;
  spokenLabel: (score: Score) => string;
  onPress: (score: Score) => void;
}

const ROWS = [SCORES.slice(0, 5), SCORES.slice(5)];

/** Two rows of five, so that each number is wide enough for a thumb on the smallest phone. */
export function ScoreButtons({ label, value, upTo, spokenLabel, onPress }: Props) {
  const colors = usePalette();
  const lookOf = useChosenLook();

  function button(score: Score) {
    const band = scoreBand(score);
    const selected = value !== null && score >= value && score <= (upTo ?? value);
    const { fill, ink } = selected ? lookOf(band) : { fill: colors[groundOf(band)], ink: band };
    return (
      <Tappable
        key={score}
        label={spokenLabel(score)}
        selected={selected}
        onPress={() => onPress(score)}
        style={[styles.button, { backgroundColor: fill }]}
      >
        <Text variant="bodyStrong" tone={ink}>
          {score}
        </Text>
      </Tappable>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.rows}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(button)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.snug },
  row: { flexDirection: 'row', gap: space.snug },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
