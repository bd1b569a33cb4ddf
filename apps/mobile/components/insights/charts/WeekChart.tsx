import { View } from 'react-native';
import type { LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle, Path } from 'react-native-svg';

import { type Accent, markOf, usePalette } from '@/theme';

import { LineChart } from './chart-kit';
import { CHART_MARGIN, chartOverhang, useChartFrame } from './use-chart-frame';

const LAST_LABEL_OVERHANG = 6;
/** The library picks its own ticks. Plotted from 0 to 3, a score axis reads 1, 4, 7 and 10. */
const STEPS = 3;
/** With less width than this for each week, the dots and the line shrink. */
const ROOM_FOR_DOT = 12;
const FLAG = { width: 10, height: 9 };

interface WeekPoint {
  label: string;
  /** Null is a gap. */
  value: number | null;
  accent?: Accent;
  /** Whether an event falls in the week. */
  flagged?: boolean;
}

interface Props {
  points: WeekPoint[];
  axis: readonly [low: number, high: number];
  height: number;
  selected?: number;
  onSelect: (index: number) => void;
  /** The chart in words, for screen readers. */
  spoken: string;
}

export function WeekChart({ points, axis: [low, high], height, ...rest }: Props) {
  const { selected, onSelect, spoken } = rest;
  const colors = usePalette();
  const { theme, width, onLayout } = useChartFrame();
  const step = (high - low) / STEPS;
  const crowded = width / points.length < ROOM_FOR_DOT;

  const dot = ({ x, y, dataIndex }: LineChartDotRenderProps, radius: number) => (
    <Circle
      testID="week-dot"
      cx={x}
      cy={y}
      r={radius}
      fill={colors[markOf(points[dataIndex]?.accent ?? 'tint')]}
      stroke={colors.card}
      strokeWidth={crowded ? 0 : radius / 3}
    />
  );
  const flag = ({ x, y }: LineChartDotRenderProps) => (
    <Path
      testID="event-flag"
      d={`M${x} ${height - CHART_MARGIN.bottom}V${y - FLAG.height}l${FLAG.width} ${FLAG.height / 2}L${x} ${y}`}
      fill={colors.secondary}
      stroke={colors.secondary}
      strokeLinejoin="round"
    />
  );

  return (
    <View onLayout={onLayout}>
      <View style={chartOverhang}>
        <LineChart
          data={points.map(({ value, flagged }, index) => ({
            // Labels repeat over the years, and the library would join weeks that share a key.
            week: String(index),
            level: value === null ? null : (value - low) / step,
            flag: flagged ? STEPS : null,
          }))}
          xKey="week"
          series={[
            { yKey: 'flag', color: 'transparent' },
            { yKey: 'level', color: colors.tint, strokeWidth: crowded ? 1.5 : 2.5 },
          ]}
          legend={false}
          yDomain={[0, STEPS]}
          formatXLabel={(week) => points[Number(week)]?.label ?? ''}
          formatYLabel={(level) => String(Math.round(low + level * step))}
          labelMinGap={10}
          showHorizontalGridLines
          renderDot={(point) =>
            point.seriesKey === 'flag' ? flag(point) : dot(point, crowded ? 2.25 : 5)
          }
          renderActiveDot={(point) => point.seriesKey === 'level' && dot(point, crowded ? 5 : 8)}
          selectedIndex={selected}
          interaction={{
            deselectOnOutsidePress: false,
            onSelect: ({ index }) => onSelect(index),
          }}
          accessibilityLabel={spoken}
          theme={theme}
          width={width - LAST_LABEL_OVERHANG}
          height={height}
        />
      </View>
    </View>
  );
}
