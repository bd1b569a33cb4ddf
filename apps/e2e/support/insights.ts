import { expect, type Page } from '@playwright/test';
import { DAY, type ExportFile, HOUR, instantOf, type Reaction, stampAt } from '@rdt/core';

import type { Owner } from './owner';
import { aReaction, aWalk } from './records';

/** A Sunday evening, so that each run of 7 days back is one calendar week. */
export const NOW = '2026-11-29T20:00:00+01:00';

export const daysAgo = (days: number, hour = 9) =>
  stampAt(instantOf(NOW) - days * DAY + (hour - 20) * HOUR, 60);

/** One reaction a day for each score, going back from `from` days ago. */
export const daily = (from: number, scores: number[], fields: Partial<Reaction> = {}) =>
  scores.map((score, index) => aReaction(daysAgo(from + index), { score, ...fields }));

/** One walk a day, around the time of that day's `daily` reaction. */
export const dailyWalks = (from: number, count: number) =>
  Array.from({ length: count }, (_, index) =>
    aWalk(daysAgo(from + index, 8.5), daysAgo(from + index, 9.5)),
  );

/** The date of that many days ago, for an event. */
export const dateAgo = (days: number) => daysAgo(days).slice(0, 10);

export const cycle = (count: number, values: number[]) =>
  Array.from({ length: count }, (_, index) => values[index % values.length]!);

export async function openInsights(owner: Owner, file: ExportFile, now = NOW) {
  await owner.setTime(now);
  await owner.arrive();
  await owner.restore(file);
  await owner.open('Insights');
}

/** The rows of the list behind a figure. */
export const listed = (owner: Owner) => owner.button(/\d:\d\d.* Score \d+$/);

/** The part of the screen on show that scrolls. */
export const scroller = (page: Page) => page.getByRole('main').locator('div[tabindex="0"]').first();

/** No label of a chart touches another, or is cut off by the chart's edge. */
export async function expectLabelsApart(page: Page) {
  const faults = await page
    .getByRole('img')
    .locator('svg:has(text)')
    .evaluateAll((charts) =>
      charts.flatMap((chart) => {
        const edge = chart.getBoundingClientRect();
        const labels = [...chart.querySelectorAll('text')].filter((label) => label.textContent);
        const boxes = labels.map((label) => label.getBoundingClientRect());
        const touches = (a: DOMRect, b: DOMRect) =>
          a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
        return boxes.flatMap((box, index) =>
          box.left < edge.left || box.right > edge.right || boxes.some((b) => touches(box, b))
            ? [labels[index]?.textContent]
            : [],
        );
      }),
    );
  expect(faults).toEqual([]);
}
