import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/ui/use-large-text';
import { type Accent, space, type Tone } from '@/theme';

import { Dot } from './Dot';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
  /** A dot beside the value. Unlike text, it can be a true amber. */
  mark?: Accent;
  /** Small print under the label, a line each. */
  notes?: string[];
  /** Opens what the figure counts. */
  onPress?: () => void;
}

function Cell({ label, value, tone, mark, notes = [], onPress }: Figure) {
  const centered = !useLargeText();
  const name = [`${label}: ${value}`, ...notes].join(', ');
  const style = centered && styles.cell;
  const content = (
    <>
      <Inline gap="snug">
        {mark && <Dot accent={mark} />}
        <Text
          variant={value.length > 5 ? 'heading' : 'figure'}
          tone={tone}
          centered={centered}
          style={styles.value}
        >
          {value}
        </Text>
      </Inline>
      <Text variant="footnoteStrong" centered={centered}>
        {label}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="secondary" centered={centered}>
          {note}
        </Text>
      ))}
    </>
  );
  return onPress ? (
    <Tappable label={name} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={name} style={style}>
      {content}
    </View>
  );
}

/** Two or three large figures side by side. */
export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <View style={useLargeText() ? styles.stacked : styles.row}>
      {figures.map((figure) => (
        <Cell key={figure.label} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  stacked: { gap: space.md },
  cell: { flex: 1, alignItems: 'center' },
  value: { flexShrink: 1 },
});
