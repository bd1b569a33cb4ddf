import type { Clock } from '../calendar';
import type { Category } from '../categories';
import type { Distance } from '../distances';
import type { ScoreBand } from '../scores';
import type { Situation } from './patterns/situation';
import { type Span, spanToday } from './span';

/** The logs of some days that meet every condition given. */
export interface DaySelection extends Span {
  kind: 'days';
  category?: Category;
  hour?: number;
  /** Logs that have this detail among theirs, or that do not. */
  detailKey?: string;
  withoutDetail?: string;
  /** Only practice, or only what really happened. */
  practice?: boolean;
  /** Only calm moments, or only the other logs. */
  calmTap?: boolean;
  /** Only scores that are still the untouched preset. */
  preset?: true;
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

export const selectDays = ({ from, to, period }: Span, category?: Category): DaySelection => ({
  kind: 'days',
  from,
  to,
  period,
  category,
});

/** The same figure's selection as it stands today, for a list that was left open. */
export const selectionToday = (selection: Selection, clock: Clock): Selection =>
  selection.kind === 'latestRecoveries'
    ? selection
    : { ...selection, ...spanToday(selection, clock) };
