import tCdf from '@stdlib/stats-base-dists-t-cdf';

import type { Day } from '../../stamp';
import type { Log } from '../../timeline';
import { type DaySums, daySums, insideSums, type Terms } from './day-sums';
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
/** The others are left untried where they could not move the likeliest's t far enough to matter. */
const MOST_RAISED = 1.2;
const MOST_LOWERED = 1.8;
/** Below this, no risk in use is met, and the costly t distribution is not needed. */
const HOPELESS_T = 1.6;
/** Each side needs logs from this many days: one or two days are an episode. */
const FEWEST_DAYS = 3;

export interface Evidence {
  /** How many points higher the logs inside score, other things being equal. */
  gap: number;
  t: number;
  /** Chance alone makes them this much higher no more often than the risk allows. */
  isBeyondChance: boolean;
}

/** Null where it cannot tell. */
export type ScoreTest = (inside: readonly Log[], risk: number) => Evidence | null;

export const categoryOf = (log: Log): string => log.category;

/**
 * The scores that count as evidence. Presets say nothing, owners tap "Stayed calm" on some walks
 * and not on others, and practice is set up to be easy.
 */
export const chosenOnly = (logs: readonly Log[]): Log[] =>
  logs.filter((log) => log.source === 'chosen' && !log.isPractice);

function weigh(estimates: readonly Estimate[]): Pick<Estimate, 'gap' | 't'> {
  const best = Math.max(...estimates.map(({ fit }) => fit));
  const total = (valueOf: (estimate: Estimate) => number) =>
    estimates.reduce((sum, estimate) => sum + Math.exp(estimate.fit - best) * valueOf(estimate), 0);
  const weights = total(() => 1);
  return { gap: total(({ gap }) => gap) / weights, t: total(({ t }) => t) / weights };
}

/**
 * Tests whether subsets of `logs` score higher than the rest, allowing for the terms and for good
 * and bad days and spells. Nothing is summed until a subset is tested.
 */
export function scoreTest(logs: readonly Log[], today: Day, terms: Terms): ScoreTest {
  let prepared: DaySums | undefined;
  const regressions: ReturnType<typeof regression>[] = [];

  /** The estimate for each of the moods, worked out when it is first asked for. */
  function estimatesFor(inside: readonly Log[]): (mood: number) => Estimate | null {
    const sums = (prepared ??= daySums(logs, today, terms));
    const situation = insideSums(sums, inside);
    if (Math.min(situation.indexes.length, situation.daysOutside) < FEWEST_DAYS) return () => null;
    const estimates: (Estimate | null)[] = [];
    return (mood) =>
      (estimates[mood] ??= (regressions[mood] ??= regression(sums, MOODS[mood]!))(situation));
  }
  const tested = new Map<readonly Log[], ReturnType<typeof estimatesFor>>();

  return (inside, risk) => {
    const estimateAt = tested.get(inside) ?? estimatesFor(inside);
    tested.set(inside, estimateAt);
    const likeliest = estimateAt(0);
    if (!likeliest) return null;
    const isEnough = (t: number) => t > HOPELESS_T && tCdf(-t, likeliest.degreesOfFreedom) <= risk;
    if (isEnough(likeliest.t / MOST_LOWERED)) return { ...likeliest, isBeyondChance: true };
    if (!isEnough(likeliest.t * MOST_RAISED)) return { ...likeliest, isBeyondChance: false };
    const { gap, t } = weigh(MOODS.flatMap((_, mood) => estimateAt(mood) ?? []));
    return { gap, t, isBeyondChance: isEnough(t) };
  };
}
