import type { Day, Overview } from '@rdt/core';

import { t } from '../i18n';
import { formatDate } from '../i18n/format';
import { html, type Markup } from './markup';

const [WIDTH, HEIGHT] = [680, 150];
const PLOT = { left: 22, right: WIDTH - 10, top: 22, bottom: HEIGHT - 18 };
const GRID_SCORES = [1, 4, 7, 10];
const MOST_DATES = 6;

/** The average score of each week, with gaps, and a numbered line at each event. */
export function trendChart({ trend, events, range, weeksPerPoint }: Overview): Markup {
  const daysPerPoint = 7 * weeksPerPoint;
  const x = (day: Day) =>
    PLOT.left + ((PLOT.right - PLOT.left) * (day - range.from)) / (trend.length * daysPerPoint);
  const y = (score: number) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * (score - 1)) / 9;

  const points = trend.map(
    ({ start, average }) => average !== null && { x: x(start + daysPerPoint / 2), y: y(average) },
  );
  const line = points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
  const dated = trend.filter((_, index) => index % Math.ceil(trend.length / MOST_DATES) === 0);
  const datePattern = range.to - range.from > 365 ? 'MMM yyyy' : 'd MMM';

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${t('summary.trend')}">
    ${GRID_SCORES.map(
      (score) =>
        html`<path class="grid" d="M${PLOT.left} ${y(score)}H${PLOT.right}" />
          <text x="${PLOT.left - 6}" y="${y(score) + 3}" text-anchor="end">${score}</text>`,
    )}
    ${dated.map(
      ({ start }) =>
        html`<text x="${x(start)}" y="${HEIGHT - 3}">${formatDate(start, datePattern)}</text>`,
    )}
    ${events.map(
      ({ day }, index) =>
        html`<path class="event" d="M${x(day)} ${PLOT.top - 8}V${PLOT.bottom}" />
          <text x="${x(day)}" y="10" text-anchor="middle">${index + 1}</text>`,
    )}
    <path class="line" d="${line}" />
    ${points.map((point) => point && html`<circle cx="${point.x}" cy="${point.y}" r="2.5" />`)}
  </svg>`;
}
