import { describe, expect, test } from 'vitest';

import { clock, cycle, daily, dailyWalks, reaction, timeline } from '../../testing/example-logs';
import { computeInsights } from '../insights';

const insightsOf = (reactions, walks = []) =>
  computeInsights(timeline(reactions, walks), clock, 12);
const verdictOf = (...reactions) => insightsOf(reactions.flat()).change.verdict;
const earlier = (scores, fields) => daily(28, scores, fields);
const recent = (scores, fields) => daily(0, scores, fields);
const USUAL = cycle(20, [4, 6, 5, 7, 5, 6, 8]);
const LOWER = USUAL.map((score) => score - 2);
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

  test('two bad reactions after a calm month are not good news', () => {
    const { change } = insightsOf([...earlier([3, 3, 3]), ...recent([10, 10])], dailyWalks(0, 10));
    expect(change.verdict.reason).toMatchObject({ kind: 'fewLately', goodNews: false });
  });

  test('few reactions lately are good news if walks went on', () => {
    const reasonWith = (walks) => insightsOf(earlier(USUAL), walks).change.verdict.reason;
    expect(reasonWith(dailyWalks(0, 10))).toMatchObject({
      kind: 'fewLately',
      goodNews: true,
      moreLogsHelp: false,
    });
    expect(reasonWith([])).toEqual({
      kind: 'fewLately',
      goodNews: false,
      lastDay: clock.today - 28,
      moreLogsHelp: true,
    });
  });
});
