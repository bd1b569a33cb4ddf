import { ALL_WEEKS, INSIGHT_RANGES } from '@rdt/core';
import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Inline, pageContent, Stack, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { radius, space, usePalette } from '@/theme';

/** Draws its cards just after the first screenful, in a pass that a touch can interrupt. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

const nameRange = (weeks: number) =>
  weeks === ALL_WEEKS ? t('insights.allWeeks') : t('insights.weeks', { weeks });

/** Segments on one track, because four chips do not fit across a small phone. */
function RangeControl({ weeks, onWeeks }: Pick<Props, 'weeks' | 'onWeeks'>) {
  const colors = usePalette();
  return (
    <Inline
      wrap
      gap="none"
      role="group"
      aria-label={t('insights.range')}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {INSIGHT_RANGES.map((range) => (
        <Tappable
          key={range}
          selected={range === weeks}
          onPress={() => onWeeks(range)}
          style={[styles.segment, range === weeks && { backgroundColor: colors.tint }]}
        >
          <Text variant="detailStrong" tone={range === weeks ? 'onSolid' : 'text'} centered>
            {nameRange(range)}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

interface Props {
  /** What does not depend on the range. */
  above: ReactNode;
  /** Left out when no range has anything to show, which hides the control. */
  weeks?: number;
  onWeeks: (weeks: number) => void;
  children: ReactNode;
}

/** A page whose range control heads the part that it governs, and stays in view over that part. */
export function RangePage({ above, weeks, onWeeks, children }: Props) {
  const backgroundColor = usePalette().page;
  const largeText = useLargeText();
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={largeText ? undefined : [1]}
      contentContainerStyle={[pageContent, styles.page]}
    >
      <Stack gap="lg">{above}</Stack>
      <View style={weeks !== undefined && [styles.control, { backgroundColor }]}>
        {weeks !== undefined && <RangeControl weeks={weeks} onWeeks={onWeeks} />}
      </View>
      <Stack gap="lg">{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm },
  track: { borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.snug,
    borderRadius: radius.field,
  },
  control: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
