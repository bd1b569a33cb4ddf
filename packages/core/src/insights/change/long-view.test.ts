import { expect, test } from 'vitest';

import { clock, cycle, daily, reaction, timeline } from '../../testing/example-logs';
import { progressOf } from '../progress';

const progress = (...reactions) => progressOf(timeline(reactions.flat()), clock);
const LATELY = daily(0, cycle(56, [3, 4, 5, 4]));
const HARD = cycle(28, [7, 8, 9, 8]);

test('shows two years of progress that no month does', () => {
  const days = Array.from({ length: 730 }, (_, ago) =>
    reaction(ago, Math.round(3.9 + (4.3 * ago) / 730) + (ago % 3) - 1),
  );
  const { change, longView, categoryChanges } = progress(days);
  expect(change.verdict.kind).toBe('steady');
  expect(longView).toMatchObject({
    verdict: { kind: 'improving', strength: 'clear' },
    earlier: { from: clock.today - 729, count: 28 },
    recent: { to: clock.today, count: 28 },
  });
  expect(categoryChanges[0].longView.verdict).toEqual(longView.verdict);
});

test('needs 84 days, and until then gives its first day', () => {
  const begun = (ago) => progress(LATELY, daily(ago - 2, [8, 8, 8]));
  expect(begun(82)).toMatchObject({ longView: null, longViewOn: clock.today + 1 });
  expect(begun(83)).toMatchObject({ longView: { earlier: { count: 3 } }, longViewOn: null });
});

test('starts at the first 28 days with three logs that are not practice', () => {
  const strays = [400, 390, 372, 300].map((ago) => reaction(ago, 1));
  const sessions = daily(320, cycle(10, [1]), { isPractice: true });
  const { earlier } = progress(strays, sessions, daily(173, HARD), LATELY).longView;
  expect(earlier).toMatchObject({ from: clock.today - 200, count: 28, average: 8 });
});

test('leaves practice out of the last 28 days too', () => {
  const sessions = daily(0, cycle(28, [1]), { isPractice: true });
  expect(progress(daily(200, HARD), daily(0, HARD), sessions).longView.verdict.kind).toBe('steady');
});

test('a trigger that appeared later starts from its own first days', () => {
  const vehicle = { triggerCategory: 'vehicle' };
  const { categoryChanges } = progress(
    daily(400, HARD),
    daily(150, HARD, vehicle),
    daily(0, cycle(28, [2, 3]), vehicle),
  );
  expect(categoryChanges).toMatchObject([
    { category: 'vehicle', comeFar: true, longView: { earlier: { from: clock.today - 177 } } },
  ]);
});
