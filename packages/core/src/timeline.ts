import type { Category } from './categories';
import { detailKey } from './details';
import type { Distance } from './distances';
import type { Reaction, Walk } from './records';
import type { ScoreSource } from './scores';
import { type Day, readStamp } from './stamp';

/** A reaction reduced to what the statistics read. */
export interface Log {
  id: string;
  at: number;
  /** As logged. It can lie after today: see `countedDay`. */
  day: Day;
  hour: number;
  category: Category;
  detail: string | null;
  detailKey: string | null;
  distance: Distance;
  score: number;
  source: ScoreSource;
  recovery: number | null;
  onWalk: boolean;
}

export interface WalkLog {
  id: string;
  at: number;
  /** The day on which the walk started. */
  day: Day;
  isWin: boolean;
}

/** The median recovery rests on this many of the latest reactions that have one. */
export const RECOVERY_SAMPLE = 30;
/** Insights needs this many reactions in the dog's whole history. */
export const ENOUGH_REACTIONS = 3;

/**
 * What Home and Insights know of one dog. `logs` and `walks` need only reach back to the first day
 * that the computation reads, so that its cost does not grow with the years; more changes nothing.
 * Every list is oldest first, by instant and then by id.
 */
export interface Timeline {
  logs: Log[];
  walks: WalkLog[];
  /** The latest `RECOVERY_SAMPLE + 1` logs with a recovery time, however old. */
  recoveries: Log[];
  /** The first and last day with a reaction or a walk, in the whole history. */
  firstDay: Day | null;
  lastDay: Day | null;
  enoughData: boolean;
  everWalked: boolean;
}

export function toLog(reaction: Reaction): Log {
  const { at, day, hour } = readStamp(reaction.occurredAt);
  return {
    id: reaction.id,
    at,
    day,
    hour,
    category: reaction.triggerCategory,
    detail: reaction.triggerDetail,
    detailKey: reaction.triggerDetail === null ? null : detailKey(reaction.triggerDetail),
    distance: reaction.distanceBand,
    score: reaction.score,
    source: reaction.scoreSource,
    recovery: reaction.recoveryMinutes,
    onWalk: reaction.walkId !== null,
  };
}

function toWalkLog(walk: Walk): WalkLog {
  const { at, day } = readStamp(walk.startedAt);
  return { id: walk.id, at, day, isWin: walk.isWin };
}

export const oldestFirst = (a: { at: number; id: string }, b: { at: number; id: string }): number =>
  a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));

/** The whole history of one dog, from its records in any order. */
export function timelineOf(reactions: readonly Reaction[], walks: readonly Walk[]): Timeline {
  const logs = reactions.map(toLog).sort(oldestFirst);
  const walkLogs = walks.map(toWalkLog).sort(oldestFirst);
  const days = [...logs, ...walkLogs].map(({ day }) => day).sort((a, b) => a - b);
  return {
    logs,
    walks: walkLogs,
    recoveries: logs.filter((log) => log.recovery !== null).slice(-(RECOVERY_SAMPLE + 1)),
    firstDay: days[0] ?? null,
    lastDay: days[days.length - 1] ?? null,
    enoughData: logs.length >= ENOUGH_REACTIONS,
    everWalked: walks.length > 0,
  };
}
