import { ALL_WEEKS, INSIGHT_RANGES } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Inline, Tappable, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { radius, space, usePalette } from '@/theme';

const nameRange = (weeks: number) =>
  weeks === ALL_WEEKS ? t('insights.allWeeks') : t('insights.weeks', { weeks });

/** Segments on one track, because four chips do not fit across a small phone. */
export function RangeControl({
  weeks,
  onWeeks,
}: {
  weeks: number;
  onWeeks: (weeks: number) => void;
}) {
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

const styles = StyleSheet.create({
  track: { borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.snug,
    borderRadius: radius.field,
  },
});
