import fc from 'fast-check';
import { expect, test } from 'vitest';

import { summariseHome } from '../home';
import { anyDog, loadedFor, RUNS } from '../testing/arbitrary-dogs';
import { clock, cycle, daily, event, timeline } from '../testing/example-logs';
import { computeCategoryInsights, computeDetailInsights } from './category-insights';
import { eventCards } from './change/event-card';
import { computeInsights } from './insights';
import { ALL_WEEKS } from './range';
import { selectionSpans, selectLogs } from './select-logs';
import { selectionToday } from './selection';

const cardsIn = (value) =>
  typeof value === 'object' && value !== null
    ? [...('selection' in value ? [value] : []), ...Object.values(value).flatMap(cardsIn)]
    : [];

const mean = (values) => (values.length ? values.reduce((a, b) => a + b) / values.length : null);

test('every card and bar opens exactly the logs behind its figures', () => {
  const opened = new Set();
  fc.assert(
    fc.property(anyDog, ({ reactions, walks, events, clock, weeks }) => {
      const whole = timeline(reactions, walks, events, clock);
      const cards = cardsIn([
        summariseHome(whole, clock, { recovering: false }),
        computeInsights(whole, clock, weeks),
        computeCategoryInsights(whole, clock, weeks, 'dog'),
        computeDetailInsights(whole, clock, ALL_WEEKS, 'dog', 'offlead'),
        eventCards(whole, clock),
      ]);
      for (const card of cards) {
        const selection = JSON.parse(JSON.stringify(card.selection));
        const logs = selectLogs(
          loadedFor(whole, clock, selectionSpans(selection)),
          clock,
          selection,
        );
        const minutes = logs.map(({ recovery }) => recovery).sort((a, b) => a - b);
        opened.add(selection.situation?.kind ?? selection.kind);

        expect(selectionToday(selection, clock)).toEqual(selection);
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

test('a list left open over midnight moves on as its figure does', () => {
  const dog = timeline(daily(0, cycle(120, [4, 6])), [], [event(30)]);
  const selectionsAt = (now) => {
    const { total, change, longView } = computeInsights(dog, now, 4);
    const [card] = eventCards(dog, now);
    const figures = [total, ...[change, longView, card].flatMap((c) => [c.earlier, c.recent])];
    return figures.map(({ selection }) => selection);
  };
  const tomorrow = { ...clock, today: clock.today + 1 };
  expect(selectionsAt(clock).map((selection) => selectionToday(selection, tomorrow))).toEqual(
    selectionsAt(tomorrow),
  );
});
