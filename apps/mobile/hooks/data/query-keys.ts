import type { Category, Day, LogFilter, Selection } from '@rdt/core';

/** A key names everything that its result depends on, apart from the log's contents. */
export const queryKeys = {
  user: ['user'],
  exportOverdue: ['exportOverdue'],
  dogs: ['dogs'],
  activeWalks: ['activeWalks'],
  home: (dogId: string, today: Day) => ['home', dogId, today],
  insights: (dogId: string, today: Day, weeks: number) => ['insights', dogId, today, weeks],
  category: (dogId: string, category: Category, today: Day, weeks: number) => [
    'category',
    dogId,
    category,
    today,
    weeks,
  ],
  drilldown: (dogId: string, today: Day, selection: Selection, behaviour?: string) => [
    'drilldown',
    dogId,
    today,
    selection,
    behaviour,
  ],
  timer: (dogId: string) => ['timer', dogId],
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
  route: (walkId: string) => ['route', walkId],
} as const;
