import type { Log } from '../timeline';
import { type DistanceFigures, distanceFigures } from './distance-figures';
import { type Figures, figuresOf } from './figures';
import type { DaySelection } from './selection';

export interface PracticeFigures extends Figures {
  /** The other logs: what really happened. */
  real: Figures;
  /** The bands that were practised at, nearest first. */
  distances: DistanceFigures[];
  /** The one with the most logs. A tie goes to the nearer. */
  usualDistance: DistanceFigures | null;
}

export const realOnly = (logs: readonly Log[]): Log[] => logs.filter((log) => !log.isPractice);

export const realFigures = (logs: readonly Log[], scope: DaySelection): Figures =>
  figuresOf(realOnly(logs), { ...scope, practice: false });

/** Null without practice. */
export function practiceFigures(logs: readonly Log[], scope: DaySelection): PracticeFigures | null {
  const practice = logs.filter((log) => log.isPractice);
  if (practice.length === 0) return null;
  const selection = { ...scope, practice: true };
  const distances = distanceFigures(practice, selection).filter(({ count }) => count > 0);
  return {
    ...figuresOf(practice, selection),
    real: realFigures(logs, scope),
    distances,
    usualDistance: [...distances].sort((a, b) => b.count - a.count)[0] ?? null,
  };
}
