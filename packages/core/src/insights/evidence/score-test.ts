import tCdf from '@stdlib/stats-base-dists-t-cdf';

import type { Day } from '../../stamp';
import type { Log } from '../../timeline';
import { daySums, insideSums, type Terms } from './day-sums';
import { type Estimate, regression } from './regression';
import type { Moods } from './spells';

/**
 * How much of a score is down to a good or bad day or spell is unknown, and a few months cannot
 * settle it. So the test runs for each of these, the likeliest first, and weighs the results by how
 * well each fits. None is without spells: a short log often looks as if it had none.
 */
const MOODS: readonly Moods[] = [
  { day: 0.15, spell: 0.17 },
  { day: 1, spell: 0.17 },
  { day: 0.15, spell: 0.5 },
  { day: 1, spell: 0.5 },
];
/** Where the likeliest moods give a t outside these, the others would not change the answer. */
const HOPELESS_T = 1.2;
const OVERWHELMING_T = 7;
/** Each side needs logs from this many days: one or two days are an episode. */
const FEWEST_DAYS = 3;

export interface Evidence {
  /** How many points higher the logs inside score, other things being equal. */
  gap: number;
  t: number;
  /** How likely chance alone is to make them this much higher. */
  chance: number;
}

export const categoryOf = (log: Log): string => log.category;

/**
 * The scores that count as evidence. Presets say nothing, owners tap "Stayed calm" on some walks
 * and not on others, and practice is set up to be easy.
 */
export const chosenOnly = (logs: readonly Log[]): Log[] =>
  logs.filter((log) => log.source === 'chosen' && !log.isPractice);

function weigh(estimates: readonly Estimate[]): Evidence {
  const best = Math.max(...estimates.map(({ fit }) => fit));
  const total = (valueOf: (estimate: Estimate) => number) =>
    estimates.reduce((sum, estimate) => sum + Math.exp(estimate.fit - best) * valueOf(estimate), 0);
  const weights = total(() => 1);
  const t = total((estimate) => estimate.t) / weights;
  const chance = tCdf(-t, estimates[0]!.degreesOfFreedom);
  return { gap: total(({ gap }) => gap) / weights, t, chance };
}

/**
 * Tests whether subsets of `logs` score higher than the rest, allowing for the terms and for good
 * and bad days and spells. Null is no evidence at all. Nothing is summed until a subset is tested.
 */
export function scoreTest(
  logs: readonly Log[],
  today: Day,
  terms: Terms,
): (inside: readonly Log[]) => Evidence | null {
  let sums: ReturnType<typeof daySums> | undefined;
  const regressions: ReturnType<typeof regression>[] = [];

  return (inside) => {
    sums ??= daySums(logs, today, terms);
    const situation = insideSums(sums, inside);
    if (Math.min(situation.indexes.length, situation.daysOutside) < FEWEST_DAYS) return null;

    const estimates: Estimate[] = [];
    for (const [index, moods] of MOODS.entries()) {
      const estimate = (regressions[index] ??= regression(sums, moods))(situation);
      if (!estimate) return null;
      estimates.push(estimate);
      if (estimates[0]!.t < HOPELESS_T) return null;
      if (estimates[0]!.t > OVERWHELMING_T) break;
    }
    return weigh(estimates);
  };
}
