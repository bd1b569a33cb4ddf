import { HIGHEST_CALM_SCORE } from '../scores';
import type { Log } from '../timeline';
import type { Selection } from './selection';

/** Whole numbers, so that averages can be compared exactly. */
export interface Total {
  count: number;
  sum: number;
}

/** What a card or bar says about a set of logs. */
export interface Figures extends Total {
  /** Unrounded. Null without logs. */
  average: number | null;
  /** How many scored 1–3. */
  calm: number;
  /** From 0 to 1. Null without logs. */
  calmShare: number | null;
  /** How many scores are the untouched preset. */
  presets: number;
  /** The calm moments, and the other logs. */
  calmTaps: number;
  reactions: number;
  selection: Selection;
}

export function figuresOf(logs: readonly Log[], selection: Selection): Figures {
  const count = logs.length;
  let sum = 0;
  let calm = 0;
  let presets = 0;
  let calmTaps = 0;
  for (let index = 0; index < count; index++) {
    const { score, source } = logs[index]!;
    sum += score;
    if (score <= HIGHEST_CALM_SCORE) calm++;
    if (source === 'preset') presets++;
    else if (source === 'calmTap') calmTaps++;
  }
  const average = count === 0 ? null : sum / count;
  const calmShare = count === 0 ? null : calm / count;
  const reactions = count - calmTaps;
  return { count, sum, average, calm, calmShare, presets, calmTaps, reactions, selection };
}

export function totalOf(logs: readonly Log[]): Total {
  const count = logs.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += logs[index]!.score;
  return { count, sum };
}

/** Positive when `a` has the higher average, and 0 for an exact tie. */
export const compareAverages = (a: Total, b: Total): number => a.sum * b.count - b.sum * a.count;

/** Whether `a` averages at least `points` more than `b`. Exact for whole and half points. */
export const isHigherBy = (a: Total, b: Total, points: number): boolean =>
  a.count > 0 && b.count > 0 && compareAverages(a, b) >= points * a.count * b.count;
