// The accepted chance, at one look, that an unchanged dog is told of a clear change. Owners look
// every week, so these are set by `npm run calibrate`, which counts each owner over half a year.

export interface Risks {
  overall: number;
  /** For the categories' cards together. */
  categories: number;
}

export const FOUR_WEEK_RISKS: Risks = { overall: 0.002, categories: 0.002 };
/** Larger, because looks that share their first window go wrong together. */
export const LONG_VIEW_RISKS: Risks = { overall: 0.012, categories: 0.006 };
export const EVENT_RISK = 0.015;
const RISK_ONCE_CLEAR = 0.04;

/**
 * The categories that can have a verdict share one budget. While the overall card is clear, they
 * cannot add to the unchanged dogs that are misled, so they share a larger one.
 */
export const categoryRisk = (risks: Risks, categories: number, overallIsClear: boolean): number =>
  (overallIsClear ? RISK_ONCE_CLEAR : risks.categories) / Math.max(1, categories);
