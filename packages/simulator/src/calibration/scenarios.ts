import type { Category } from '@rdt/core';

interface CategoryMix {
  category: Category;
  weight: number;
  /** Its usual score. */
  level: number;
  /** Multiplies the deviation of its scores. */
  spread?: number;
}

/** The ways in which dogs and their owners differ, none of which is a pattern or a change. */
export interface Scenario {
  /** The first category is the one in which a detail is planted. */
  categories: readonly CategoryMix[];
  /** The share of noises that come in the evening. Noises are the hardest category. */
  eveningNoises: number;
  logDeviation: number;
  dayDeviation: number;
  /** Good and bad spells: an AR(1) process that fades to 1/e in `spellDays`. */
  spellDeviation: number;
  spellDays: number;
  /** The share of days on which every score is 2.5 points higher. */
  badDays: number;
  /** Puts all the logs on days with about this many each. Otherwise they fall on any day. */
  logsPerDay: number | null;
  /** The share of logs that come soon after the one before. */
  stacking: number;
  /** Points by which scores fall over the range. */
  progress: number;
  suddenProgress: boolean;
  /** Whether owners go from near to far, and from evenings to mornings, as the weeks pass. */
  driftingHabits: boolean;
  /** The share of outings with calm taps, which come on top of the counted logs. */
  tappingOutings: number;
  /** The share of the counted logs that are left on the preset score. */
  presets: number;
}

const UNEQUAL: CategoryMix[] = [
  { category: 'dog', weight: 50, level: 5 },
  { category: 'person', weight: 20, level: 3.8 },
  { category: 'noise', weight: 20, level: 6.8 },
  { category: 'vehicle', weight: 10, level: 4.4 },
];

const SIX: CategoryMix[] = [
  { category: 'dog', weight: 35, level: 5 },
  { category: 'person', weight: 18, level: 3.5 },
  { category: 'noise', weight: 17, level: 7 },
  { category: 'vehicle', weight: 12, level: 4.4 },
  { category: 'unpredictable', weight: 10, level: 5.5 },
  { category: 'other', weight: 8, level: 4 },
];

const TYPICAL: Scenario = {
  categories: UNEQUAL,
  eveningNoises: 0.7,
  logDeviation: 1.3,
  dayDeviation: 0.7,
  spellDeviation: 0,
  spellDays: 10,
  badDays: 0,
  logsPerDay: null,
  stacking: 0.25,
  progress: 1,
  suddenProgress: false,
  driftingHabits: false,
  tappingOutings: 0.3,
  presets: 0,
};

const VARIANTS: Record<string, Partial<Scenario>> = {
  Typical: {},
  Spells: { dayDeviation: 0.6, spellDeviation: 0.6 },
  'No day effect': { logDeviation: 1.5, dayDeviation: 0 },
  'Strong day effect': { logDeviation: 0.9, dayDeviation: 1.2 },
  'Rare, very bad days': { logDeviation: 1.2, dayDeviation: 0.2, badDays: 0.15 },
  'Noisier scores': { logDeviation: 1.5, dayDeviation: 0.8 },
  'Three logs a day': { logsPerDay: 3 },
  'Eight logs a day': { logsPerDay: 8 },
  'Eight a day, strong day effect': { logsPerDay: 8, logDeviation: 0.9, dayDeviation: 1.2 },
  'One category': { categories: UNEQUAL.slice(0, 1) },
  'Six categories': { categories: SIX },
  'Erratic noises': {
    categories: UNEQUAL.map((mix) => ({ ...mix, spread: mix.category === 'noise' ? 1.6 : 0.85 })),
  },
  'Noises only in the evening': { eveningNoises: 1 },
  'Fast progress, drifting habits': { progress: 3, driftingHabits: true },
  'Sudden progress, drifting habits': { progress: 2, suddenProgress: true, driftingHabits: true },
  'Little stacking': { stacking: 0.12 },
  'Much stacking': { stacking: 0.55 },
  'Many calm taps': { tappingOutings: 0.7 },
  'A fifth presets': { presets: 0.2 },
};

/** For one look at 12 weeks of logs. */
export const SCENARIOS: Record<string, Scenario> = Object.fromEntries(
  Object.entries(VARIANTS).map(([name, variant]) => [name, { ...TYPICAL, ...variant }]),
);

/** A dog that is followed for months. */
export interface Diary extends Scenario {
  logsAWeek: number;
}

const USUAL: Diary = {
  ...TYPICAL,
  dayDeviation: 0.6,
  spellDeviation: 0.6,
  progress: 0,
  logsAWeek: 10,
};

export const DIARIES = {
  Usual: USUAL,
  'No spells': { ...USUAL, spellDeviation: 0 },
  'Spells of 0.8': { ...USUAL, spellDeviation: 0.8 },
  '20-day spells': { ...USUAL, spellDays: 20 },
  'Half the logs': { ...USUAL, logsAWeek: 5 },
  'Double the logs': { ...USUAL, logsAWeek: 20 },
} satisfies Record<string, Diary>;
