import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Tappable, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { radius, space, usePalette } from '@/theme';

interface Props {
  unit: 'week' | 'hour';
  /** How many logs each point has. The arrows skip those with none. */
  counts: number[];
  selected: number;
  onSelect: (index: number) => void;
  /** The selected point's figures. */
  summary: string;
  /** Its count, in words. */
  logs: string;
  onOpen: () => void;
}

/** Under a chart: the selected point, the way to its logs, and arrows for points too small to hit. */
export function PointPicker({ unit, counts, selected, onSelect, summary, logs, onOpen }: Props) {
  const colors = usePalette();
  const largeText = useLargeText();
  const filled = counts.flatMap((count, index) => (count > 0 ? [index] : []));
  const place = filled.indexOf(selected);

  const arrow = (way: 'previous' | 'next', target: number | undefined) => (
    <Tappable
      label={t(`insights.picker.${unit}.${way}`)}
      disabled={target === undefined}
      repeats
      onPress={() => onSelect(target ?? selected)}
      style={styles.arrow}
    >
      <Icon
        name={way === 'next' ? 'chevron-right' : 'chevron-left'}
        tone={target === undefined ? 'secondary' : 'tint'}
      />
    </Tappable>
  );
  const previous = arrow('previous', filled[place - 1]);
  const next = arrow('next', filled[place + 1]);
  const point = (
    <Tappable onPress={onOpen} style={[styles.point, largeText ? styles.above : styles.between]}>
      <Text variant="footnoteStrong" centered aria-live="polite">
        {summary}
      </Text>
      <Text variant="footnote" tone="tint" centered>
        {t('insights.picker.see', { logs })}
      </Text>
    </Tappable>
  );

  const frame = [styles.frame, { backgroundColor: colors.fill }];
  return largeText ? (
    <Stack gap="none" style={frame}>
      {point}
      <Inline style={styles.arrows}>
        {previous}
        {next}
      </Inline>
    </Stack>
  ) : (
    <Inline gap="none" style={frame}>
      {previous}
      {point}
      {next}
    </Inline>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field },
  point: { justifyContent: 'center', paddingVertical: space.snug },
  above: { paddingHorizontal: space.sm },
  between: { flex: 1 },
  arrow: { alignItems: 'center', justifyContent: 'center' },
  arrows: { justifyContent: 'space-around' },
});
