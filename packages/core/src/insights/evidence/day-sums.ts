import { countedDay } from '../../calendar';
import { CATEGORIES } from '../../categories';
import type { Day } from '../../stamp';
import type { Log } from '../../timeline';

/** A log is a row: a 1 under its category, then its date, then its score. */
const DATE = CATEGORIES.length;
export const SCORE = DATE + 1;
export const WIDTH = SCORE + 1;

const DATE_ROW = DATE * WIDTH;
const SCORE_ROW = SCORE * WIDTH;

/** Sums of products, kept apart by the number of logs in a day, which decides a day's weight. */
export interface Products {
  /** Summed log by log. */
  ofLogs: number[];
  /** For each size of day, the products of the days' totals. */
  ofDays: Map<number, number[]>;
}

interface DayTotals {
  size: number;
  /** The sum of the scores. */
  sum: number;
  /** The count of each category, and the categories' columns where that is not 0. */
  counts: number[];
  columns: number[];
}

/** All that the regression needs of its logs. Products are a lower triangle, `WIDTH` to a row. */
export interface DaySums extends Products {
  today: Day;
  /** Multiplies the date column: 1, or 0 for a regression with no term for progress. */
  dateScale: number;
  /** By days before today. */
  days: Map<number, DayTotals>;
  /** How many days there are of each size. */
  dayCounts: Map<number, number>;
}

/** The products of an extra column, 1 for the logs inside, with each column and last with itself. */
export interface InsideSums extends Products {
  daysInside: number;
  daysOutside: number;
}

const zeros = (length: number) => new Array<number>(length).fill(0);
const NO_COUNTS = zeros(CATEGORIES.length);

function productsFor({ ofDays, ofLogs }: Products, size: number): number[] {
  let products = ofDays.get(size);
  if (!products) ofDays.set(size, (products = zeros(ofLogs.length)));
  return products;
}

/** The one pass over the logs, and the hottest loop of Insights: it calls as little as it can. */
function tally(logs: readonly Log[], today: Day) {
  const clock = { today };
  const days = new Map<number, DayTotals>();
  const categorySums = NO_COUNTS.slice();
  let squares = 0;
  let lastDay = NaN;
  let totals!: DayTotals;
  for (let index = 0, { length } = logs; index < length; index++) {
    const { day, category, score } = logs[index]!;
    if (day !== lastDay) {
      lastDay = day;
      const age = today - countedDay(day, clock);
      totals = days.get(age) ?? { size: 0, sum: 0, counts: NO_COUNTS.slice(), columns: [] };
      days.set(age, totals);
    }
    const column = CATEGORIES.indexOf(category);
    if (totals.counts[column]!++ === 0) totals.columns.push(column);
    totals.size++;
    totals.sum += score;
    categorySums[column]! += score;
    squares += score * score;
  }
  return { days, categorySums, squares };
}

export function daySums(logs: readonly Log[], today: Day, progress: boolean): DaySums {
  const { days, categorySums, squares } = tally(logs, today);
  const dateScale = progress ? 1 : 0;
  const ofLogs = zeros(WIDTH * WIDTH);
  const dayCounts = new Map<number, number>();
  const sums: DaySums = { today, dateScale, days, dayCounts, ofLogs, ofDays: new Map() };
  categorySums.forEach((sum, column) => (ofLogs[SCORE_ROW + column] = sum));
  ofLogs[SCORE_ROW + SCORE] = squares;

  days.forEach(({ size, sum, counts, columns }, age) => {
    const date = age * dateScale;
    const dates = size * date;
    const products = productsFor(sums, size);
    dayCounts.set(size, (dayCounts.get(size) ?? 0) + 1);
    ofLogs[DATE_ROW + DATE]! += dates * date;
    ofLogs[SCORE_ROW + DATE]! += sum * date;
    products[DATE_ROW + DATE]! += dates * dates;
    products[SCORE_ROW + DATE]! += sum * dates;
    products[SCORE_ROW + SCORE]! += sum * sum;
    for (let index = 0, { length } = columns; index < length; index++) {
      const column = columns[index]!;
      const count = counts[column]!;
      ofLogs[column * WIDTH + column]! += count;
      ofLogs[DATE_ROW + column]! += count * date;
      products[DATE_ROW + column]! += count * dates;
      products[SCORE_ROW + column]! += count * sum;
      for (let before = 0; before <= index; before++) {
        const other = columns[before]!;
        const cell = other < column ? column * WIDTH + other : other * WIDTH + column;
        products[cell]! += count * counts[other]!;
      }
    }
  });
  return sums;
}

/** Costs only as much as `inside` is long, however many logs `sums` holds. */
export function insideSums(sums: DaySums, inside: readonly Log[]): InsideSums {
  const { days } = tally(inside, sums.today);
  const ofLogs = zeros(WIDTH + 1);
  const result = { ofLogs, ofDays: new Map(), daysInside: days.size, daysOutside: sums.days.size };
  ofLogs[WIDTH] = inside.length;

  days.forEach((part, age) => {
    const { size, sum, counts, columns } = sums.days.get(age)!;
    const count = part.size;
    const dates = count * age * sums.dateScale;
    const products = productsFor(result, size);
    if (count === size) result.daysOutside--;
    ofLogs[DATE]! += dates;
    ofLogs[SCORE]! += part.sum;
    products[DATE]! += dates * size;
    products[SCORE]! += count * sum;
    products[WIDTH]! += count * count;
    for (let index = 0, { length } = columns; index < length; index++) {
      const column = columns[index]!;
      ofLogs[column]! += part.counts[column]!;
      products[column]! += count * counts[column]!;
    }
  });
  return result;
}
