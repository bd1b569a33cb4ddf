/** Nearest first. */
export const KNOWN_DISTANCES = ['lt5', '5to15', '15to30', 'gt30'] as const;
export type KnownDistance = (typeof KNOWN_DISTANCES)[number];

export const DISTANCES = [...KNOWN_DISTANCES, 'unknown'] as const;
export type Distance = (typeof DISTANCES)[number];
