import { CATEGORIES, type Category } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Inline, Tappable, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';
import { radius, size, space, usePalette } from '@/theme';

const MOST_BUTTONS = 3;

interface Props {
  /** The dog's likeliest categories, the likeliest first. */
  likely: readonly Category[];
  onPress: (category: Category) => void;
}

/** In the categories' own order, so that a tap does not shuffle them under the thumb. */
export function CalmButtons({ likely, onPress }: Props) {
  const colors = usePalette();
  const main = likely.slice(0, MOST_BUTTONS);
  return (
    <Inline wrap style={styles.row}>
      {CATEGORIES.filter((category) => main.includes(category)).map((category) => {
        const trigger = formatCategory(category);
        return (
          <Tappable
            key={category}
            label={t('reactions.stayedCalmAt', { trigger })}
            onPress={() => onPress(category)}
            style={[styles.button, { backgroundColor: colors.calmGround }]}
          >
            <Text variant="caption" tone="calm">
              {t('reactions.stayedCalm')}
            </Text>
            <Text variant="detailStrong" tone="calm">
              {trigger}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.snug },
  button: {
    flexGrow: 1,
    minHeight: size.button + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
