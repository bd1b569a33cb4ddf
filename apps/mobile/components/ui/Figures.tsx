import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/ui/use-large-text';
import { space, type Tone } from '@/theme';

import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
  /** Small print under the label, a line each. */
  notes?: string[];
}

/** Two or three large figures side by side. */
export function Figures({ figures }: { figures: Figure[] }) {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stacked : styles.row}>
      {figures.map(({ label, value, tone, notes = [] }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}: ${value}`, ...notes].join(', ')}
          style={!stacked && styles.cell}
        >
          <Text variant={value.length > 5 ? 'heading' : 'figure'} tone={tone} centered={!stacked}>
            {value}
          </Text>
          <Text variant="footnoteStrong" centered={!stacked}>
            {label}
          </Text>
          {notes.map((note) => (
            <Text key={note} variant="caption" tone="secondary" centered={!stacked}>
              {note}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  stacked: { gap: space.md },
  cell: { flex: 1 },
});
