import { SCORE_BANDS } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Dot, Inline, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { space } from '@/theme';

/** The words for the colours of a cluster's ring. */
export function MapLegend() {
  return (
    <Inline wrap gap="none" style={styles.legend}>
      {SCORE_BANDS.map((band) => (
        <Inline key={band} gap="xs" style={styles.entry}>
          <Dot accent={band} />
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
});
