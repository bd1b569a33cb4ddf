export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type Score = (typeof SCORES)[number];

/** The score that the sheet opens on. */
export const PRESET_SCORE = 7;
/** The score that "Stayed calm" logs. */
export const CALM_TAP_SCORE = 1;
export const HIGHEST_CALM_SCORE = 3;
const HIGHEST_MODERATE_SCORE = 6;

export const SCORE_SOURCES = ['chosen', 'preset', 'calmTap'] as const;
export type ScoreSource = (typeof SCORE_SOURCES)[number];

export const SCORE_BANDS = ['calm', 'moderate', 'high'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export const isCalm = (score: number): boolean => score <= HIGHEST_CALM_SCORE;

/** 1–3, 4–6 or 7–10. An average falls in the band of its nearest whole score. */
export function scoreBand(score: number): ScoreBand {
  const whole = Math.round(score);
  if (isCalm(whole)) return 'calm';
  return whole <= HIGHEST_MODERATE_SCORE ? 'moderate' : 'high';
}
