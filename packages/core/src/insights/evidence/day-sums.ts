import { countedDay } from '../../calendar';
import { CATEGORIES, type Category } from '../../categories';
import type { Log } from '../../history';
import type { Day } from '../../stamp';
import { groupBy } from '../group';

/** A log is a row: a 1 under its category, then its date, then its score. */
const DATE = CATEGORIES.length;
export const SCORE = DATE + 1;
export const WIDTH = SCORE + 1;

const COLUMN = Object.fromEntries(CATEGORIES.map((name, index) => [name, index])) as Record<
  Category,
  number
>;

/** Sums of products, kept apart by the number of logs in a day, which decides a day's weight. */
export interface Products {
  /** Summed log by log. */
  ofLogs: Float64Array;
  /** For each size of day, the products of the days' totals. */
  ofDays: Map<number, Float64Array>;
}

/** All that the regression needs of its logs. Products are a lower triangle, `WIDTH` to a row. */
export interface DaySums extends Products {
  today: Day;
  /** Scales the date column. At 0 the regression has no term for progress. */
  dateScale: number;
  days: Map<Day, { size: number; totals: Float64Array }>;
  /** How many days there are of each size. */
  dayCounts: Map<number, number>;
}

const byDay = (logs: readonly Log[], clock: { today: Day }) =>
  groupBy(logs, (log) => countedDay(log.day, clock));

function productsFor({ ofDays, ofLogs }: Products, size: number): Float64Array {
  const products = ofDays.get(size) ?? new Float64Array(ofLogs.length);
  ofDays.set(size, products);
  return products;
}

export function daySums(logs: readonly Log[], today: Day, progress: boolean): DaySums {
  const ofLogs = new Float64Array(WIDTH * WIDTH);
  const dateScale = progress ? 0.01 : 0;
  const sums: DaySums = {
    today,
    dateScale,
    days: new Map(),
    dayCounts: new Map(),
    ofLogs,
    ofDays: new Map(),
  };

  byDay(logs, sums).forEach((dayLogs, day) => {
    const size = dayLogs.length;
    const date = (day - today) * dateScale;
    const totals = new Float64Array(WIDTH);
    let sum = 0;
    let squares = 0;
    for (let index = 0; index < size; index++) {
      const { category, score } = dayLogs[index]!;
      const column = COLUMN[category];
      totals[column]!++;
      ofLogs[SCORE * WIDTH + column]! += score;
      sum += score;
      squares += score * score;
    }
    totals[DATE] = size * date;
    totals[SCORE] = sum;
    ofLogs[DATE * WIDTH + DATE]! += size * date * date;
    ofLogs[SCORE * WIDTH + DATE]! += sum * date;
    ofLogs[SCORE * WIDTH + SCORE]! += squares;

    const products = productsFor(sums, size);
    for (let column = 0; column < WIDTH; column++) {
      const total = totals[column]!;
      if (total === 0) continue;
      if (column < DATE) {
        ofLogs[column * WIDTH + column]! += total;
        ofLogs[DATE * WIDTH + column]! += total * date;
      }
      for (let row = column; row < WIDTH; row++) {
        products[row * WIDTH + column]! += total * totals[row]!;
      }
    }
    sums.days.set(day, { size, totals });
    sums.dayCounts.set(size, (sums.dayCounts.get(size) ?? 0) + 1);
  });
  return sums;
}

/** The products of an extra column, 1 for the logs inside, with each column and last with itself. */
export interface InsideSums extends Products {
  daysInside: number;
  daysOutside: number;
}

/** Costs only as much as `inside` is long, however many logs `sums` holds. */
export function insideSums(sums: DaySums, inside: readonly Log[]): InsideSums {
  const ofLogs = new Float64Array(WIDTH + 1);
  const days = byDay(inside, sums);
  const result: InsideSums = {
    ofLogs,
    ofDays: new Map(),
    daysInside: days.size,
    daysOutside: sums.days.size,
  };
  ofLogs[WIDTH] = inside.length;

  days.forEach((dayLogs, day) => {
    const count = dayLogs.length;
    const { size, totals } = sums.days.get(day)!;
    if (count === size) result.daysOutside--;
    for (let index = 0; index < count; index++) {
      const { category, score } = dayLogs[index]!;
      ofLogs[COLUMN[category]]!++;
      ofLogs[SCORE]! += score;
    }
    ofLogs[DATE]! += count * (day - sums.today) * sums.dateScale;

    const products = productsFor(result, size);
    for (let column = 0; column < WIDTH; column++) products[column]! += count * totals[column]!;
    products[WIDTH]! += count * count;
  });
  return result;
}
