import type { Log } from '../history';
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
