import { CATEGORIES, type Dog } from '@rdt/core';
import { StyleSheet } from 'react-native';

import { Icon, Stack, Tappable, Text } from '@/components/ui';
import { useNewReaction } from '@/hooks/reactions/use-new-reaction';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';
import { categoryIcons, radius, shadow, size, space, usePalette } from '@/theme';

const MOST_CALM_BUTTONS = 3;
/** As tall as the calm buttons beside it. */
const DIAMETER = MOST_CALM_BUTTONS * (size.target + space.snug) - space.snug;

/** For the dog's likeliest triggers, in their fixed order: a tap must not shuffle them. */
export function CalmButtons({ dog }: { dog: Dog }) {
  const backgroundColor = usePalette().calmGround;
  const { likelyCategories = [], saveCalm } = useNewReaction(dog);
  const likeliest = likelyCategories.slice(0, MOST_CALM_BUTTONS);
  return (
    <Stack gap="snug" style={styles.calmButtons}>
      {CATEGORIES.filter((category) => likeliest.includes(category)).map((category) => {
        const trigger = formatCategory(category);
        return (
          <Tappable
            key={category}
            label={t('reactions.stayedCalmAt', { trigger })}
            onPress={() => void saveCalm(category)}
            style={[styles.calm, { backgroundColor }]}
          >
            {likeliest.length === 1 && (
              <Icon name={categoryIcons[category]} tone="calm" size={size.tile} />
            )}
            <Text variant="caption" tone="calm">
              {t('reactions.stayedCalm')}
            </Text>
            <Text variant="detailStrong" tone="calm">
              {trigger}
            </Text>
          </Tappable>
        );
      })}
    </Stack>
  );
}

/** Big enough to hit without looking. */
export function ReactionButton({ dog, wide }: { dog: Dog; wide: boolean }) {
  const { openSheet } = useNewReaction(dog);
  return (
    <Tappable
      onPress={() => void openSheet()}
      style={[
        styles.reaction,
        wide ? styles.wide : styles.round,
        { backgroundColor: usePalette().tint },
      ]}
    >
      <Text variant="heading" tone="onSolid">
        {t('walks.reaction')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  calmButtons: { flexGrow: 1, flexShrink: 1 },
  calm: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  reaction: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    ...shadow.raised,
  },
  round: { width: DIAMETER, height: DIAMETER },
  wide: { flex: 1, minHeight: DIAMETER / 2 },
});
