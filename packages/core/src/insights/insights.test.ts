import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { clockAt } from '../calendar';
import { CATEGORIES } from '../categories';
import { dateOfDay } from '../stamp';
import { anyDog, loadedFor, RUNS } from '../testing/arbitrary-dogs';
import { clock, daily, event, reaction, timeline, walk } from '../testing/example-logs';
import { computeCategoryInsights } from './category-insights';
import { computeInsights, insightsSpans } from './insights';
import { ALL_WEEKS, openingRange } from './range';

const insightsOf = (reactions, weeks = 12) => computeInsights(timeline(reactions), clock, weeks);
const noise = { triggerCategory: 'noise' };

describe('enough data', () => {
  test('takes three reactions', () => {
    expect(insightsOf([]).state).toEqual({ kind: 'tooFew' });
    expect(insightsOf(daily(0, [5, 5])).state).toEqual({ kind: 'tooFew' });
    expect(insightsOf(daily(0, [5, 5, 5])).state).toEqual({ kind: 'ready' });
  });

  test.each([
    [40, 4, 12],
    [100, 4, 52],
    [100, 12, 52],
    [400, 12, ALL_WEEKS],
    [400, 52, ALL_WEEKS],
  ])('reactions %i days old in a range of %i weeks offer the range %s', (age, weeks, longer) => {
    const { state } = insightsOf(daily(age, [5, 5, 5]), weeks);
    expect(state).toEqual({ kind: 'tooFewInRange', longerRange: longer, everLogged: true });
  });
});

describe('the charts', () => {
  test('keep the day and hour where a reaction was logged, wherever the phone is now', () => {
    const sundayInNewYork = timeline([reaction('2026-06-14T21:30:00-04:00', 5)]);
    const inLondon = computeInsights(sundayInNewYork, clockAt('2026-06-16T12:00:00+01:00'), 4);
    expect(inLondon.trend.map(({ count }) => count)).toEqual([0, 0, 1, 0]);
    expect(inLondon.hours.filter(({ count }) => count > 0)).toMatchObject([{ hour: 21 }]);
  });

  test('keep a week whole across the new year', () => {
    const logs = [
      ['2026-12-31', 8],
      ['2027-01-03', 4],
      ['2027-01-04', 2],
    ].map(([date, score]) => reaction(`${date}T12:00:00Z`, score, { recoveryMinutes: score }));
    const { trend, recoveryTrend } = computeInsights(
      timeline(logs),
      clockAt('2027-01-05T12:00:00Z'),
      4,
    );
    for (const weeks of [trend, recoveryTrend]) {
      expect(weeks.map(({ average }) => average)).toEqual([null, null, 6, 2]);
      expect(dateOfDay(weeks[2].start)).toBe('2026-12-28');
    }
  });

  test('leave an empty week as a gap', () => {
    const { trend } = insightsOf([reaction(14, 7), reaction(0, 5)], 4);
    expect(trend.map(({ average }) => average)).toEqual([null, 7, null, 5]);
  });

  test('count a reaction dated tomorrow in this week', () => {
    const { trend } = insightsOf([reaction('2026-11-30T05:00:00+13:00', 6)], 4);
    expect(trend.at(-1)).toMatchObject({ count: 1, average: 6 });
  });
});

describe('the range', () => {
  test.each([
    [3, 1, 4],
    [400, 1, 58],
    [730, 2, 53],
    [3650, 13, 41],
    [20_000, 52, 55],
  ])('"All" of %i days has points of %i weeks, %i of them', (age, weeksPerPoint, points) => {
    const all = insightsOf([reaction(age, 9), ...daily(0, [3, 3])], ALL_WEEKS);
    expect(all).toMatchObject({ weeksPerPoint, total: { count: 3 } });
    expect(all.trend).toHaveLength(points);
    expect(all.trend.reduce((sum, { count }) => sum + count, 0)).toBe(3);
    expect(all.trend.at(-1).start).toBe(clock.today - 7 * weeksPerPoint + 1);
  });

  test('opens on 4 weeks while those hold the whole log', () => {
    const opensOn = (age) => openingRange(timeline([reaction(age, 5)]), clock);
    expect([27, 28].map(opensOn)).toEqual([4, 12]);
  });

  test('marks the events that fall in it', () => {
    const events = [event(28), event(27), event(-1)];
    const { events: marked } = computeInsights(timeline([], [], events, clock), clock, 4);
    expect(marked.map(({ day }) => clock.today - day)).toEqual([27, 0]);
  });
});

test('a record from over a day ahead changes no figure', () => {
  const logs = daily(0, [5, 6], { recoveryMinutes: 5 });
  const ahead = reaction('2026-11-30T20:01:00+01:00', 10, { recoveryMinutes: 200 });
  const read = (...records) => computeInsights(timeline(...records, clock), clock, ALL_WEEKS);
  expect(read([...logs, ahead], [walk(-365)], [event(-2)])).toEqual(read(logs, [], []));
});

test('practice has figures of its own, and still counts in the averages', () => {
  const at = (distanceBand) => ({ isPractice: true, distanceBand });
  const real = daily(0, [7, 8]);
  const sessions = [...daily(0, [2, 2, 5], at('15to30')), reaction(4, 3, at('lt5'))];
  expect(insightsOf(real).practice).toBeNull();
  expect(insightsOf([...real, ...sessions])).toMatchObject({
    total: { count: 6, average: 4.5 },
    practice: {
      count: 4,
      average: 3,
      calmShare: 0.75,
      usualDistance: { distance: '15to30', count: 3 },
      real: { count: 2, average: 7.5 },
    },
  });
});

describe('most challenging', () => {
  test('is the highest average', () => {
    const { mostChallenging } = insightsOf([...daily(0, [8, 9], noise), ...daily(0, [3, 4])]);
    expect(mostChallenging).toBe('noise');
  });

  test('is never a category with one reaction, which is listed last', () => {
    const insights = insightsOf([reaction(0, 10, noise), ...daily(0, [5, 6])]);
    expect(insights.mostChallenging).toBe('dog');
    expect(insights.categories).toMatchObject([
      { category: 'dog', tooFewToRank: false },
      { category: 'noise', tooFewToRank: true },
    ]);
    expect(insightsOf([reaction(0, 10, noise)]).mostChallenging).toBeNull();
  });

  test('breaks a tie by count, then by the order of the categories', () => {
    const dogs = daily(0, [5, 5]);
    expect(insightsOf([...dogs, ...daily(5, [4, 5, 6], noise)]).mostChallenging).toBe('noise');
    expect(insightsOf([...dogs, ...daily(5, [4, 6], noise)]).mostChallenging).toBe('dog');
  });
});

describe('for any records in any time zone', () => {
  const pages = (known, { clock, weeks }) => [
    computeInsights(known, clock, weeks),
    ...CATEGORIES.map((category) => computeCategoryInsights(known, clock, weeks, category)),
  ];

  test('the figures follow from the dates and hours as they are written', () => {
    fc.assert(
      fc.property(anyDog, ({ reactions, walks, now, clock, weeks }) => {
        const today = now.slice(0, 10);
        const age = ({ occurredAt }) =>
          Math.max(0, (Date.parse(today) - Date.parse(occurredAt.slice(0, 10))) / 86_400_000);
        const aged = (from, to) => reactions.filter((r) => age(r) >= from && age(r) <= to);
        const mean = (list) =>
          list.length ? list.reduce((sum, { score }) => sum + score, 0) / list.length : null;
        const intoWeek = (new Date(today).getUTCDay() - clock.firstWeekday + 7) % 7;
        const inRange = aged(0, intoWeek + 7 * (weeks - 1));
        const insights = computeInsights(timeline(reactions, walks), clock, weeks);

        expect(insights.trend.map(({ average }) => average).reverse()).toEqual(
          Array.from({ length: weeks }, (_, n) =>
            mean(aged(intoWeek + 7 * n - 6, intoWeek + 7 * n)),
          ),
        );
        for (const { hour, count } of insights.hours) {
          expect(inRange.filter((r) => Number(r.occurredAt.slice(11, 13)) === hour)).toHaveLength(
            count,
          );
        }

        const [hardest] = CATEGORIES.map((name) =>
          inRange.filter((r) => r.triggerCategory === name),
        )
          .filter((list) => list.length >= 2)
          .sort((a, b) => mean(b) - mean(a) || b.length - a.length);
        expect(insights.mostChallenging).toBe(hardest?.[0].triggerCategory ?? null);

        const [recent, earlier] = [aged(0, 27), aged(28, 55)];
        const rise = mean(recent) - mean(earlier);
        const moved = rise > 0 ? 'worsening' : 'improving';
        const verdict = Math.abs(rise) > 0.5 - 1e-9 ? moved : 'steady';
        expect(insights.change.verdict.kind).toBe(
          Math.min(recent.length, earlier.length) < 3 ? 'none' : verdict,
        );
      }),
      RUNS,
    );
  });

  test('the order of entry changes nothing', () => {
    const shuffled = anyDog.chain((dog) =>
      fc.tuple(
        fc.constant(dog),
        fc.shuffledSubarray(dog.reactions, { minLength: dog.reactions.length }),
      ),
    );
    fc.assert(
      fc.property(shuffled, ([dog, reactions]) => {
        const reordered = timeline(reactions, [...dog.walks].reverse());
        expect(pages(reordered, dog)).toEqual(pages(timeline(dog.reactions, dog.walks), dog));
      }),
      RUNS,
    );
  });

  test('records outside the days asked for change nothing', () => {
    fc.assert(
      fc.property(anyDog, (dog) => {
        const whole = timeline(dog.reactions, dog.walks);
        const loaded = loadedFor(whole, dog.clock, insightsSpans(whole, dog.clock, dog.weeks));
        expect(pages(loaded, dog)).toEqual(pages(whole, dog));
      }),
      RUNS,
    );
  });

  test("a category's page agrees with the main page", () => {
    fc.assert(
      fc.property(anyDog, (dog) => {
        const [main, ...categoryPages] = pages(timeline(dog.reactions, dog.walks), dog);
        const pageOf = ({ category }) => categoryPages[CATEGORIES.indexOf(category)];
        for (const card of main.categoryChanges) expect(pageOf(card).change).toEqual(card);
        for (const bar of main.categories) expect(bar).toMatchObject(pageOf(bar).total);
        for (const bar of main.recovery.byCategory) expect(bar).toMatchObject(pageOf(bar).recovery);
        expect(main.patterns).toEqual(
          expect.arrayContaining(categoryPages.flatMap(({ patterns }) => patterns)),
        );
      }),
      RUNS,
    );
  });
});
