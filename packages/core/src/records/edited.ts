import { readStamp, type Stamp, stampAt } from '../stamp';

/** The `updatedAt` of an edit. It is later than the last one even if the clock has been set back. */
export function editedAt(previous: Stamp, now: Stamp): Stamp {
  const { at, offset } = readStamp(now);
  const earliest = readStamp(previous).at + 1;
  return at >= earliest ? now : stampAt(earliest, offset);
}
