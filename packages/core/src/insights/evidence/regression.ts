import { type DaySums, type Products, SCORE, WIDTH } from './day-sums';

/** A column with less than this share of itself left says only what earlier columns say. */
const NOTHING = 1e-9;
/** Whole scores that happen to agree do not show that a dog never varies. */
const LEAST_VARIANCE = 0.25;

export interface Estimate {
  /** How many points higher the logs inside score, other things being equal. */
  gap: number;
  t: number;
  degreesOfFreedom: number;
  /** The restricted log-likelihood, which says how well the assumed day share fits. */
  fit: number;
}

/** Generalised least squares: takes out of the products what the logs of one day have in common. */
function discounted({ ofLogs, ofDays }: Products, ratio: number): number[] {
  const result = ofLogs.slice();
  const { length } = result;
  ofDays.forEach((products, size) => {
    const weight = ratio / (1 + size * ratio);
    for (let index = 0; index < length; index++) result[index]! -= weight * products[index]!;
  });
  return result;
}

/** One step of a Cholesky factorisation, in place: takes `columns` out of the row at `start`. */
function eliminate(row: number[], start: number, factor: number[], columns: number[]) {
  let explained = 0;
  for (let step = 0; step < columns.length; step++) {
    const column = columns[step]!;
    let value = row[start + column]!;
    for (let done = 0; done < step; done++) {
      value -= row[start + columns[done]!]! * factor[column * WIDTH + columns[done]!]!;
    }
    value /= factor[column * WIDTH + column]!;
    row[start + column] = value;
    explained += value * value;
  }
  return explained;
}

/**
 * Regresses the scores on category and date, given the share of their variance that belongs to the
 * day. The result adds one more column and estimates its gap, or gives null where it cannot be told
 * from the other terms.
 */
export function regression(
  sums: DaySums,
  count: number,
  dayShare: number,
): (inside: Products) => Estimate | null {
  const ratio = dayShare / (1 - dayShare);
  const factor = discounted(sums, ratio);
  const columns: number[] = [];
  let logDeterminants = 0;
  sums.dayCounts.forEach((days, size) => (logDeterminants += days * Math.log(1 + size * ratio)));

  const leftOf = (column: number) =>
    factor[column * WIDTH + column]! - eliminate(factor, column * WIDTH, factor, columns);
  for (let column = 0; column < SCORE; column++) {
    const whole = factor[column * WIDTH + column]!;
    if (whole === 0) continue;
    const left = leftOf(column);
    if (left < NOTHING * whole) continue;
    factor[column * WIDTH + column] = Math.sqrt(left);
    logDeterminants += Math.log(left);
    columns.push(column);
  }
  const scoreSquares = leftOf(SCORE);
  const degreesOfFreedom = count - columns.length - 1;

  return (inside) => {
    const row = discounted(inside, ratio);
    const information = row[WIDTH]! - eliminate(row, 0, factor, columns);
    if (information < NOTHING * row[WIDTH]! || degreesOfFreedom < 1) return null;
    const product = columns.reduce(
      (left, column) => left - row[column]! * factor[SCORE * WIDTH + column]!,
      row[SCORE]!,
    );
    const gap = product / information;
    const variance = Math.max(
      (scoreSquares - gap * product) / degreesOfFreedom,
      LEAST_VARIANCE * (1 - dayShare),
    );
    return {
      gap,
      t: gap * Math.sqrt(information / variance),
      degreesOfFreedom,
      fit: -(logDeterminants + Math.log(information) + degreesOfFreedom * Math.log(variance)) / 2,
    };
  };
}
