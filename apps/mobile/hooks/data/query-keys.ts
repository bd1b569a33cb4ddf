import type { Day, LogFilter, Selection, Stamp } from '@rdt/core';

/** A key names everything that its result depends on, apart from the database's contents. */
export const queryKeys = {
  user: ['user'],
  exportOverdue: ['exportOverdue'],
  dogs: ['dogs'],
  activeWalks: ['activeWalks'],
  home: (dogId: string, today: Day) => ['home', dogId, today],
  walksSince: (dogId: string, from: Day) => ['walksSince', dogId, from],
  unfinished: (dogId: string) => ['unfinished', dogId],
  // As text, because keys are compared as JSON, where the endless range is null.
  insights: (dogId: string, today: Day, page: readonly unknown[]) => [
    'insights',
    dogId,
    today,
    ...page.map(String),
  ],
  drilldown: (dogId: string, today: Day, selection: Selection, behaviour?: string) => [
    'drilldown',
    dogId,
    today,
    selection,
    behaviour,
  ],
  timer: (dogId: string) => ['timer', dogId],
  couldBeTimed: (reactionId: string) => ['couldBeTimed', reactionId],
  practising: (dogId: string, at: Stamp) => ['practising', dogId, at],
  mainTriggers: (dogId: string, today: Day) => ['mainTriggers', dogId, today],
  details: (dogId: string) => ['details', dogId],
  drafts: ['drafts'],
  history: (dogId: string, filter: LogFilter, today: Day) => ['history', dogId, filter, today],
  hasLogs: (dogId: string) => ['hasLogs', dogId],
  pins: (dogId: string, filter: LogFilter, today: Day) => ['pins', dogId, filter, today],
  pinned: (ids: string[]) => ['pinned', ids],
  reaction: (id: string) => ['reaction', id],
  event: (id: string) => ['event', id],
  walk: (id: string) => ['walk', id],
  walksToSummarise: (id: string, justEnded?: boolean) => ['walksToSummarise', id, justEnded],
  overlap: (id: string, start: Stamp, end: Stamp | null, companions: number) => [
    'overlap',
    id,
    start,
    end,
    companions,
  ],
  route: (walkId: string) => ['route', walkId],
} as const;
