import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, radius, space, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, hint, children }: Props) {
  const colors = usePalette();
  return (
    <Stack gap="md" style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: colors.tintGround }]}>
        <Icon name={icon} size={34} />
      </View>
      <Text variant="bodyStrong" centered>
        {message}
      </Text>
      {hint ? (
        <Text variant="detail" tone="secondary" centered>
          {hint}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  disc: { padding: space.lg, borderRadius: radius.round },
});
