import { HOUR } from '../stamp';
import type { Log } from '../timeline';

/** How many dates back the hour before a log can lie: one for midnight, one for the date line. */
export const LOOK_BACK_DAYS = 2;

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
