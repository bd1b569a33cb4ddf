import { StyleSheet } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { radius, shadow, usePalette } from '@/theme';

/** Big enough to hit without looking. */
export function ReactionButton({ onPress }: { onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={[styles.button, { backgroundColor: usePalette().tint }]}>
      <Text variant="title" tone="onSolid">
        {t('walks.reaction')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    ...shadow.raised,
  },
});
