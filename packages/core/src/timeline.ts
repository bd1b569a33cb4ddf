import { type Clock, countedDay, horizonOf } from './calendar';
import { CATEGORIES, type Category } from './categories';
import { detailKey } from './details';
import type { Distance } from './distances';
import type { DogEvent, Reaction, Walk } from './records';
import type { ScoreSource } from './scores';
import { type Day, dayOfDate, readStamp } from './stamp';

/** A reaction reduced to what the statistics read. */
export interface Log {
  id: string;
  at: number;
  /** As logged. It can lie after today: see `countedDay`. */
  day: Day;
  hour: number;
  category: Category;
  /** The whole text and its key. Commas part several details in both: see `byDetail`. */
  detail: string | null;
  detailKey: string | null;
  distance: Distance;
  score: number;
  source: ScoreSource;
  recovery: number | null;
  onWalk: boolean;
  isPractice: boolean;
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

/** Change is judged between windows of this many days. */
export const CHANGE_WINDOW_DAYS = 28;

export interface DatedEvent extends DogEvent {
  /** The day that it counts on. */
  day: Day;
}

/** Where some of a dog's logs begin and end. */
export interface Extent {
  /** The first day that starts a window with enough logs in it, practice left out. */
  opening: Day | null;
  /** The days of the latest `ENOUGH_REACTIONS` logs, latest first. */
  latestDays: Day[];
}

/** What is known of a dog's whole history without reading it. It decides which days are read. */
export interface Outline {
  /** The first and last day with a reaction or a walk. */
  firstDay: Day | null;
  lastDay: Day | null;
  enoughData: boolean;
  everWalked: boolean;
  extents: Record<Category | 'all', Extent>;
  /** Oldest first. */
  events: DatedEvent[];
}

/**
 * What Home and Insights know of one dog, up to `horizonOf` the present. `logs` and `walks` need
 * only hold the days that the computation reads, so that its cost does not grow with the years;
 * more changes nothing. Every list is oldest first, by instant and then by id.
 */
export interface Timeline extends Outline {
  logs: Log[];
  walks: WalkLog[];
  /** The latest `RECOVERY_SAMPLE + 1` logs with a recovery time, however old. */
  recoveries: Log[];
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
    isPractice: reaction.isPractice,
  };
}

function toWalkLog(walk: Walk): WalkLog {
  const { at, day } = readStamp(walk.startedAt);
  return { id: walk.id, at, day, isWin: walk.isWin };
}

export const oldestFirst = (a: { at: number; id: string }, b: { at: number; id: string }): number =>
  a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));

/** Oldest first. An event has no instant, so its horizon is tomorrow. */
export const datedEvents = (events: readonly DogEvent[], clock: Clock): DatedEvent[] =>
  events
    .map((event) => ({ ...event, day: dayOfDate(event.date) }))
    .filter(({ day }) => day <= clock.today + 1)
    .map((event) => ({ ...event, day: countedDay(event.day, clock) }))
    .sort((a, b) => oldestFirst({ at: a.day, id: a.id }, { at: b.day, id: b.id }));

const daysOf = (items: readonly { day: Day }[]) =>
  items.map(({ day }) => day).sort((a, b) => a - b);

function extentOf(logs: readonly Log[]): Extent {
  const days = daysOf(logs.filter((log) => !log.isPractice));
  const opens = (day: Day, index: number) =>
    (days[index + ENOUGH_REACTIONS - 1] ?? Infinity) < day + CHANGE_WINDOW_DAYS;
  return {
    opening: days.find(opens) ?? null,
    latestDays: daysOf(logs).slice(-ENOUGH_REACTIONS).reverse(),
  };
}

/** The timeline of a whole history whose lists are in order. */
export function timelineOfLogs(logs: Log[], walks: WalkLog[], events: DatedEvent[]): Timeline {
  const days = daysOf([...logs, ...walks]);
  const extents = { all: extentOf(logs) } as Outline['extents'];
  for (const category of CATEGORIES) {
    extents[category] = extentOf(logs.filter((log) => log.category === category));
  }
  return {
    logs,
    walks,
    events,
    extents,
    recoveries: logs.filter((log) => log.recovery !== null).slice(-(RECOVERY_SAMPLE + 1)),
    firstDay: days[0] ?? null,
    lastDay: days[days.length - 1] ?? null,
    enoughData: logs.length >= ENOUGH_REACTIONS,
    everWalked: walks.length > 0,
  };
}

interface DogRecords {
  reactions: readonly Reaction[];
  walks: readonly Walk[];
  events: readonly DogEvent[];
}

/** The whole history of one dog, from its records in any order. */
export function timelineOf({ reactions, walks, events }: DogRecords, clock: Clock): Timeline {
  const soFar = <Item extends { at: number; id: string }>(items: Item[]) =>
    items.filter(({ at }) => at <= horizonOf(clock.at)).sort(oldestFirst);
  return timelineOfLogs(
    soFar(reactions.map(toLog)),
    soFar(walks.map(toWalkLog)),
    datedEvents(events, clock),
  );
}
