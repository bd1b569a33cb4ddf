import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import type { DaySelection } from './selection';

export interface HourFigures extends Figures {
  hour: number;
}

/** All 24 hours, by the wall clock where each reaction was logged. */
export function hourFigures(logs: readonly Log[], scope: DaySelection): HourFigures[] {
  const hours = Array.from({ length: 24 }, (): Log[] => []);
  logs.forEach((log) => hours[log.hour]?.push(log));
  return hours.map((group, hour) => ({ hour, ...figuresOf(group, { ...scope, hour }) }));
}

/** The hour with more logs than any other. Null for a tie. */
export function busiestHour(hours: readonly HourFigures[]): HourFigures | null {
  const [first, second] = [...hours].sort((a, b) => b.count - a.count);
  return first && first.count > (second?.count ?? 0) ? first : null;
}
