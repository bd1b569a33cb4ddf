import { StyleSheet, View } from 'react-native';

import { type Accent, groundOf, type IconName, radius, size, usePalette } from '@/theme';

import { Icon } from './Icon';

export function IconTile({ name, accent = 'tint' }: { name: IconName; accent?: Accent }) {
  const colors = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: colors[groundOf(accent)] }]}>
      <Icon name={name} tone={accent} size={size.smallIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
