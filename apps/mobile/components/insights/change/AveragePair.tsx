import { scoreBand, type Selection } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useOpenDrilldown } from '@/hooks/insights/use-drilldown';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatAverage } from '@/lib/i18n/format';
import { formatReactions } from '@/lib/i18n/format-insights';
import { radius, space, usePalette } from '@/theme';

interface Side {
  label: string;
  average: number | null;
  count: number;
  selection: Selection;
}

function Average({ label, average, count, selection, fill }: Side & { fill: boolean }) {
  const colors = usePalette();
  const openDrilldown = useOpenDrilldown();
  const shown = formatAverage(average);
  return (
    <Tappable
      label={`${label}, ${t('insights.averageScore', { average: shown })}, ${formatReactions(count)}`}
      onPress={() => openDrilldown(label, selection)}
      style={[styles.side, fill && styles.fill, { borderColor: colors.hairline }]}
    >
      <Text variant="footnoteStrong">{label}</Text>
      <Stack gap="none">
        <Inline wrap gap="none" style={styles.figure}>
          <Text variant="largeTitle" tone={average === null ? 'secondary' : scoreBand(average)}>
            {shown}
          </Text>
          <Text variant="footnote" tone="secondary">
            {t('insights.averageShort')}
          </Text>
        </Inline>
        <Inline gap="none" style={styles.count}>
          <Text variant="footnote" tone="secondary" style={styles.fill}>
            {formatReactions(count)}
          </Text>
          <Icon name="chevron-right" tone="secondary" size={16} />
        </Inline>
      </Stack>
    </Tappable>
  );
}

/** Two average scores side by side. Each opens the reactions behind it. */
export function AveragePair({ first, second }: { first: Side; second: Side }) {
  const stacked = useLargeText();
  return (
    <Stack style={!stacked && styles.pair}>
      <Average {...first} fill={!stacked} />
      <Average {...second} fill={!stacked} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  side: {
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.roomy,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  fill: { flex: 1 },
  figure: { alignItems: 'baseline', columnGap: space.xs },
  count: { marginRight: -space.sm },
});
