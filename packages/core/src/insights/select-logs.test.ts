import fc from 'fast-check';
import { expect, test } from 'vitest';

import { summariseHome } from '../home';
import { anyDog, loadedFrom, RUNS } from '../testing/arbitrary-dogs';
import { clock, daily, timeline } from '../testing/example-logs';
import { computeCategoryInsights } from './category-insights';
import { computeInsights } from './insights';
import { selectionStart, selectLogs } from './select-logs';

const cardsIn = (value) =>
  typeof value === 'object' && value !== null
    ? [...('selection' in value ? [value] : []), ...Object.values(value).flatMap(cardsIn)]
    : [];

const mean = (values) => (values.length ? values.reduce((a, b) => a + b) / values.length : null);

test('every card and bar opens exactly the logs behind its figures', () => {
  const opened = new Set();
  fc.assert(
    fc.property(anyDog, ({ reactions, walks, clock, weeks }) => {
      const whole = timeline(reactions, walks);
      const cards = cardsIn([
        summariseHome(whole, clock, { recovering: false }),
        computeInsights(whole, clock, weeks),
        computeCategoryInsights(whole, clock, weeks, 'dog'),
      ]);
      for (const card of cards) {
        const selection = JSON.parse(JSON.stringify(card.selection));
        const logs = selectLogs(loadedFrom(whole, selectionStart(selection)), clock, selection);
        const minutes = logs.map(({ recovery }) => recovery).sort((a, b) => a - b);
        opened.add(selection.situation?.kind ?? selection.kind);

        expect(logs).toHaveLength(card.count);
        if ('sum' in card) expect(card.average).toBe(mean(logs.map(({ score }) => score)));
        else if ('average' in card) expect(card.average).toBe(mean(minutes));
        if ('median' in card) {
          const middle = (minutes.length - 1) / 2;
          expect(card.median).toBe(mean([minutes[Math.floor(middle)], minutes[Math.ceil(middle)]]));
        }
      }
    }),
    RUNS,
  );
  expect([...opened]).toEqual(
    expect.arrayContaining(['days', 'latestRecoveries', 'distance', 'stacking']),
  );
});

test('a pattern whose logs have since been deleted opens an empty list', () => {
  const situation = { kind: 'detail', category: 'dog', detailKey: 'large', detail: 'Large' };
  const selection = { kind: 'pattern', from: 0, to: clock.today, situation, side: 'inside' };
  expect(selectLogs(timeline(daily(0, [5, 5])), clock, selection)).toEqual([]);
});
