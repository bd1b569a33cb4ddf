import type { Category, Day, Selection } from '@rdt/core';

export type ScreenParams = {
  Home: undefined;
  /** `day` opens the list on that day alone. */
  History: { day: Day } | undefined;
  Insights: undefined;
  Map: undefined;
  Dogs: undefined;
  Trainers: undefined;
  Settings: undefined;
  Category: { category: Category; weeks?: number };
  /** One detail of a trigger, such as "Off lead". */
  TriggerDetail: { category: Category; detail: string; weeks?: number };
  /** The figures behind one of Insights' answers. */
  Breakdown: {
    topic: 'change' | 'events' | 'patterns' | 'practice' | 'recovery';
    weeks?: number;
    category?: Category;
    eventId?: string;
  };
  /** The reactions behind a figure. With `behaviour`, only those that showed it. */
  Drilldown: { title: string; selection: Selection; behaviour?: string };
  DogForm: { dogId: string | null };
  ReactionDetail: { reactionId: string };
  ReactionForm: { reactionId: string };
  Walk: { walkId: string };
  /** `justEnded` makes it the summary after "End walk". */
  WalkForm: { walkId: string; justEnded?: boolean };
  /** The active dog's scores to confirm. */
  Unfinished: undefined;
  PastWalk: undefined;
  EventForm: { eventId: string | null };
  /** The printable summary of the active dog. */
  Summary: undefined;
  Privacy: undefined;
};

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's
    interface RootParamList extends ScreenParams {}
  }
}
