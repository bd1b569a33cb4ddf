import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeInsights } from '../insights';
import { anyDog, RUNS } from '../testing/arbitrary-dogs';
import { clock, cycle, daily, daysAgo, reaction, timeline, walk } from '../testing/example-logs';
import { summariseHome } from './home';
import { mainTriggers } from './main-triggers';
import { weeksSoFar } from './news';

const AT_EASE = { recovering: false };
const homeOf = (reactions, walks = []) =>
  summariseHome(timeline(reactions, walks, [], clock), clock, AT_EASE);
const took = (when, recoveryMinutes) => reaction(when, 5, { recoveryMinutes });
const today = (scores) => scores.map((score) => reaction(0, score));

test('is empty only with no reaction and no walk, however old', () => {
  expect(homeOf([]).empty).toBe(true);
  expect(homeOf([], [walk(900)]).empty).toBe(false);
  expect(homeOf([reaction(900, 5)])).toMatchObject({ empty: false, everWalked: false });
});

describe('the status', () => {
  const improving = [...daily(30, [7, 7, 7, 7, 7]), ...daily(5, [2, 2, 2])];

  test('is a bite, else recovering, else rest, else a hard day, else the verdict', () => {
    const hard = [...improving, ...today([4, 4, 4])];
    const tired = [...hard, took(1, 90)];
    const statusWith = (pressing) => summariseHome(timeline(tired), clock, pressing).status.kind;
    const bite = { reactionId: 'bitten', day: clock.today };
    expect(statusWith({ recovering: true, bite })).toBe('bite');
    expect(statusWith({ recovering: true })).toBe('recovering');
    expect(homeOf(tired).status).toMatchObject({ kind: 'rest', minutes: 90, day: clock.today - 1 });
    expect(homeOf(hard).status).toMatchObject({ kind: 'hardDay', count: 3 });
    expect(homeOf([...improving, ...today([4, 4, 3])]).status.change.verdict.kind).toBe(
      'improving',
    );
  });

  const around = (score, count) => cycle(count, [score - 1, score, score + 1]);
  const newsIn = (reactions) => {
    const { kind, category, change } = homeOf(reactions).status;
    return [kind, category, change.verdict.kind];
  };
  const dogsEased = [...daily(28, around(8, 27)), ...daily(1, around(3, 27))];
  const longAgo = (score, fields) => daily(200, around(score, 27), fields);

  test('names one clearly changed trigger while the whole holds steady', () => {
    const people = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10].flatMap(() =>
      daily(1, cycle(54, [2, 3]), { triggerCategory: 'person' }),
    );
    expect(newsIn([...dogsEased, ...people])).toEqual(['change', 'dog', 'improving']);
    const { trend } = homeOf([...dogsEased, ...people]).news;
    expect(trend.reduce((sum, { count }) => sum + count, 0)).toBe(dogsEased.length);
  });

  test('puts a clear month before a clear long view, and that before a steady month', () => {
    expect(newsIn([...longAgo(9), ...dogsEased])).toEqual(['change', null, 'improving']);
    const steady = daily(1, around(3, 54));
    expect(newsIn([...longAgo(9), ...steady])).toEqual(['longView', null, 'improving']);
    expect(newsIn([...longAgo(3), ...steady])).toEqual(['change', null, 'steady']);
  });

  test('sets a young log’s weeks side by side, from the phone’s first weekday', () => {
    const logs = timeline([reaction(8, 8), reaction(1, 6), reaction(0, 2)]);
    const averagesFrom = (firstWeekday) =>
      weeksSoFar(summariseHome(logs, { ...clock, firstWeekday }, AT_EASE).news.trend).map(
        ({ average }) => average,
      );
    expect(averagesFrom(1)).toEqual([8, 4]);
    expect(averagesFrom(0)).toEqual([8, 6, 2]);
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

  test('stand beside the 7 before, if those have a log', () => {
    expect(home.week).toMatchObject({ walks: 2, count: 3, calm: 1, average: 5 });
    expect(home.weekBefore).toMatchObject({ walks: 1, count: 2, calm: 1, average: 6 });
    expect(homeOf([reaction(6, 5)]).weekBefore).toBeNull();
  });

  test('show each day’s calm logs beside its hard ones, and its walk', () => {
    expect(home.strip.at(-1)).toMatchObject({
      walked: true,
      logs: { calm: 1, moderate: 0, high: 1 },
    });
    expect(home.strip.map(({ walked }) => Number(walked)).join('')).toBe('0000101');
  });

  test('count a reaction dated tomorrow as today', () => {
    const { strip } = homeOf([reaction('2026-11-30T05:00:00+13:00', 6)]);
    expect(strip.at(-1)).toMatchObject({ day: clock.today, logs: { moderate: 1 } });
  });
});

test('a record dated in the future changes nothing', () => {
  const real = [took(9, 10), ...today([5, 5])];
  const ahead = reaction('2027-11-29T09:00:00+01:00', 10, { recoveryMinutes: 200 });
  expect(homeOf([...real, ahead], [walk('2027-11-29T08:00:00+01:00')])).toEqual(homeOf(real));
});

describe('for next time', () => {
  const kindsOf = (reactions) =>
    homeOf(reactions).lessons.map((lesson) => lesson.situation?.kind ?? lesson.kind);
  const days = Array.from({ length: 30 }, (_, day) => day + 1);
  const each = (hour, score, fields) =>
    days.map((day) => reaction(daysAgo(day, hour), score + (day % 2), fields));
  const calmTaps = (distanceBand) =>
    daily(1, cycle(6, [1]), { triggerCategory: 'vehicle', scoreSource: 'calmTap', distanceBand });

  test('gives the strongest pattern, then a calm distance', () => {
    const mornings = [...each(7, 8), ...each(14, 4), ...each(19, 4)];
    expect(kindsOf(mornings)).toEqual(['timeOfDay']);
    expect(kindsOf([...mornings, ...calmTaps('15to30')])).toEqual(['timeOfDay', 'calmDistance']);
  });

  test('has nothing to add when the dog is calm at the nearest distance', () => {
    expect(kindsOf(calmTaps('lt5'))).toEqual([]);
  });

  test('falls back on the commonest detail, from 12 weeks if 30 days have none', () => {
    const logs = ['Thunder, Doorbell', 'doorbell', 'Doorbell', null].map((triggerDetail) =>
      reaction(40, 6, { triggerCategory: 'noise', triggerDetail }),
    );
    expect(homeOf(logs)).toMatchObject({
      lessons: [],
      commonestTrigger: null,
      likeliestTrigger: {
        category: 'noise',
        count: 4,
        commonestDetail: { detail: 'Doorbell', count: 3 },
      },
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
    expect(kindsOf(took(9, 10), took(3, 61))).toEqual([]);
  });

  test('follow the latest recovery time only', () => {
    expect(kindsOf(took(9, 10), took(1, 25), took(0, null))).toEqual(['aboveMedian']);
    expect(kindsOf(took(9, 10), took(1, 25), took(0, 10))).toEqual([]);
  });
});

describe('for any records in any time zone', () => {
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
          if (status.kind !== 'change' || status.category) continue;
          expect(status.change).toEqual(insights.change);
          verdicts.add(status.change.verdict.kind);
        }
      }),
      RUNS,
    );
    expect(verdicts).toEqual(new Set(['improving', 'worsening', 'steady', 'none']));
  });
});
