import { scoreBand } from '@rdt/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { type Marker, mixOf, ringOf } from '@/lib/map/markers';
import { markOf, radius, size, usePalette } from '@/theme';

export const ROUTE_END_SIZE = 16;

const CENTRE = size.target / 2;
const RING_WIDTH = 5.5;
const RING_RADIUS = CENTRE - RING_WIDTH / 2 - 1.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface Props {
  marker: Marker;
  selected: boolean;
}

const formatTotal = (total: number) =>
  t('map.clusterFace', {
    total: total < 1000 ? total : t('map.thousands', { thousands: Math.floor(total / 1000) }),
  });

/** A count in a ring of its scores' colours, which cannot be taken for a pin's solid disc. */
function ClusterFace({ marker: { pins }, selected }: Props) {
  const colors = usePalette();
  const arcs = ringOf(mixOf(pins));
  const gap = arcs.length > 1 ? 1.5 : 0;
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size.target} height={size.target}>
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={CENTRE - 1}
            fill={colors.card}
            stroke={selected ? colors.text : colors.card}
            strokeWidth={2}
          />
          {arcs.map(({ band, start, share }) => (
            <Circle
              key={band}
              cx={CENTRE}
              cy={CENTRE}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[markOf(band)]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[share * RING_LENGTH - gap, RING_LENGTH]}
              transform={`rotate(${start * 360 - 90} ${CENTRE} ${CENTRE})`}
            />
          ))}
        </Svg>
      </View>
      <Text variant="detailStrong" allowFontScaling={false} style={styles.total}>
        {formatTotal(pins.length)}
      </Text>
    </>
  );
}

function PinFace({ marker: { pins }, selected }: Props) {
  const colors = usePalette();
  const { score } = pins[0];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors[scoreBand(score)], borderColor: colors.card },
        selected && { borderColor: colors.text, borderWidth: 3 },
      ]}
    >
      <Text variant="detailStrong" tone="onSolid" allowFontScaling={false} style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

export function MarkerFace(props: Props) {
  const Face = props.marker.pins.length > 1 ? ClusterFace : PinFace;
  return (
    <View style={styles.target}>
      <Face {...props} />
    </View>
  );
}

export function RouteEnd() {
  const { tint, knob } = usePalette();
  return <View style={[styles.end, { backgroundColor: tint, borderColor: knob }]} />;
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

// Markers keep their size at any text size, or they would cover each other. The card's text grows.
const styles = StyleSheet.create({
  target: { ...centred, width: size.target, height: size.target },
  disc: { ...centred, width: 36, height: 36, borderWidth: 2, borderRadius: radius.round },
  score: { fontSize: 15, lineHeight: 20 },
  total: { fontSize: 11, lineHeight: 14 },
  end: {
    width: ROUTE_END_SIZE,
    height: ROUTE_END_SIZE,
    borderWidth: 3,
    borderRadius: radius.round,
  },
});
