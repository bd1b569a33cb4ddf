import type { CategoryChange } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, IconTile, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { describeOnlyFrom } from '@/lib/i18n/describe-change';
import { formatCategory, joinFacts } from '@/lib/i18n/format';
import { formatAverages } from '@/lib/i18n/format-insights';
import { type Accent, categoryIcons, space } from '@/theme';

interface Props {
  /** It has a verdict. */
  change: CategoryChange;
  accent: Accent;
  onPress: () => void;
}

export function CategoryChangeRow({ change, accent, onPress }: Props) {
  const largeText = useLargeText();
  const { category, verdict, earlier, recent } = change;
  const changed = 'strength' in verdict;
  const presets = earlier.presets + recent.presets;
  const onlyFrom = changed && describeOnlyFrom(verdict);
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {!largeText && <IconTile name={categoryIcons[category]} accent={accent} />}
      <Stack gap="none" fill>
        <Inline wrap gap="none" style={styles.line}>
          <Text variant="bodyStrong">{formatCategory(category)}</Text>
          <Text variant="detailStrong">{formatAverages(change)}</Text>
        </Inline>
        <Inline wrap gap="none" style={styles.line}>
          <Text variant="footnoteStrong" tone={changed ? accent : 'secondary'} style={styles.words}>
            {joinFacts(
              verdict.kind === 'worsening' && t('insights.change.word.worsening'),
              t(changed ? `change.strength.${verdict.strength}` : 'insights.change.word.steady'),
            )}
          </Text>
          <Text variant="footnote" tone="secondary" style={styles.words}>
            {joinFacts(
              t('insights.change.counts', { earlier: earlier.count, recent: recent.count }),
              presets > 0 && t('insights.presets', { count: presets }),
            )}
          </Text>
        </Inline>
        {onlyFrom && (
          <Text variant="footnote" tone="secondary">
            {onlyFrom}
          </Text>
        )}
      </Stack>
      <Stack style={styles.chevron}>
        <Icon name="chevron-right" tone="secondary" size={20} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.roomy,
  },
  line: { justifyContent: 'space-between', alignItems: 'baseline', columnGap: space.sm },
  words: { maxWidth: '100%' },
  chevron: { marginHorizontal: -space.snug },
});
