import { type DaySums, dot, type InsideSums } from './day-sums';

// A Kalman filter over the days with logs, for spells that follow an AR(1) process. It turns a
// column's daily means into surprises: what the days before did not foretell, at unit variance.

/** The variance of a good or bad day, and of a spell, each as a multiple of a single log's. */
export interface Moods {
  day: number;
  spell: number;
}

/** What is left of a spell after a day. It fades to 1/e in ten. */
const DAILY_FADE = Math.exp(-1 / 10);
/** A forecast this small is forgotten. */
const FADED = 1e-6;

/** For each day. The next day's forecast is `kept` of this one's, and `learnt` of this day's mean. */
export interface SpellFilter {
  kept: number[];
  learnt: number[];
  scales: number[];
  logDeterminant: number;
}

export function spellFilter({ days, sizes }: DaySums, { day, spell }: Moods): SpellFilter {
  const [kept, learnt, scales] = [sizes.slice(), sizes.slice(), sizes.slice()];
  let logDeterminant = 0;
  let doubt = spell;
  for (let index = 0, { length } = days; index < length; index++) {
    const variance = doubt + day + 1 / sizes[index]!;
    const gain = doubt / variance;
    const fade = index + 1 < length ? DAILY_FADE ** (days[index + 1]! - days[index]!) : 0;
    kept[index] = fade * (1 - gain);
    learnt[index] = fade * gain;
    scales[index] = 1 / Math.sqrt(variance);
    logDeterminant += Math.log(variance);
    doubt = spell + fade * fade * (doubt * (1 - gain) - spell);
  }
  return { kept, learnt, scales, logDeterminant };
}

export function surprisesOf({ kept, learnt, scales }: SpellFilter, means: number[]): number[] {
  const surprises = means.slice();
  for (let index = 0, forecast = 0, { length } = means; index < length; index++) {
    const mean = means[index]!;
    surprises[index] = (mean - forecast) * scales[index]!;
    forecast = kept[index]! * forecast + learnt[index]! * mean;
  }
  return surprises;
}

/**
 * The products of a situation's surprises with those of each column, and last with themselves. The
 * days on which it is long forgotten are skipped, so that a rare one costs little.
 */
export function insideProducts(
  { kept, learnt, scales }: SpellFilter,
  { indexes, means }: InsideSums,
  columns: readonly number[][],
): number[] {
  const products = new Array<number>(columns.length + 1).fill(0);
  for (let next = 0, { length } = scales; next < indexes.length;) {
    const start = indexes[next]!;
    const run: number[] = [];
    let index = start;
    let forecast = 0;
    do {
      const mean = index === indexes[next] ? means[next++]! : 0;
      run.push((mean - forecast) * scales[index]!);
      forecast = kept[index]! * forecast + learnt[index]! * mean;
    } while (++index < length && forecast > FADED);
    columns.forEach(
      (column, at) => (products[at]! += dot(run, column.slice(start, start + run.length))),
    );
    products[columns.length]! += dot(run, run);
  }
  return products;
}
