import { expect, test } from 'vitest';

import { cycle } from '../testing/example-logs';
import { recoveryGuidance } from './guidance';

test.each([
  [25, [10], { kind: 'aboveMedian', earlierMedian: 10, count: 1 }],
  [25, [5, 100, 10], { kind: 'aboveMedian', earlierMedian: 10, count: 3 }],
  [10, [10], { kind: 'asUsual', earlierMedian: 10, count: 1 }],
  [0, [0, 5], { kind: 'quicker', earlierMedian: 2.5, count: 2 }],
  [25, [], { kind: 'first' }],
])('%i minutes after %j', (minutes, earlier, comparison) => {
  expect(recoveryGuidance(minutes, earlier)).toEqual({ minutes, rest: false, comparison });
});

test('rest advice starts at 61 minutes, whatever the comparison', () => {
  expect(recoveryGuidance(60, []).rest).toBe(false);
  expect(recoveryGuidance(61, []).rest).toBe(true);
  expect(recoveryGuidance(61, [10])).toMatchObject({
    rest: true,
    comparison: { kind: 'aboveMedian' },
  });
  expect(recoveryGuidance(61, [90])).toMatchObject({ rest: true, comparison: { kind: 'quicker' } });
});

test('only the 30 times before count', () => {
  const { comparison } = recoveryGuidance(20, [...cycle(40, [50]), ...cycle(16, [10])]);
  expect(comparison).toEqual({ kind: 'aboveMedian', earlierMedian: 10, count: 30 });
});
