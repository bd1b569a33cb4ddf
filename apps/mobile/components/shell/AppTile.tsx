import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { usePalette } from '@/theme';

export function AppTile({ size }: { size: number }) {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: usePalette().tint }]}>
      <Icon name="paw" tone="onSolid" size={size * 0.62} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
