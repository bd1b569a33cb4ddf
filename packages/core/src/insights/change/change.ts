import { CATEGORIES, type Category } from '../../categories';
import { isCalm } from '../../scores';
import { type Figures, figuresOf } from '../figures';
import { selectDays, type Selection } from '../selection';
import { isClear, type Verdict, verdictOf } from './verdict';
import { allowsVerdict, FEWEST_WALKS, narrowWindows, type Window, type Windows } from './windows';

/** The chance of a false "Clear change" on the overall card. */
const RISK = 0.04;
/** The same for all category cards together, while the overall card shows no clear change. */
const EXTRA_RISK = 0.01;

export interface WindowFigures extends Figures {
  walks: number;
}

export interface WalkRate {
  /** Reactions of 4 or more that happened on a walk. */
  count: number;
  /** `count` for each walk. */
  rate: number;
  selection: Selection;
}

export interface Change {
  verdict: Verdict;
  /** The 28 days before `recent`. */
  earlier: WindowFigures;
  /** The last 28 days. */
  recent: WindowFigures;
  /** Null unless each window has at least 3 walks. */
  perWalk: { earlier: WalkRate; recent: WalkRate } | null;
}

export interface CategoryChange extends Change {
  category: Category;
}

export const windowFigures = (window: Window, category: Category | null = null): WindowFigures => ({
  ...figuresOf(window.logs, selectDays(window, category)),
  walks: window.walks,
});

function walkRate(window: Window, category: Category | null): WalkRate {
  const count = window.logs.filter((log) => log.onWalk && !isCalm(log.score)).length;
  const selection: Selection = { ...selectDays(window, category), onWalk: true, notCalm: true };
  return { count, rate: count / window.walks, selection };
}

function changeOf(windows: Windows, category: Category | null, risk: number): Change {
  const { earlier, recent } = windows;
  return {
    verdict: verdictOf(windows, category, risk),
    earlier: windowFigures(earlier, category),
    recent: windowFigures(recent, category),
    perWalk:
      earlier.walks >= FEWEST_WALKS && recent.walks >= FEWEST_WALKS
        ? { earlier: walkRate(earlier, category), recent: walkRate(recent, category) }
        : null,
  };
}

export const overallChange = (windows: Windows): Change => changeOf(windows, null, RISK);

/**
 * The category cards that can have a verdict share one error budget. Once the overall card is
 * clear, they cannot add to the unchanged dogs that are misled, so they share its larger one.
 */
function categoryCards(windows: Windows, overall: Change): (category: Category) => CategoryChange {
  const narrowed = CATEGORIES.map((category) => narrowWindows(windows, category));
  const budget = isClear(overall.verdict) ? RISK : EXTRA_RISK;
  const risk = budget / Math.max(1, narrowed.filter(allowsVerdict).length);
  return (category) => ({
    category,
    ...changeOf(narrowed[CATEGORIES.indexOf(category)]!, category, risk),
  });
}

export const categoryChange = (windows: Windows, category: Category): CategoryChange =>
  categoryCards(windows, overallChange(windows))(category);

export const categoryChanges = (windows: Windows, overall: Change): CategoryChange[] =>
  CATEGORIES.map(categoryCards(windows, overall)).filter(
    ({ earlier, recent }) => earlier.count + recent.count > 0,
  );
