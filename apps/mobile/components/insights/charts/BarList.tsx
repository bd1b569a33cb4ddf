import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Tappable } from '@/components/ui';
import { type Accent, markOf, space, usePalette } from '@/theme';

import { BarLabel } from './BarLabel';
import { BarChart } from './chart-kit';
import { CHART_MARGIN, useChartFrame } from './use-chart-frame';

const THICKNESS = 6;
const ROW_PADDING = space.snug;
const ROW_HEIGHT = 45;
/** The library pads each end of its band scale by this much of a row. */
const BAND_PADDING = 0.02;

interface Bar {
  /** Unique. */
  title: string;
  detail: string;
  /** The figure as it is shown, and as it is spoken if that needs more words. */
  shown: string;
  spoken?: string;
  /** From 0 to 1. */
  length: number;
  /** Grey without one. */
  accent?: Accent;
  onPress: () => void;
}

const nameOf = ({ title, detail, shown, spoken = shown }: Bar) => `${title}, ${detail}, ${spoken}`;

/**
 * A horizontal bar chart whose labels are real rows: they wrap, grow with the text size, can be
 * tapped and are its text equivalent. The rows are equally high, so that the bars land on them.
 */
function Bars({ bars }: { bars: Bar[] }) {
  const colors = usePalette();
  const { theme, width, onLayout } = useChartFrame();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const rowHeight = Math.max(...bars.map(({ title }) => heights[title] ?? ROW_HEIGHT));
  const measure = (title: string, textHeight: number) => {
    const height = Math.max(
      ROW_HEIGHT,
      Math.ceil(textHeight) + 2 * ROW_PADDING + THICKNESS + space.xs,
    );
    if (textHeight > 0 && height !== (heights[title] ?? ROW_HEIGHT)) {
      setHeights((known) => ({ ...known, [title]: height }));
    }
  };
  const fillOf = (accent?: Accent) => colors[accent ? markOf(accent) : 'secondary'];
  const firstBarCentre = CHART_MARGIN.top + rowHeight * (0.5 + BAND_PADDING);
  const firstTrackCentre = rowHeight - ROW_PADDING - THICKNESS / 2;

  return (
    <View onLayout={onLayout} style={styles.list}>
      {bars.map((bar) => (
        <Tappable
          key={bar.title}
          label={nameOf(bar)}
          onPress={bar.onPress}
          style={[styles.row, { height: rowHeight }]}
        >
          <View onLayout={({ nativeEvent }) => measure(bar.title, nativeEvent.layout.height)}>
            <BarLabel {...bar} />
          </View>
          <View style={[styles.track, { backgroundColor: colors.fill }]} />
        </Tappable>
      ))}
      <View aria-hidden style={styles.layer}>
        <View style={{ left: -CHART_MARGIN.left, top: firstTrackCentre - firstBarCentre }}>
          <BarChart
            data={bars.map(({ length }, index) => ({ index, length }))}
            xKey="index"
            yKey="length"
            orientation="horizontal"
            yDomain={[0, 1]}
            formatXLabel={() => ''}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            renderBar={({ bar }) => (
              <Rect
                testID="bar"
                x={bar.x}
                y={bar.y + (bar.height - THICKNESS) / 2}
                width={bar.width}
                height={THICKNESS}
                rx={THICKNESS / 2}
                fill={fillOf(bars[bar.dataIndex]?.accent)}
              />
            )}
            theme={theme}
            width={width}
            height={
              rowHeight * (bars.length + 2 * BAND_PADDING) + CHART_MARGIN.top + CHART_MARGIN.bottom
            }
          />
        </View>
      </View>
    </View>
  );
}

/** One bar compares nothing, so a lone figure is only its row. */
export function BarList({ bars }: { bars: Bar[] }) {
  const [first] = bars;
  if (!first) return null;
  if (bars.length > 1) return <Bars bars={bars} />;
  return (
    <Tappable label={nameOf(first)} onPress={first.onPress} style={[styles.list, styles.lone]}>
      <BarLabel {...first} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -space.xs },
  row: { justifyContent: 'flex-end', gap: space.xs, paddingVertical: ROW_PADDING },
  lone: { justifyContent: 'center' },
  track: { height: THICKNESS, borderRadius: THICKNESS / 2 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
