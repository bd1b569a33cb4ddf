import { INSIGHT_RANGES } from '@rdt/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Choice, pageContent, Stack, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { space, usePalette } from '@/theme';

interface Props {
  /** What does not depend on the range. */
  above: ReactNode;
  weeks: number;
  /** Left out when no range has anything to show, which hides the control. */
  onWeeks?: (weeks: number) => void;
  /** Sets the range's part off from a long part above it. */
  heading?: string;
  children: ReactNode;
}

/** A page whose range control heads the part that it governs, and stays in view over that part. */
export function RangePage({ above, weeks, onWeeks, heading, children }: Props) {
  const backgroundColor = usePalette().page;
  const largeText = useLargeText();
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={largeText ? undefined : [1]}
      contentContainerStyle={[pageContent, styles.page]}
    >
      <Stack gap="lg">
        {above}
        {onWeeks && heading && (
          <Text variant="heading" heading={2} style={styles.heading}>
            {heading}
          </Text>
        )}
      </Stack>
      <View style={onWeeks && [styles.control, { backgroundColor }]}>
        {onWeeks && (
          <Choice<number>
            grow
            label={t('insights.range')}
            options={INSIGHT_RANGES}
            value={weeks}
            labelOf={(option) => t('insights.weeks', { weeks: option })}
            onChange={onWeeks}
          />
        )}
      </View>
      <Stack gap="xl">{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm },
  heading: { marginTop: space.lg, marginBottom: -space.xs },
  control: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
