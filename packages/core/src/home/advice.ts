import type { Category, SuggestedDetail } from '../categories';

/** Keys into the language file. The first of each is the one for just after a reaction. */
const CATEGORY_ADVICE = {
  dog: ['arcAway', 'rewardNoticingDogs', 'noDogGreetings'],
  person: ['stepAside', 'treatsFromYou', 'heedGrowl'],
  noise: ['offerRefuge', 'softenSound', 'planAroundNoise'],
  vehicle: ['quieterRoads', 'watchTrafficFromAfar', 'secureLead'],
  unpredictable: ['openRoutes', 'ownPace', 'noteWhatCameBefore'],
  other: ['leaveCalmly', 'smallSteps', 'nameTheTrigger'],
} as const satisfies Record<Category, readonly string[]>;

export type CategoryAdvice = (typeof CATEGORY_ADVICE)[Category][number];

const FOR_WALKS: readonly CategoryAdvice[] = [
  'arcAway',
  'noDogGreetings',
  'stepAside',
  'planAroundNoise',
  'quieterRoads',
  'secureLead',
  'openRoutes',
];

/** Where a trigger is met, which decides what "more distance" can mean. */
export type Setting = 'outdoors' | 'indoors' | 'noise' | 'unseen';

const DETAIL_SETTINGS: Partial<Record<SuggestedDetail, Setting>> = {
  visitor: 'indoors',
  courier: 'indoors',
  beingHandled: 'indoors',
  vetVisit: 'indoors',
  noVisibleCause: 'unseen',
};

export function settingOf(category: Category, details: readonly SuggestedDetail[]): Setting {
  if (category === 'noise') return 'noise';
  return details.map((detail) => DETAIL_SETTINGS[detail]).find(Boolean) ?? 'outdoors';
}

/** A category's advice, without what is only of use on a walk where a walk has no part in it. */
export function categoryAdvice(
  category: Category,
  details: readonly SuggestedDetail[],
  walked: boolean,
): CategoryAdvice[] {
  const walksMatter = walked && !details.some((detail) => detail in DETAIL_SETTINGS);
  const advice: readonly CategoryAdvice[] = CATEGORY_ADVICE[category];
  return advice.filter((line) => walksMatter || !FOR_WALKS.includes(line));
}
