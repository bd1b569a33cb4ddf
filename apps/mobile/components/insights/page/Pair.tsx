import { scoreBand, type Selection } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatLogsAmong } from '@/lib/i18n/format-insights';
import { radius, size, space, type Tone, usePalette } from '@/theme';

export interface Side {
  label: string;
  /** The figure as it is shown, and as it is spoken. */
  shown: string;
  spoken: string;
  tone?: Tone;
  /** What the figure rests on. */
  basis: string;
  selection: Selection;
  /** Of its list, if not the label. */
  title?: string;
}

interface Scores {
  average: number | null;
  count: number;
  calmTaps?: number;
  selection: Selection;
}

/** Average scores under their labels. */
export function scoreSides(...labelled: [label: string, scores: Scores][]): Side[] {
  const counts = labelled.map(([, { count, calmTaps = 0 }]) => ({ count, calmTaps }));
  return labelled.map(([label, { average, count, selection }]) => ({
    label,
    shown: formatAverage(average),
    spoken: t('insights.averageScore', { average: formatAverage(average) }),
    tone: average === null ? 'secondary' : scoreBand(average),
    basis: formatLogsAmong(count, counts),
    selection,
  }));
}

interface Props {
  sides: Side[];
  /** Smaller, for under another pair whose labels head both columns. */
  minor?: boolean;
}

/** Two figures side by side. Each opens exactly the logs that it counts. */
export function Pair({ sides, minor }: Props) {
  const stacked = useLargeText();
  const borderColor = usePalette().hairline;
  const openDrilldown = useOpenDrilldown();
  return (
    <Stack style={!stacked && styles.pair}>
      {sides.map(({ label, shown, spoken, tone, basis, selection, title = label }, index) => (
        <Tappable
          key={index}
          label={`${label}, ${spoken}, ${basis}`}
          onPress={() => openDrilldown(title, selection)}
          style={[styles.side, !stacked && styles.fill, { borderColor }]}
        >
          {(stacked || !minor) && <Text variant="footnoteStrong">{label}</Text>}
          <Stack gap="none">
            <Text variant={minor ? 'bodyStrong' : 'figure'} tone={tone}>
              {shown}
            </Text>
            <Inline gap="none" style={styles.basis}>
              <Text variant="footnote" tone="secondary" style={styles.fill}>
                {basis}
              </Text>
              <Icon name="chevron-right" tone="secondary" size={size.smallIcon} />
            </Inline>
          </Stack>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  side: {
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  fill: { flex: 1 },
  basis: { marginRight: -space.sm },
});
