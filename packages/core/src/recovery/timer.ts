import { isDatedAhead, MAX_RECOVERY_MINUTES, type Reaction } from '../records';
import { isCalm } from '../scores';
import { instantOf, MINUTE } from '../stamp';
import { needsRest } from './guidance';

/** A reaction entered later than this has probably passed, so no timer is assumed. */
const LATE_ENTRY_MINUTES = 15;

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

/** Whether there is a timed reaction, whose time has come and is not too long ago to time. */
export const isStillTiming = (timed: Pick<Reaction, 'occurredAt'> | null, now: number): boolean =>
  timed !== null &&
  !isDatedAhead(timed, now) &&
  timerPhase(instantOf(timed.occurredAt), now).kind !== 'lapsed';

export const awaitsRecovery = (reaction: Pick<Reaction, 'score' | 'recoveryMinutes'>): boolean =>
  !isCalm(reaction.score) && reaction.recoveryMinutes === null;

/** Whether the owner is asked how long the recovery took, in place of a timer. By whole minutes. */
export const isEnteredLate = (reaction: Reaction, now: number): boolean =>
  awaitsRecovery(reaction) &&
  Math.floor(now / MINUTE) - Math.floor(instantOf(reaction.occurredAt) / MINUTE) >
    LATE_ENTRY_MINUTES;
