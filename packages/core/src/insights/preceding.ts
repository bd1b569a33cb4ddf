import { HOUR } from '../stamp';
import type { Log } from '../timeline';
import type { Span } from './span';

/** How many dates back the hour before a log can lie: one for midnight, one for the date line. */
const LOOK_BACK_DAYS = 2;

/** The days to read, in order to know what each log of the span followed. */
export const withLookBack = ({ from, to }: Span): Span => ({ from: from - LOOK_BACK_DAYS, to });

/** For each log that came within an hour after a reaction other than a calm tap, the latest such. */
export function precedingLogs(logs: readonly Log[]): Map<Log, Log> {
  const preceding = new Map<Log, Log>();
  let latest: Log | undefined;
  let earlier: Log | undefined;
  logs.forEach((log) => {
    // Of two logs at the same instant, neither is the earlier.
    if (latest && latest.at < log.at) earlier = latest;
    if (earlier && log.at - earlier.at <= HOUR) preceding.set(log, earlier);
    if (log.source !== 'calmTap') latest = log;
  });
  return preceding;
}
