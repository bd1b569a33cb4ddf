import { MAX_RECOVERY_MINUTES, type Reaction } from '../records';
import { instantOf, MINUTE } from '../stamp';
import { needsRest } from './guidance';

export type TimerPhase =
  /** "Settled" stores `minutes` at once. */
  | { kind: 'running'; minutes: number }
  /** "Settled" asks first, since the owner may only have tapped late. */
  | { kind: 'late'; minutes: number }
  /** Too long ago to time. Only the owner can say how long it took. */
  | { kind: 'lapsed' };

export function timerPhase(reactionAt: number, now: number): TimerPhase {
  const minutes = Math.max(0, Math.round((now - reactionAt) / MINUTE));
  if (minutes > MAX_RECOVERY_MINUTES) return { kind: 'lapsed' };
  return { kind: needsRest(minutes) ? 'late' : 'running', minutes };
}

/** Whether there is a timed reaction, and it is not yet too long ago to time. */
export const isStillTiming = (timed: Pick<Reaction, 'occurredAt'> | null, now: number): boolean =>
  timed !== null && timerPhase(instantOf(timed.occurredAt), now).kind !== 'lapsed';
