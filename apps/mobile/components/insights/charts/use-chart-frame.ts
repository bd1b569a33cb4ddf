import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { fonts, size, space, usePalette } from '@/theme';

/** The most that the library has room for. The figures under each chart follow the text size. */
const LABEL_SIZE = 12;

/** The empty margins that the library keeps inside a chart, apart from its labels. */
export const CHART_MARGIN = { left: 10, right: 14, top: 18, bottom: 34 } as const;

export const chartOverhang = {
  marginLeft: -CHART_MARGIN.left,
  marginRight: -CHART_MARGIN.right,
  marginVertical: -space.sm,
};

/** The theme and width of a chart in a card. `onLayout` goes on a view of the card's inner width. */
export function useChartFrame() {
  const colors = usePalette();
  // Known before the first layout, so that the chart is there in the page's first frame.
  const expected = Math.min(useWindowDimensions().width, size.column) - 4 * space.lg;
  const [shortfall, setShortfall] = useState(0);

  const theme: CartesianChartTheme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.hairline,
    axis: colors.secondary,
    text: colors.text,
    mutedText: colors.secondary,
    series: [colors.tint],
    typography: {
      fontFamily: fonts.regular,
      axisLabelSize: LABEL_SIZE,
    },
  };
  return {
    theme,
    /** With the side margins, which hang over into the card's padding. */
    width: expected - shortfall + CHART_MARGIN.left + CHART_MARGIN.right,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden screen has no width in a browser.
      if (layout.width > 0) setShortfall(Math.round(expected - layout.width));
    },
  };
}
