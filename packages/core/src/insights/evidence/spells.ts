import { type DaySums, dot, type InsideSums } from './day-sums';

/** The variance of a good or bad day, and of a spell, each as a multiple of a single log's. */
export interface Moods {
  day: number;
  spell: number;
}

/** A spell fades to 1/e in this many days. */
const SPELL_DAYS = 10;
/** A forecast this small is forgotten. */
const FADED = 1e-10;

/**
 * A Kalman filter over the days with logs, for spells that follow an AR(1) process. It turns a
 * column's daily means into surprises: what the days before did not foretell, at unit variance.
 */
export interface SpellFilter {
  logDeterminant: number;
  surprises(means: readonly number[]): number[];
  /** The products of a situation's surprises with those of each column, and last with themselves. */
  products(inside: InsideSums, columns: readonly number[][]): number[];
}

export function spellFilter({ days, sizes }: DaySums, moods: Moods): SpellFilter {
  const { length } = days;
  // A day's forecast is `kept` of the last one's, and `learnt` of the last day's mean.
  const kept: number[] = [];
  const learnt: number[] = [];
  const scales: number[] = [];
  let logDeterminant = 0;
  let doubt = moods.spell;
  for (let index = 0; index < length; index++) {
    const variance = doubt + moods.day + 1 / sizes[index]!;
    const gain = doubt / variance;
    const fade = Math.exp((days[index]! - (days[index + 1] ?? Infinity)) / SPELL_DAYS);
    kept.push(fade * (1 - gain));
    learnt.push(fade * gain);
    scales.push(1 / Math.sqrt(variance));
    logDeterminant += Math.log(variance);
    doubt = moods.spell + fade * fade * (doubt * (1 - gain) - moods.spell);
  }

  return {
    logDeterminant,

    surprises(means) {
      const surprises = means.slice();
      for (let index = 0, forecast = 0; index < length; index++) {
        const mean = means[index]!;
        surprises[index] = (mean - forecast) * scales[index]!;
        forecast = kept[index]! * forecast + learnt[index]! * mean;
      }
      return surprises;
    },

    // Skips the days on which the situation is long forgotten, so that a rare one costs little.
    products({ indexes, means }, columns) {
      const visited: number[] = [];
      const surprises: number[] = [];
      let forecast = 0;
      for (let next = 0, index = indexes[0] ?? length; index < length;) {
        const mean = index === indexes[next] ? means[next++]! : 0;
        visited.push(index);
        surprises.push((mean - forecast) * scales[index]!);
        forecast = kept[index]! * forecast + learnt[index]! * mean;
        index = forecast > FADED ? index + 1 : (indexes[next] ?? length);
      }
      const products = columns.map((column) => {
        let sum = 0;
        for (let at = 0, count = visited.length; at < count; at++) {
          sum += surprises[at]! * column[visited[at]!]!;
        }
        return sum;
      });
      return [...products, dot(surprises, surprises)];
    },
  };
}
