import type { Clock } from '../calendar';
import { CATEGORIES, type Category } from '../categories';
import { scoreBand } from '../scores';
import type { Day } from '../stamp';
import type { Outline, Timeline } from '../timeline';
import { type Change, changeOf } from './change/change';
import {
  type LongView,
  longViewOf,
  longViewOn,
  longWindows,
  openingSpan,
} from './change/long-view';
import { categoryRisk, FOUR_WEEK_RISKS, LONG_VIEW_RISKS } from './change/risks';
import { isClear } from './change/verdict';
import { allowsVerdict, categoryWindow, changeSpan, changeWindows } from './change/windows';
import type { Span } from './span';

export type Standing = 'improving' | 'stayingCalm' | 'needsWork';

export interface CategoryChange extends Change {
  category: Category;
  longView: LongView | null;
  /** Where it is listed. Null without a verdict. */
  standing: Standing | null;
  /** Its long view is improving, which is to be said wherever it is listed. */
  comeFar: boolean;
}

/** Whether the dog has changed. No range affects it. */
export interface Progress {
  change: Change;
  longView: LongView | null;
  /** The day on which the long view can first show, while the history is too young for it. */
  longViewOn: Day | null;
  /** For each category with a log in the last 56 days, in the categories' order. */
  categoryChanges: CategoryChange[];
}

/** The days that `progressOf` reads: the last 12 weeks and the first 8, but none between. */
export const progressSpans = (outline: Outline, clock: Clock): Span[] => [
  changeSpan(clock),
  ...Object.values(outline.extents).flatMap((extent) => openingSpan(extent, clock) ?? []),
];

function standingOf({ verdict, recent, stillCalm }: Change): Standing | null {
  if (verdict.kind === 'none') return null;
  if (verdict.kind === 'improving') return 'improving';
  const holdsCalm = verdict.kind === 'steady' && scoreBand(recent.sum / recent.count) === 'calm';
  return stillCalm || holdsCalm ? 'stayingCalm' : 'needsWork';
}

function everyCard(timeline: Timeline, clock: Clock): Progress {
  const windows = changeWindows(timeline, clock);
  const change = changeOf(windows, timeline, FOUR_WEEK_RISKS.overall);
  const longView = longViewOf(longWindows(timeline, clock), LONG_VIEW_RISKS.overall);

  const categories = CATEGORIES.map((category) => {
    const recent = categoryWindow(windows.recent, category);
    const short = { clock, earlier: categoryWindow(windows.earlier, category), recent };
    return { category, short, long: longWindows(timeline, clock, category) };
  });
  const shortRisk = categoryRisk(
    FOUR_WEEK_RISKS,
    categories.filter(({ short }) => allowsVerdict(short)).length,
    isClear(change.verdict),
  );
  const longRisk = categoryRisk(
    LONG_VIEW_RISKS,
    categories.filter(({ long }) => long).length,
    isClear(longView?.verdict),
  );

  return {
    change,
    longView,
    longViewOn: longViewOn(timeline.extents.all, clock),
    categoryChanges: categories.map(({ category, short, long }) => {
      const card = changeOf(short, timeline, shortRisk);
      const own = longViewOf(long, longRisk);
      const comeFar = own?.verdict.kind === 'improving';
      return { ...card, category, longView: own, standing: standingOf(card), comeFar };
    }),
  };
}

export function progressOf(timeline: Timeline, clock: Clock): Progress {
  const progress = everyCard(timeline, clock);
  const isLogged = ({ earlier, recent }: Change) => earlier.count + recent.count > 0;
  return { ...progress, categoryChanges: progress.categoryChanges.filter(isLogged) };
}

export const categoryChange = (timeline: Timeline, clock: Clock, category: Category) =>
  everyCard(timeline, clock).categoryChanges[CATEGORIES.indexOf(category)]!;
