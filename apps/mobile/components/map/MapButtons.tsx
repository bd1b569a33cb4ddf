import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { t } from '@/lib/i18n';
import { radius, shadow, space, usePalette } from '@/theme';

interface Props {
  /** Left out where the map is only the backdrop. */
  onZoom?: (levels: number) => void;
  /** Left out while the map is where it started. */
  onRecentre?: () => void;
}

export function MapButtons({ onZoom, onRecentre }: Props) {
  const { card, hairline } = usePalette();
  if (!onZoom && !onRecentre) return null;
  return (
    <View style={[styles.column, { backgroundColor: card, borderColor: hairline }]}>
      {onZoom && (
        <>
          <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(1)} repeats />
          <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(-1)} repeats />
        </>
      )}
      {onRecentre && (
        <IconButton
          icon="image-filter-center-focus"
          label={t('map.recentre')}
          onPress={onRecentre}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    ...shadow.card,
  },
});
