import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeInsights } from '../insights';
import { anyDog, loadedFrom, RUNS } from '../testing/arbitrary-dogs';
import { clock, daily, daysAgo, reaction, timeline, walk } from '../testing/example-logs';
import { homeStart, summariseHome } from './home';
import { mainTriggers } from './main-triggers';

const AT_EASE = { recovering: false };
const homeOf = (reactions, walks = []) => summariseHome(timeline(reactions, walks), clock, AT_EASE);
const took = (when, recoveryMinutes) => reaction(when, 5, { recoveryMinutes });
const today = (scores) => scores.map((score) => reaction(0, score));

test('is empty only with no reaction and no walk, however old', () => {
  expect(homeOf([]).empty).toBe(true);
  expect(homeOf([], [walk(900)]).empty).toBe(false);
  expect(homeOf([reaction(900, 5)])).toMatchObject({ empty: false, everWalked: false });
});

describe('the status', () => {
  const improving = [...daily(30, [7, 7, 7, 7, 7]), ...daily(5, [2, 2, 2])];

  test('puts recovering before rest, rest before a hard day, and that before the verdict', () => {
    const hard = [...improving, ...today([4, 4, 4])];
    const tired = [...hard, took(1, 90)];
    expect(summariseHome(timeline(tired), clock, { recovering: true }).status).toEqual({
      kind: 'recovering',
    });
    expect(homeOf(tired).status).toMatchObject({ kind: 'rest', minutes: 90, day: clock.today - 1 });
    expect(homeOf(hard).status).toMatchObject({ kind: 'hardDay', count: 3 });
    expect(homeOf([...improving, ...today([4, 4, 3])]).status.change.verdict.kind).toBe(
      'improving',
    );
  });

  test('says what is known so far in the first weeks', () => {
    expect(homeOf(daily(1, [4, 6])).status.change.verdict).toMatchObject({
      kind: 'none',
      reason: { kind: 'tooYoung' },
      soFar: { count: 2, average: 5 },
    });
  });
});

describe('the last 7 days', () => {
  const home = homeOf(
    [...today([2, 8]), reaction(6, 5), reaction(7, 9), reaction(13, 3), reaction(14, 10)],
    [walk(0), walk(2), walk(7)],
  );

  test('stand beside the 7 before, if the history reaches them', () => {
    expect(home.week).toMatchObject({ walks: 2, count: 3, calm: 1, average: 5 });
    expect(home.weekBefore).toMatchObject({ walks: 1, count: 2, calm: 1, average: 6 });
    expect(homeOf([reaction(6, 5)]).weekBefore).toBeNull();
  });

  test('tell a quiet walk from a day with no log', () => {
    expect(home.strip.map((day) => day.highestScore ?? day.kind).join(' ')).toBe(
      '5 noLog noLog noLog quietWalk noLog 8',
    );
  });

  test('count a reaction dated tomorrow as today', () => {
    const { strip } = homeOf([reaction('2026-11-30T05:00:00+13:00', 6)]);
    expect(strip.at(-1)).toEqual({
      day: clock.today,
      kind: 'reactions',
      highestScore: 6,
      count: 1,
    });
  });
});

test('triggers of the last 30 days rank by count, then average, then their own order', () => {
  const of = (triggerCategory, from, scores) => daily(from, scores, { triggerCategory });
  const logs = [
    ...of('other', 28, [1, 1]),
    ...of('vehicle', 0, [9]),
    ...of('person', 3, [5]),
    ...of('noise', 9, [5]),
    ...of('dog', 30, [9, 9, 9]),
  ];
  const ranked = mainTriggers(timeline(logs), clock).map(({ category }) => category);
  expect(ranked).toEqual(['other', 'vehicle', 'person', 'noise']);
  expect(homeOf(logs).commonestTrigger).toMatchObject({ category: 'other', count: 2 });
});

describe('the tips', () => {
  const kindsOf = (...reactions) => homeOf(reactions).tips.map(({ kind }) => kind);

  test('name the earlier median, however old its logs', () => {
    const slow = took(0, 25);
    const home = homeOf([took(400, 10), slow]);
    expect(home.tips).toMatchObject([
      { kind: 'aboveMedian', reactionId: slow.id, minutes: 25, earlierMedian: 10 },
    ]);
    expect(home.recovery).toMatchObject({ median: 17.5, count: 2 });
  });

  test('keep the rest advice after a quick recovery later that day', () => {
    expect(kindsOf(took(daysAgo(0, 8), 90), took(daysAgo(0, 15), 5))).toEqual(['rest']);
  });

  test('put rest first, and last for three days', () => {
    expect(kindsOf(took(9, 10), took(2, 61))).toEqual(['rest', 'aboveMedian']);
    expect(kindsOf(took(9, 10), took(3, 61))).toEqual(['general']);
  });

  test('follow the latest recovery time only', () => {
    expect(kindsOf(took(9, 10), took(1, 25), took(0, null))).toEqual(['aboveMedian']);
    expect(kindsOf(took(9, 10), took(1, 25), took(0, 10))).toEqual(['general']);
  });
});

describe('for any records in any time zone', () => {
  test('records before the first day asked for change nothing', () => {
    fc.assert(
      fc.property(anyDog, ({ reactions, walks, clock }) => {
        const whole = timeline(reactions, walks);
        expect(summariseHome(loadedFrom(whole, homeStart(clock)), clock, AT_EASE)).toEqual(
          summariseHome(whole, clock, AT_EASE),
        );
      }),
      RUNS,
    );
  });

  test('Home and Insights never disagree', () => {
    const verdicts = new Set();
    fc.assert(
      fc.property(anyDog, ({ reactions, walks, clock, weeks }) => {
        // Without the last days' logs, no more pressing status hides the verdict.
        const later = { ...clock, today: clock.today + 4 };
        for (const present of [clock, later]) {
          const known = timeline(reactions, walks);
          const { status, recovery } = summariseHome(known, present, AT_EASE);
          const insights = computeInsights(known, present, weeks);
          expect(recovery).toEqual(insights.recovery.usual);
          if (status.kind !== 'change') continue;
          expect(status.change).toEqual(insights.change);
          verdicts.add(status.change.verdict.kind);
        }
      }),
      RUNS,
    );
    expect(verdicts).toEqual(new Set(['improving', 'worsening', 'steady', 'none']));
  });
});
