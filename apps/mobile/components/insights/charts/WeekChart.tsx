import { View } from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { type Accent, usePalette } from '@/theme';

import { chartOverhang, useChartFrame } from './use-chart-frame';

const HEIGHT = 180;
const LAST_LABEL_OVERHANG = 6;
/** The library picks its own ticks. Plotted from 0 to 3, a score axis reads 1, 4, 7 and 10. */
const STEPS = 3;

export interface WeekPoint {
  /** Unique. */
  label: string;
  /** Null is a gap. */
  value: number | null;
  accent?: Accent;
}

interface Props {
  points: WeekPoint[];
  axis: readonly [low: number, high: number];
  selected: number;
  onSelect: (index: number) => void;
  /** The chart in words, for screen readers. */
  spoken: string;
}

export function WeekChart({ points, axis: [low, high], selected, onSelect, spoken }: Props) {
  const colors = usePalette();
  const { theme, width, onLayout } = useChartFrame();
  const step = (high - low) / STEPS;
  const crowded = width / points.length < 12;

  const dot = ({ x, y, dataIndex }: LineChartDotRenderProps, radius: number) => (
    <Circle
      testID="week-dot"
      cx={x}
      cy={y}
      r={radius}
      fill={colors[points[dataIndex]?.accent ?? 'tint']}
      stroke={colors.card}
      strokeWidth={radius / 3}
    />
  );

  return (
    <View onLayout={onLayout}>
      <View style={chartOverhang}>
        <LineChart
          data={points.map(({ label, value }) => ({
            label,
            level: value === null ? null : (value - low) / step,
          }))}
          xKey="label"
          series={[{ yKey: 'level', strokeWidth: crowded ? 1.5 : 2.5 }]}
          yDomain={[0, STEPS]}
          formatYLabel={(level) => String(Math.round(low + level * step))}
          labelMinGap={10}
          showHorizontalGridLines
          renderDot={(props) => dot(props, crowded ? 2.75 : 5)}
          renderActiveDot={(props) => dot(props, 7.5)}
          crosshair={{ color: colors.secondary, opacity: 0.5, strokeDasharray: [2, 3] }}
          selectedIndex={selected}
          interaction={{
            deselectOnOutsidePress: false,
            onSelect: ({ index }) => onSelect(index),
          }}
          accessibilityLabel={spoken}
          theme={theme}
          width={width - LAST_LABEL_OVERHANG}
          height={HEIGHT}
        />
      </View>
    </View>
  );
}
