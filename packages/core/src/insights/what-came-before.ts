import { CATEGORIES } from '../categories';
import type { Log } from '../timeline';
import type { CategoryFigures } from './category-figures';
import { type Figures, figuresOf } from './figures';
import { orderedGroups } from './group';
import type { DaySelection } from './selection';

export interface WhatCameBefore {
  /** Logs that came within an hour after a reaction other than a calm tap. */
  followed: Figures;
  /** The other logs. */
  alone: Figures;
  /** `followed`, split by the category of the reaction just before, commonest first. */
  after: CategoryFigures[];
}

export function whatCameBefore(
  logs: readonly Log[],
  preceding: ReadonlyMap<Log, Log>,
  scope: DaySelection,
): WhatCameBefore {
  const followed = logs.filter((log) => preceding.has(log));
  const alone = logs.filter((log) => !preceding.has(log));
  return {
    followed: figuresOf(followed, { ...scope, after: 'any' }),
    alone: figuresOf(alone, { ...scope, after: 'none' }),
    after: orderedGroups(followed, CATEGORIES, (log) => preceding.get(log)?.category ?? null)
      .map(([category, group]) => ({
        category,
        ...figuresOf(group, { ...scope, after: category }),
      }))
      .sort((a, b) => b.count - a.count),
  };
}
