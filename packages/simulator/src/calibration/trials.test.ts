import { describe, expect, test } from 'vitest';

import { SCENARIOS } from './scenarios';
import { clearChanges, falsePatterns, foundPatterns } from './trials';

describe.each(['Typical', 'Strong day effect'])('%s', (name) => {
  const trial = (dogs) => ({ scenario: SCENARIOS[name], dogs, seed: 1 });

  test.each([30, 60, 120])('at most 5%% of pattern-free dogs show a pattern at %i logs', (logs) => {
    expect(falsePatterns(trial(600), logs)).toBeLessThanOrEqual(0.05);
  });

  test.each([
    ['distance', 60],
    ['timeOfDay', 60],
    ['stacking', 60],
    ['detail', 120],
  ])('a 2-point %s pattern is found in at least 80%% of dogs at %i logs', (kind, logs) => {
    expect(foundPatterns(trial(200), kind, logs)).toBeGreaterThanOrEqual(0.8);
  });

  test('at most 5% of unchanged dogs get a clear change on any card', () => {
    expect(clearChanges(trial(1000), 20, 0).anyCard).toBeLessThanOrEqual(0.05);
  });

  test('at least 75% of dogs that improved by 2 points get a clear change', () => {
    expect(clearChanges(trial(400), 20, 2).overall).toBeGreaterThanOrEqual(0.75);
  });
});
