import type { Category } from '../categories';
import type { Distance } from '../distances';
import type { ScoreBand } from '../scores';
import type { Situation } from './patterns/situation';
import type { Span } from './span';

/** The logs of some days that meet every condition given. */
export interface DaySelection extends Span {
  kind: 'days';
  category?: Category;
  hour?: number;
  detailKey?: string;
  distance?: Distance;
  band?: ScoreBand;
  withRecovery?: true;
  /** Only scores of 4 or more. */
  notCalm?: true;
  onWalk?: true;
  /** What the log followed within the hour: a reaction of this category, of any, or none. */
  after?: Category | 'any' | 'none';
}

/** Names the logs behind a figure. It survives JSON, so it can be a route parameter. */
export type Selection =
  | DaySelection
  | ({ kind: 'pattern'; situation: Situation; side: 'inside' | 'outside' } & Span)
  | { kind: 'latestRecoveries' };

export const selectDays = ({ from, to }: Span, category: Category | null = null): DaySelection =>
  category === null ? { kind: 'days', from, to } : { kind: 'days', from, to, category };
