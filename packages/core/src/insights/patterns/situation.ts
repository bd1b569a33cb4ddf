import type { Category } from '../../categories';
import type { KnownDistance } from '../../distances';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export function timeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export type Situation =
  /** Against the rest of its category. In a pattern, `detail` is the commonest spelling. */
  | { kind: 'detail'; category: Category; detailKey: string; detail: string }
  /** This band and the nearer ones, against the farther ones. */
  | { kind: 'distance'; upTo: Exclude<KnownDistance, 'gt30'> }
  | { kind: 'timeOfDay'; time: TimeOfDay }
  /** Within an hour after a reaction other than a calm tap. */
  | { kind: 'stacking' };

/** The same for the same situation, and different for any other. */
export function situationKey(situation: Situation): string {
  switch (situation.kind) {
    case 'detail':
      return `detail:${situation.category}:${situation.detailKey}`;
    case 'distance':
      return `distance:${situation.upTo}`;
    case 'timeOfDay':
      return `timeOfDay:${situation.time}`;
    case 'stacking':
      return 'stacking';
  }
}
