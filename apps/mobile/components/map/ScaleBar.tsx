import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { useDistanceUnit } from '@/lib/i18n/distance-unit';
import { type Camera, scaleBar } from '@/lib/map/camera';
import { space, usePalette } from '@/theme';

const LONGEST = 96;

export function ScaleBar({ camera }: { camera: Camera }) {
  const borderColor = usePalette().text;
  const { distance, unit, length } = scaleBar(camera, LONGEST, useDistanceUnit());
  return (
    <View style={styles.corner}>
      <Text variant="caption">{t(`vocabulary.length.${unit}`, { distance })}</Text>
      <View style={[styles.bar, { width: length, borderColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.md, bottom: space.sm, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
