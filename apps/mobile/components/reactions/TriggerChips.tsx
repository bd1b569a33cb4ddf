import { CATEGORIES, type Category } from '@rdt/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Inline } from '@/components/ui';
import { useLargeText } from '@/hooks/ui/use-large-text';
import { t } from '@/lib/i18n';
import { formatCategory } from '@/lib/i18n/format';
import { categoryIcons, space } from '@/theme';

const ROWS = [CATEGORIES.slice(0, 3), CATEGORIES.slice(3)];
const ROOM_FOR_ICONS = 360;

/** Always in the same places, so that a thumb can learn them. */
export function TriggerChips(props: { value: Category; onChange: (category: Category) => void }) {
  const largeText = useLargeText();
  const showIcons = useWindowDimensions().width >= ROOM_FOR_ICONS && !largeText;
  const rows = largeText ? [CATEGORIES] : ROWS;
  return (
    <View role="group" aria-label={t('reactions.trigger')} style={styles.gap}>
      {rows.map((row) => (
        <Inline key={row[0]} wrap style={styles.gap}>
          {row.map((category) => (
            <Chip
              key={category}
              grow
              icon={showIcons ? categoryIcons[category] : undefined}
              label={formatCategory(category)}
              selected={category === props.value}
              onPress={() => props.onChange(category)}
            />
          ))}
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ gap: { gap: space.snug } });
