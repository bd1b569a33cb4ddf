import { CATEGORIES, type Category } from '../categories';
import type { Log } from '../timeline';
import { type Figures, figuresOf } from './figures';
import { orderedGroups } from './group';
import type { DaySelection } from './selection';

export interface CategoryFigures extends Figures {
  category: Category;
}

/** The categories that have logs, in the categories' own order. */
export const byCategory = (logs: readonly Log[]): [Category, Log[]][] =>
  orderedGroups(logs, CATEGORIES, (log) => log.category);

export const categoryFigures = (logs: readonly Log[], scope: DaySelection): CategoryFigures[] =>
  byCategory(logs).map(([category, group]) => ({
    category,
    ...figuresOf(group, { ...scope, category }),
  }));
