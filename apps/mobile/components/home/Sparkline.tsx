import { scoreBand } from '@rdt/core';
import { Fragment } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { markOf, usePalette } from '@/theme';

const HEIGHT = 44;
const DOT = 3;
const LAST_DOT = 4.5;
/** Keeps the dots inside the picture, in percent of its width. */
const SIDE_MARGIN = 4;
/** The picture spans at least this many points of score, so that a wobble does not look like a cliff. */
const LEAST_SPAN = 4;

/** Weekly averages, oldest first. An empty week is a gap. Percentages spare it a layout pass. */
export function Sparkline({ averages }: { averages: (number | null)[] }) {
  const colors = usePalette();
  const known = averages.filter((average) => average !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const scale = (HEIGHT - 2 * LAST_DOT) / Math.max(LEAST_SPAN, high - low);
  const step = (100 - 2 * SIDE_MARGIN) / Math.max(1, averages.length - 1);
  const points = averages.map((average, index) =>
    average === null
      ? null
      : {
          x: `${SIDE_MARGIN + index * step}%`,
          y: HEIGHT / 2 - (average - (low + high) / 2) * scale,
          color: colors[markOf(scoreBand(average))],
        },
  );
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      {points.map((point, index) => {
        const next = points[index + 1];
        return (
          point && (
            <Fragment key={point.x}>
              {next && (
                <Line
                  x1={point.x}
                  y1={point.y}
                  x2={next.x}
                  y2={next.y}
                  stroke={colors.secondary}
                  strokeOpacity={0.4}
                  strokeWidth={2}
                />
              )}
              <Circle
                cx={point.x}
                cy={point.y}
                r={index === points.length - 1 ? LAST_DOT : DOT}
                fill={point.color}
              />
            </Fragment>
          )
        );
      })}
    </Svg>
  );
}
