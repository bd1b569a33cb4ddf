import { expect, test } from 'vitest';

import { DIARIES, SCENARIOS } from './scenarios';
import { followDogs, ONE_LOOK_TRIALS, TARGETS } from './targets';
import { oneLook, percentOf, runTrial } from './trials';

const DOGS = 200;

test('the usual diary meets each target, within the sampling error of so few dogs', () => {
  const fates = runTrial(DOGS, 1, (random) => followDogs(random, DIARIES.Usual));
  const missed = TARGETS.filter(({ outcome, bound, percent }) => {
    const excess = percentOf(fates.map((fate) => fate[outcome])) - percent;
    const error = Math.sqrt((percent * (100 - percent)) / DOGS);
    return (bound === 'at most' ? excess : -excess) > 2 * error;
  });
  expect(missed).toEqual([]);
}, 120_000);

test.each(Object.entries(ONE_LOOK_TRIALS))('one look at a typical dog: %s', (_, trial) => {
  const shown = percentOf(runTrial(400, 1, (random) => oneLook(random, SCENARIOS.Typical, trial)));
  if (trial.kind) expect(shown).toBeGreaterThanOrEqual(75);
  else expect(shown).toBeLessThanOrEqual(2.5);
});
