import { scoreBand } from '@rdt/core';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatCategory, joinFacts } from '@/lib/i18n/format';
import type { Marker } from '@/lib/map/markers';
import { groundOf, radius, size, usePalette } from '@/theme';

export const ROUTE_END_SIZE = 16;

export function describeMarker({ pins }: Marker): string {
  if (pins.length > 1) return t('map.cluster', { total: pins.length });
  const { score, category } = pins[0];
  return joinFacts(t('vocabulary.scoreOf', { score }), formatCategory(category));
}

/** A pin's score, or a cluster's rounded average. */
export const markerScore = ({ pins }: Marker): number =>
  Math.round(pins.reduce((sum, { score }) => sum + score, 0) / pins.length);

const formatTotal = (total: number) =>
  t('map.clusterFace', {
    total: total < 1000 ? total : t('map.thousands', { thousands: Math.floor(total / 1000) }),
  });

/** A score in a disc of its colour, or a count over its average in a box that cannot be taken for one. */
export function MarkerFace({ marker, selected }: { marker: Marker; selected: boolean }) {
  const { pins } = marker;
  const colors = usePalette();
  const score = markerScore(marker);
  const band = scoreBand(score);
  const single = pins.length === 1;
  const look = single
    ? [styles.disc, { backgroundColor: colors[band], borderColor: colors.card }]
    : [styles.box, { backgroundColor: colors[groundOf(band)], borderColor: colors[band] }];
  return (
    <View style={styles.target}>
      <View style={[styles.face, look, selected && { borderColor: colors.text, borderWidth: 3 }]}>
        <Text
          variant="detailStrong"
          tone={single ? 'onSolid' : 'text'}
          allowFontScaling={false}
          style={single ? styles.score : styles.total}
        >
          {single ? score : formatTotal(pins.length)}
        </Text>
        {!single && (
          <Text variant="detailStrong" tone={band} allowFontScaling={false} style={styles.average}>
            {t('map.clusterAverage', { average: score })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function RouteEnd() {
  const { tint, knob } = usePalette();
  return <View style={[styles.end, { backgroundColor: tint, borderColor: knob }]} />;
}

// Markers keep their size at any text size, or they would cover each other. The card's text grows.
const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  disc: { width: 36, height: 36, borderRadius: radius.round },
  box: { width: size.target, height: 40, borderRadius: radius.tile },
  score: { fontSize: 15, lineHeight: 20 },
  total: { fontSize: 13, lineHeight: 16 },
  average: { fontSize: 11, lineHeight: 14 },
  end: {
    width: ROUTE_END_SIZE,
    height: ROUTE_END_SIZE,
    borderWidth: 3,
    borderRadius: radius.round,
  },
});
