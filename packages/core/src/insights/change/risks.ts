// The accepted chance, at one look, that an unchanged dog is told of a clear change. Owners look
// every week, so these are set by `npm run calibrate`, which counts each owner over half a year.

/** For the four-week card, and again for the long view. */
export const OVERALL_RISK = 0.007;
/** For the categories' cards of one kind together. */
const CATEGORY_RISK = 0.003;
export const EVENT_RISK = 0.01;

/**
 * The categories that can have a verdict share one budget. While the overall card is clear, they
 * cannot add to the unchanged dogs that are misled, so they share a larger one.
 */
export const categoryRisk = (categories: number, overallIsClear: boolean): number =>
  (overallIsClear ? 0.04 : CATEGORY_RISK) / Math.max(1, categories);
