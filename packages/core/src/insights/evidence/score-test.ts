import tCdf from '@stdlib/stats-base-dists-t-cdf';

import type { Day } from '../../stamp';
import type { Log } from '../../timeline';
import { daySums, insideSums } from './day-sums';
import { type Estimate, regression } from './regression';

/**
 * How much of a score is down to a good or bad day is unknown, and a short log cannot settle it.
 * So the test runs for each of these shares, and weighs the results by how well each fits.
 */
const DAY_SHARES = [0.05, 0.2, 0.4, 0.6, 0.8];
/** Each side needs logs from this many days: one or two days are an episode. */
const FEWEST_DAYS = 3;
/** Below this, no risk in use is met, and the costly t distribution is not needed. */
const HOPELESS_T = 1.6;
const NEGLIGIBLE_WEIGHT = 1e-7;
const ROUNDING = 1e-9;

export interface Evidence {
  gap: number;
  t: number;
}

/** Gives evidence if the logs inside score higher, with at most `risk` that chance did it. */
export type ScoreTest = (
  inside: readonly Log[],
  risk: number,
  smallestGap?: number,
) => Evidence | null;

/**
 * The scores that count as evidence. Presets say nothing, owners tap "Stayed calm" on some walks
 * and not on others, and practice is set up to be easy.
 */
export const chosenOnly = (logs: readonly Log[]): Log[] =>
  logs.filter((log) => log.source === 'chosen' && !log.isPractice);

function weighedMean(estimates: Estimate[]): (valueOf: (estimate: Estimate) => number) => number {
  const best = Math.max(...estimates.map(({ fit }) => fit));
  const weighed = estimates
    .map((estimate) => ({ estimate, weight: Math.exp(estimate.fit - best) }))
    .filter(({ weight }) => weight > NEGLIGIBLE_WEIGHT);
  const weights = weighed.reduce((sum, { weight }) => sum + weight, 0);
  return (valueOf) =>
    weighed.reduce((sum, { estimate, weight }) => sum + weight * valueOf(estimate), 0) / weights;
}

/**
 * Tests subsets of `logs` against the rest, allowing for their categories, for good and bad days
 * and, if asked, for steady progress. The logs are summed once, when the first subset is tested.
 */
export function scoreTest(
  logs: readonly Log[],
  today: Day,
  { progress }: { progress: boolean },
): ScoreTest {
  const prepare = () => {
    const sums = daySums(logs, today, progress);
    return { sums, regressions: DAY_SHARES.map((share) => regression(sums, logs.length, share)) };
  };
  let prepared: ReturnType<typeof prepare> | undefined;

  return (inside, risk, smallestGap = 0) => {
    prepared ??= prepare();
    const products = insideSums(prepared.sums, inside);
    if (Math.min(products.daysInside, products.daysOutside) < FEWEST_DAYS) return null;
    const estimates = prepared.regressions.flatMap((estimate) => estimate(products) ?? []);
    if (estimates.length < DAY_SHARES.length) return null;

    const mean = weighedMean(estimates);
    const evidence = { gap: mean(({ gap }) => gap), t: mean(({ t }) => t) };
    if (evidence.gap < smallestGap - ROUNDING || evidence.t < HOPELESS_T) return null;
    return mean(({ t, degreesOfFreedom }) => tCdf(-t, degreesOfFreedom)) <= risk ? evidence : null;
  };
}
