import { SCORE_BANDS } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { Inline, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { markOf, radius, space, usePalette } from '@/theme';

/** The words for the colours of a cluster's ring. */
export function MapLegend() {
  const colors = usePalette();
  return (
    <Inline wrap gap="none" style={styles.legend}>
      {SCORE_BANDS.map((band) => (
        <Inline key={band} gap="xs" style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[markOf(band)] }]} />
          <Text variant="caption" tone="secondary">
            {t(`vocabulary.scoreBand.${band}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  entry: { paddingHorizontal: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
