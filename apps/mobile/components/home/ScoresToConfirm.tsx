import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useHome } from '@/hooks/home/use-home';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme';

/** Says once that the active dog's figures rest on unfinished scores, and opens them. */
export function ScoresToConfirm() {
  const navigation = useNavigation();
  const count = useHome(useActiveDog().id).data?.unfinished;
  if (!count) return null;
  return (
    <Tappable onPress={() => navigation.navigate('Unfinished')} style={styles.line}>
      <Icon name="pencil-outline" size={size.smallIcon} />
      <Text variant="detailStrong" tone="tint" style={styles.text}>
        {t('home.toConfirm.count', { count })}
      </Text>
      <Icon name="chevron-right" size={size.smallIcon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.xs,
    // Its height is for the thumb, and takes the place of the gap between two cards.
    marginVertical: -space.md,
  },
  text: { flexShrink: 1 },
});
