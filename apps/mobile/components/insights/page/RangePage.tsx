import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { pageContent, Stack } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { space, usePalette } from '@/theme';

import { RangeControl } from './RangeControl';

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
  control: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
