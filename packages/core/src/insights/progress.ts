import type { Clock } from '../calendar';
import { CATEGORIES, type Category } from '../categories';
import { scoreBand } from '../scores';
import type { Day } from '../stamp';
import { CHANGE_WINDOW_DAYS, type Outline, type Timeline } from '../timeline';
import { type Change, changeOf } from './change/change';
import {
  type LongView,
  longViewOf,
  longViewOn,
  longWindows,
  openingSpan,
} from './change/long-view';
import { categoryRisk, OVERALL_RISK } from './change/risks';
import { isClear } from './change/verdict';
import { allowsVerdict, categoryWindow, changeWindows } from './change/windows';
import { lastDays, type Span } from './span';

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

/** The days that `progressOf` reads: the last eight weeks and the first four, but none between. */
export const progressSpans = (outline: Outline, clock: Clock): Span[] => [
  lastDays(clock, 2 * CHANGE_WINDOW_DAYS),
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
  const change = changeOf(windows, timeline, OVERALL_RISK);
  const longView = longViewOf(longWindows(timeline, clock, windows.recent), OVERALL_RISK);

  const categories = CATEGORIES.map((category) => {
    const recent = categoryWindow(windows.recent, category);
    const short = { clock, earlier: categoryWindow(windows.earlier, category), recent };
    return { category, short, long: longWindows(timeline, clock, recent, category) };
  });
  const shortRisk = categoryRisk(
    categories.filter(({ short }) => allowsVerdict(short)).length,
    isClear(change.verdict),
  );
  const longRisk = categoryRisk(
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
