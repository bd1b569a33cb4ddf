import { describe, expect, test } from 'vitest';

import { clock, cycle, daily, dailyWalks, reaction, timeline } from '../../testing/example-logs';
import { computeInsights } from '../insights';

const insightsOf = (reactions, walks = []) =>
  computeInsights(timeline(reactions, walks), clock, 12);
const verdictOf = (...reactions) => insightsOf(reactions.flat()).change.verdict;
const earlier = (scores, fields) => daily(28, scores, fields);
const recent = (scores, fields) => daily(0, scores, fields);
const USUAL = cycle(20, [4, 6, 5, 7, 5, 6, 8]);
const LOWER = USUAL.map((score) => score - 3);
const tap = { scoreSource: 'calmTap' };
const noise = { triggerCategory: 'noise' };

describe('the verdict', () => {
  test('is improving when the average falls from 7 to 4', () => {
    expect(insightsOf([...earlier([6, 7, 7, 8]), ...recent([3, 4, 4, 5])]).change).toMatchObject({
      verdict: { kind: 'improving' },
      earlier: { count: 4, average: 7, calmShare: 0 },
      recent: { count: 4, average: 4, calmShare: 0.25 },
    });
  });

  test('takes exactly half a point as a change, where floats fall short', () => {
    const [high, low] = [
      [4, 4, 5],
      [3, 3, 4, 4, 4, 5],
    ];
    expect(verdictOf(earlier(high), recent(low))).toMatchObject({
      kind: 'improving',
      strength: 'early',
    });
    expect(verdictOf(earlier(low), recent(high))).toMatchObject({
      kind: 'worsening',
      strength: 'early',
    });
    expect(verdictOf(earlier(high), recent([4, 4, 4]))).toEqual({ kind: 'steady' });
  });

  test('reads the last 28 days and the 28 before, and no more', () => {
    const { change } = insightsOf([
      reaction(27, 1),
      reaction(28, 2),
      reaction(55, 4),
      reaction(56, 9),
    ]);
    expect(change).toMatchObject({ recent: { sum: 1 }, earlier: { sum: 6 } });
  });
});

describe('its strength', () => {
  test('is clear when the chosen scores moved by more than chance, for the category too', () => {
    const { change, categoryChanges } = insightsOf([...earlier(USUAL), ...recent(LOWER)]);
    expect(change.verdict).toEqual({ kind: 'improving', strength: 'clear', onlyFrom: null });
    expect(categoryChanges).toMatchObject([{ category: 'dog', verdict: change.verdict }]);
    expect(verdictOf(earlier(LOWER), recent(USUAL))).toMatchObject({
      kind: 'worsening',
      strength: 'clear',
    });
  });

  test('is early, and says so, when only the calm taps changed', () => {
    const onlyTaps = { strength: 'early', onlyFrom: 'calmTaps' };
    const unchanged = [...earlier(USUAL), ...recent(USUAL)];
    const taps = cycle(10, [1]);
    expect(verdictOf(unchanged, recent(taps, tap))).toEqual({ kind: 'improving', ...onlyTaps });
    expect(verdictOf(unchanged, earlier(taps, tap))).toEqual({ kind: 'worsening', ...onlyTaps });
    expect(verdictOf(earlier(USUAL), recent(taps, tap))).toEqual({
      kind: 'improving',
      ...onlyTaps,
    });
  });

  test('is early, and says so, after a week of fireworks', () => {
    const fireworks = [...earlier([9, 8], noise), ...recent(cycle(14, [9, 8]), noise)];
    expect(verdictOf(earlier(LOWER), recent(LOWER), fireworks)).toEqual({
      kind: 'worsening',
      strength: 'early',
      onlyFrom: 'mix',
    });
  });

  test('is early, and says so, when only easy practice was added', () => {
    const sessions = recent(cycle(20, [2]), { isPractice: true });
    const logs = [...earlier(cycle(20, [7, 7, 8, 6])), ...recent(cycle(20, [7, 8])), ...sessions];
    expect(insightsOf(logs).change).toMatchObject({
      verdict: { kind: 'improving', strength: 'early', onlyFrom: 'practice' },
      withoutPractice: { earlier: { average: 7 }, recent: { average: 7.5 } },
    });
  });

  test('is early when a bad month has only passed, and clear when the level is new', () => {
    const [high, low] = [cycle(28, [4, 6, 8]), cycle(28, [2, 4, 6])];
    const after = (before) => verdictOf(daily(56, before), earlier(high), recent(low)).strength;
    expect([low, cycle(28, [5, 7, 8])].map(after)).toEqual(['early', 'clear']);
  });

  test('is early when one bad day made the difference', () => {
    const badDay = cycle(12, [9, 10]).map((score) => reaction(25, score));
    expect(verdictOf(earlier(LOWER), recent(LOWER), badDay)).toEqual({
      kind: 'worsening',
      strength: 'early',
      onlyFrom: null,
    });
  });

  test('is early when it rests on presets, which are counted', () => {
    const presets = recent(cycle(20, [7]), { scoreSource: 'preset' });
    expect(insightsOf([...earlier(LOWER), ...presets]).change).toMatchObject({
      verdict: { kind: 'worsening', strength: 'early' },
      recent: { presets: 20 },
    });
  });
});

describe("a category's standing", () => {
  const cardOf = (...reactions) => insightsOf(reactions.flat()).categoryChanges[0];

  test('is calm when chosen 2s follow calm taps, with no word of fewer calm moments', () => {
    expect(cardOf(earlier(cycle(5, [1]), tap), recent(cycle(5, [2])))).toMatchObject({
      verdict: { kind: 'worsening', onlyFrom: null },
      stillCalm: true,
      standing: 'stayingCalm',
    });
  });

  test('says how far a dog has come that still needs work', () => {
    const lately = daily(0, cycle(56, [3, 4, 5, 4]));
    expect(cardOf(lately)).toMatchObject({ standing: 'needsWork', comeFar: false });
    expect(cardOf(lately, daily(700, cycle(28, [8, 9])))).toMatchObject({ comeFar: true });
  });
});

test('a steady verdict says when its rounded averages look half a point apart', () => {
  const changeOf = (scores) => insightsOf([...earlier([5, 5, 6]), ...recent(scores)]).change;
  expect(changeOf([5, 6, 6, 6])).toMatchObject({
    verdict: { kind: 'steady' },
    justUnderHalf: true,
  });
  expect(changeOf([5, 6, 6]).justUnderHalf).toBe(false);
  expect(changeOf([6, 6, 6]).justUnderHalf).toBe(false);
});

describe('reactions per walk', () => {
  const onWalk = { walkId: 'walk' };
  const sevens = [...earlier(cycle(20, [7]), onWalk), ...recent([7, 7, 7], onWalk)];

  test('show that reactions became rarer while scores held steady', () => {
    const { change } = insightsOf(sevens, [...dailyWalks(0, 20), ...dailyWalks(28, 20)]);
    expect(change.verdict.kind).toBe('steady');
    expect(change.perWalk).toMatchObject({ earlier: { rate: 1 }, recent: { rate: 0.15 } });
  });

  test('leave out calm logs and reactions at home', () => {
    const logs = [...recent([3, 4], onWalk), ...recent([9])];
    const { change } = insightsOf(logs, [...dailyWalks(0, 3), ...dailyWalks(28, 3)]);
    expect(change.perWalk.recent.count).toBe(1);
  });

  test('need three walks in each window', () => {
    expect(
      insightsOf(sevens, [...dailyWalks(0, 2), ...dailyWalks(28, 20)]).change.perWalk,
    ).toBeNull();
  });
});

describe('with no verdict', () => {
  test('a young history gives the first day with a comparison, and what is known so far', () => {
    const logs = timeline(daily(5, [4, 5, 6, 9]));
    const on = (today) => computeInsights(logs, { ...clock, today }, 12).change;
    const { reason, soFar } = on(clock.today).verdict;
    expect(reason).toEqual({
      kind: 'tooYoung',
      firstComparison: clock.today + 22,
      moreLogsHelp: false,
    });
    expect(soFar).toMatchObject({ count: 4, average: 6 });
    expect(on(reason.firstComparison - 1).earlier.count).toBe(2);
    expect(on(reason.firstComparison).earlier.count).toBe(3);
  });

  test('a young history of under three reactions asks for more', () => {
    expect(verdictOf(recent([5])).reason).toMatchObject({ kind: 'tooYoung', moreLogsHelp: true });
  });

  test('a thin earlier window asks for nothing', () => {
    expect(verdictOf(daily(90, [5]), earlier([5]), recent([5, 5, 5])).reason).toEqual({
      kind: 'earlierThin',
      firstComparison: clock.today + 27,
      moreLogsHelp: false,
    });
  });

  test.each([
    ['fewer and no harder', 28, [4, 4, 4], 28, [4], true],
    ['none', 28, [4, 4, 4], 3, [], true],
    ['two 10s on three walks', 28, [4, 4, 4], 3, [10, 10], false],
    ['fewer for each walk, but a new high', 28, [4, 4, 4], 28, [5], false],
    ['fewer, but more for each walk', 28, [4, 4, 4], 3, [4], false],
    ['none, with hardly a walk', 28, [4, 4, 4], 2, [], false],
  ])(
    'whether few reactions lately are good news: %s',
    (_, before, scores, now, lately, goodNews) => {
      const onWalk = { walkId: 'walk' };
      const { change } = insightsOf(
        [...earlier(scores, onWalk), ...recent(lately, onWalk)],
        [...dailyWalks(28, before), ...dailyWalks(0, now)],
      );
      expect(change.verdict.reason).toMatchObject({ kind: 'fewLately', goodNews });
    },
  );

  test('more logs are asked for only when walks have stopped too', () => {
    const reasonWith = (walks) => insightsOf(earlier(USUAL), walks).change.verdict.reason;
    expect(reasonWith(dailyWalks(0, 10)).moreLogsHelp).toBe(false);
    expect(reasonWith([])).toMatchObject({ lastDay: clock.today - 28, moreLogsHelp: true });
  });
});
