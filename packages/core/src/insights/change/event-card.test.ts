import { expect, test } from 'vitest';

import { clock, cycle, daily, dailyWalks, event, timeline } from '../../testing/example-logs';
import { eventCards } from './event-card';

const around = (level, days) => cycle(days, [level - 1, level, level + 1]);
const cardOf = (ago, ...reactions) =>
  eventCards(timeline(reactions.flat(), [], [event(ago)]), clock)[0];

test('compares the 70 days before with up to 84 since, in score, reactions per walk and recovery', () => {
  const fields = (recoveryMinutes) => ({ recoveryMinutes, walkId: 'walk' });
  const logs = [
    ...daily(101, around(7, 99), fields(20)),
    ...daily(0, cycle(101, [2, 4]), fields(5)),
    ...daily(20, [1, 1, 1], { isPractice: true }),
  ];
  const [card] = eventCards(timeline(logs, dailyWalks(0, 200), [event(100)]), clock);
  expect(card).toMatchObject({
    verdict: { kind: 'improving', strength: 'clear' },
    earlier: { count: 70 },
    recent: { count: 84, average: 3 },
    perWalk: { earlier: { rate: 1 }, recent: { rate: 0.5 } },
    recovery: { earlier: { median: 20 }, recent: { median: 5 } },
    alreadyMoving: false,
    nearby: [],
  });
});

test('says why there is no verdict yet', () => {
  const [five, four] = [around(5, 5), around(5, 4)];
  const preset = daily(10, [7], { scoreSource: 'preset' });
  expect(cardOf(20, daily(30, five), daily(0, five)).verdict.reason).toEqual({
    kind: 'tooSoon',
    readyOn: clock.today + 1,
  });
  expect(cardOf(21, daily(30, five), daily(0, five)).verdict).toEqual({ kind: 'steady' });
  expect(cardOf(21, daily(30, four), daily(0, five)).verdict.reason.kind).toBe('fewBefore');
  expect(cardOf(21, daily(30, five), daily(0, four), preset).verdict.reason).toEqual({
    kind: 'fewSince',
    chosen: 4,
    wanted: 5,
    moreLogsHelp: true,
  });
  expect(cardOf(90, daily(91, five), daily(0, five)).verdict.reason.moreLogsHelp).toBe(false);
});

test('a bad fortnight that passed is no clear change', () => {
  const logs = [daily(0, around(4, 41)), daily(41, around(9, 14)), daily(55, around(4, 56))];
  expect(cardOf(40, ...logs)).toMatchObject({
    verdict: { kind: 'improving', strength: 'early' },
    afterHardSpell: true,
    alreadyMoving: false,
  });
});

test('says when scores were already moving that way', () => {
  const falling = Array.from({ length: 120 }, (_, ago) => Math.round(3 + ago / 24));
  expect(cardOf(50, daily(0, falling)).alreadyMoving).toBe(true);
});

test('names the other events within 28 days, and lists the newest first', () => {
  const events = [event(100), event(72), event(43)];
  const cards = eventCards(timeline([], [], events), clock);
  expect(cards.map(({ nearby }) => nearby.map(({ id }) => id))).toEqual([
    [],
    [events[0].id],
    [events[1].id],
  ]);
});
