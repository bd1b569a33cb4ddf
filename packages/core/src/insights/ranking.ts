import { compareAverages, type Figures } from './figures';

const FEWEST_TO_RANK = 2;

export interface Ranked extends Figures {
  /** A single reaction. These are listed after the ranked ones. */
  tooFewToRank: boolean;
}

/** Highest average first, then the larger count, then the given order. */
export function rankByAverage<Entry extends Figures>(entries: Entry[]): (Entry & Ranked)[] {
  return entries
    .map((entry) => ({ ...entry, tooFewToRank: entry.count < FEWEST_TO_RANK }))
    .sort(
      (a, b) =>
        Number(a.tooFewToRank) - Number(b.tooFewToRank) ||
        compareAverages(b, a) ||
        b.count - a.count,
    );
}
