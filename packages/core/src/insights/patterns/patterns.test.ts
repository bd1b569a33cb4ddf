import { describe, expect, test } from 'vitest';

import { clock, cycle, daily, daysAgo, reaction, timeline } from '../../testing/example-logs';
import { computeInsights } from '../insights';
import { timeOfDay } from './situation';

const insightsOf = (...reactions) => computeInsights(timeline(reactions.flat()), clock, 12);
const patternsOf = (...reactions) => insightsOf(...reactions).patterns;
const at = (hour, from, scores, fields) =>
  scores.map((score, index) => reaction(daysAgo(from + index, hour), score, fields));
const LOW = cycle(12, [3, 4, 5]);
const HIGH = cycle(12, [8, 6, 7]);

test('the times of day meet at 5, 12, 17 and 22', () => {
  expect([4, 5, 11, 12, 16, 17, 21, 22].map(timeOfDay).join(' ')).toBe(
    'night morning morning afternoon afternoon evening evening night',
  );
});

describe('finds', () => {
  const sides = { inside: { count: 12, average: 7 }, outside: { count: 12, average: 4 } };

  test('a detail, against the rest of its own category', () => {
    const offLead = [
      ...at(7, 1, HIGH.slice(0, 9), { triggerDetail: 'Off lead' }),
      ...at(7, 10, HIGH.slice(9), { triggerDetail: ' off  LEAD' }),
    ];
    const noises = at(11, 1, LOW, { triggerCategory: 'noise', triggerDetail: 'Off lead' });
    expect(patternsOf(offLead, at(9, 1, LOW), noises)).toMatchObject([
      { situation: { kind: 'detail', category: 'dog', detail: 'Off lead' }, ...sides },
    ]);
  });

  test('one distance, leaving out the unknown', () => {
    const bands = (scores, names, hour) =>
      scores.map((score, day) =>
        reaction(daysAgo(day, hour), score, { distanceBand: names[day % 2] }),
      );
    const logs = [...bands(HIGH, ['lt5', '5to15'], 7), ...bands(LOW, ['15to30', 'gt30'], 9)];
    expect(patternsOf(logs, at(11, 0, LOW))).toMatchObject([
      { situation: { kind: 'distance', upTo: '5to15' }, ...sides },
    ]);
  });

  test('a time of day', () => {
    expect(patternsOf(at(23, 1, HIGH), at(9, 1, LOW))).toMatchObject([
      { situation: { kind: 'timeOfDay', time: 'night' }, ...sides },
    ]);
  });

  test('stacking, up to exactly an hour after', () => {
    const first = at(9, 1, LOW);
    expect(patternsOf(first, at(10, 1, HIGH))).toMatchObject([
      { situation: { kind: 'stacking' }, ...sides },
    ]);
    expect(patternsOf(first, at(10.05, 1, HIGH))).toEqual([]);
    expect(patternsOf(first, at(9, 1, HIGH))).toEqual([]);
  });

  test('several, the widest gap first', () => {
    const large = at(11, 1, cycle(12, [10, 9]), { triggerDetail: 'Large' });
    const logs = [at(5, 1, LOW), at(7, 1, LOW), at(9, 1, LOW), at(19, 1, cycle(12, [8, 9]))];
    expect(patternsOf(...logs, large).map(({ situation }) => situation.kind)).toEqual([
      'detail',
      'timeOfDay',
    ]);
  });
});

describe('of two details that keep company', () => {
  const detailsOf = (scores) =>
    patternsOf(
      Object.entries(scores).flatMap(([triggerDetail, [count, level]], index) =>
        at(5 + 2 * index, 1, cycle(count, [level - 1, level, level + 1]), { triggerDetail }),
      ),
    ).map(({ situation }) => situation.detail);

  test('the one that is hard only in company is no pattern', () => {
    const company = { 'Off lead, Large': [18, 8], 'Off lead': [9, 8], Staring: [36, 4] };
    expect(detailsOf(company)).toEqual(['Off lead']);
    expect(detailsOf({ ...company, Large: [3, 4] })).toEqual(['Off lead']);
  });

  test('both are, when each adds to the score', () => {
    const both = { 'Off lead, Large': [12, 9], 'Off lead': [12, 6], Large: [12, 5], '': [24, 2] };
    expect(detailsOf(both)).toEqual(['Off lead', 'Large']);
  });
});

describe('finds nothing in', () => {
  test('easy practice', () => {
    expect(patternsOf(at(19, 1, HIGH), at(9, 1, LOW, { isPractice: true }))).toEqual([]);
  });

  test('a detail that was only logged during one bad spell', () => {
    const spell = daily(30, cycle(14, [5, 5, 6, 5]), { triggerDetail: 'Large' });
    expect(
      patternsOf(spell, daily(0, cycle(30, [2, 4, 6])), daily(44, cycle(30, [2, 4, 6]))),
    ).toEqual([]);
  });

  test('four logs, where five would do', () => {
    expect(patternsOf(at(19, 1, [9, 9, 9, 9]), at(9, 1, LOW))).toEqual([]);
    expect(patternsOf(at(19, 1, [9, 9, 9, 9, 9]), at(9, 1, LOW))).toHaveLength(1);
  });

  test('a certain gap of under a point, where exactly one would do', () => {
    const mornings = at(9, 1, cycle(80, [4]));
    expect(patternsOf(mornings, at(19, 1, cycle(80, [5, 5, 5, 4])))).toEqual([]);
    expect(patternsOf(mornings, at(19, 1, cycle(80, [5])))).toHaveLength(1);
  });

  test('calm taps and presets', () => {
    const chosen = [...at(9, 1, LOW), ...at(19, 1, LOW)];
    expect(patternsOf(chosen, at(8.5, 1, cycle(40, [1]), { scoreSource: 'calmTap' }))).toEqual([]);
    expect(patternsOf(chosen, at(21, 1, cycle(40, [7]), { scoreSource: 'preset' }))).toEqual([]);
  });

  test('a hard category that comes in the evening', () => {
    const noise = { triggerCategory: 'noise' };
    expect(patternsOf(at(9, 1, LOW), at(19, 1, HIGH, noise))).toEqual([]);
    expect(patternsOf(at(9, 1, LOW), at(19, 1, HIGH, noise), at(11, 1, [7, 7], noise))).toEqual([]);
  });

  test('progress while the walks moved from evenings to mornings', () => {
    const logs = Array.from({ length: 80 }, (_, day) =>
      reaction(daysAgo(day, day < 40 ? 9 : 19), Math.round(2 + day / 14) + (day % 2)),
    );
    expect(patternsOf(logs)).toEqual([]);
  });

  test('one very bad night', () => {
    const night = Array.from({ length: 9 }, (_, index) =>
      reaction(daysAgo(20, 22 + index / 8), 10, { triggerDetail: 'Large' }),
    );
    expect(patternsOf(night, daily(0, cycle(40, LOW)))).toEqual([]);
  });
});

describe('with no pattern, it is worth', () => {
  test('confirming presets, noting distance and detail, and logging more', () => {
    expect(
      insightsOf(daily(0, LOW), daily(20, [7], { scoreSource: 'preset' })).worthLogging,
    ).toEqual([
      { kind: 'confirmScores', count: 1 },
      { kind: 'distance', count: 12 },
      { kind: 'detail', count: 12 },
      { kind: 'moreLogs', count: 12, wanted: 60 },
    ]);
  });

  test('nothing more when the log is full, even with no distances for noises', () => {
    const noises = daily(0, cycle(60, LOW), { triggerCategory: 'noise', triggerDetail: 'Thunder' });
    expect(insightsOf(noises).worthLogging).toEqual([]);
  });
});
