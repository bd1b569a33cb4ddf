import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { formatHour } from '@/lib/i18n/format-insights';
import { usePalette } from '@/theme';

import { BarChart } from './chart-kit';
import { chartOverhang, useChartFrame } from './use-chart-frame';

const HEIGHT = 116;
const LABEL_EVERY_HOURS = 6;

interface Props {
  /** 24 of them, from midnight. */
  counts: number[];
  selected: number;
  onSelect: (hour: number) => void;
  /** The chart in words, for screen readers. */
  spoken: string;
}

export function HourChart({ counts, selected, onSelect, spoken }: Props) {
  const colors = usePalette();
  const { theme, width, onLayout } = useChartFrame();
  // From 2, so that the axis has whole numbers only.
  const top = Math.max(2, ...counts);
  return (
    <View onLayout={onLayout}>
      <View style={chartOverhang}>
        <BarChart
          // The `room` above each bar is not drawn. It makes the whole column answer to a tap.
          data={counts.map((count, hour) => ({ hour, count, room: top - count }))}
          xKey="hour"
          yKeys={['count', 'room']}
          mode="stacked"
          legend={false}
          yDomain={[0, top]}
          yTickCount={2}
          barWidthRatio={0.85}
          labelStrategy="show"
          formatXLabel={(_, hour) => (hour % LABEL_EVERY_HOURS === 0 ? formatHour(hour) : '')}
          // Given null, and not false, the library would draw a bar of its own.
          renderBar={({ bar: { x, y, width, height, dataIndex, seriesKey } }) =>
            seriesKey === 'count' &&
            height > 0 && (
              <Rect
                testID="hour-bar"
                {...{ x, y, width, height }}
                rx={2}
                fill={colors.tint}
                opacity={dataIndex === selected ? 1 : 0.65}
              />
            )
          }
          selectionAnimation={false}
          showHorizontalGridLines
          interaction={{ onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
          accessibilityLabel={spoken}
          {...{ theme, width, height: HEIGHT }}
        />
      </View>
    </View>
  );
}
