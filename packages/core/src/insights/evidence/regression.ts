import { type DaySums, dot, type InsideSums } from './day-sums';
import { insideProducts, type Moods, spellFilter, surprisesOf } from './spells';

/** A column with less than this share of itself left says only what earlier columns say. */
const NOTHING = 1e-9;
/** Whole scores that happen to agree do not show that a dog never varies. */
const LEAST_VARIANCE = 0.25;

export interface Estimate {
  /** How many points higher the logs inside score, other things being equal. */
  gap: number;
  t: number;
  degreesOfFreedom: number;
  /** The restricted log-likelihood, which says how well the assumed moods fit. */
  fit: number;
}

/** A row of a Cholesky factor, for a column that says something new. */
interface Pivot {
  column: number;
  row: number[];
  size: number;
}

/** Takes the pivots' columns out of a column, given its products with them and with itself. */
function eliminate(products: readonly number[], pivots: readonly Pivot[]) {
  const row: number[] = [];
  pivots.forEach((pivot) => row.push((products[pivot.column]! - dot(row, pivot.row)) / pivot.size));
  const whole = products[products.length - 1]!;
  const left = whole - dot(row, row);
  return { row, left, isNew: left > NOTHING * whole };
}

/**
 * Regresses the scores on their terms by generalised least squares, given how much days and spells
 * vary. The result adds one more column and estimates its gap, or gives null where it cannot be
 * told from the other terms.
 */
export function regression(sums: DaySums, moods: Moods): (inside: InsideSums) => Estimate | null {
  const filter = spellFilter(sums, moods);
  const surprises = sums.means.map((means) => surprisesOf(filter, means));
  const productsOf = (column: number) =>
    sums.withinDays[column]!.map(
      (within, other) => within + dot(surprises[column]!, surprises[other]!),
    );

  const scoreColumn = surprises.length - 1;
  const pivots: Pivot[] = [];
  let { logDeterminant } = filter;
  for (let column = 0; column < scoreColumn; column++) {
    const { row, left, isNew } = eliminate(productsOf(column), pivots);
    if (!isNew) continue;
    pivots.push({ column, row, size: Math.sqrt(left) });
    logDeterminant += Math.log(left);
  }
  const score = eliminate(productsOf(scoreColumn), pivots);
  const degreesOfFreedom = sums.count - pivots.length - 1;

  return (inside) => {
    const products = insideProducts(filter, inside, surprises).map(
      (between, column) => between + inside.withinDays[column]!,
    );
    const { row, left: information, isNew } = eliminate(products, pivots);
    if (!isNew || degreesOfFreedom < 1) return null;
    const product = products[scoreColumn]! - dot(row, score.row);
    const gap = product / information;
    const variance = Math.max(
      (score.left - gap * product) / degreesOfFreedom,
      LEAST_VARIANCE / (1 + moods.day + moods.spell),
    );
    return {
      gap,
      t: gap * Math.sqrt(information / variance),
      degreesOfFreedom,
      fit: -(logDeterminant + Math.log(information) + degreesOfFreedom * Math.log(variance)) / 2,
    };
  };
}
