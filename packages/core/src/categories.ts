export const CATEGORIES = ['dog', 'person', 'noise', 'vehicle', 'unpredictable', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Offered for every category. */
const COMMON_BEHAVIOURS = ['bark', 'lunge', 'growl', 'freeze', 'pull', 'whine', 'hackles'] as const;

/** Offered for every category too, and last, where they are least likely to be tapped by mistake. */
const GRAVE_BEHAVIOURS = ['snap', 'bite'] as const;

interface Traits {
  /** One-tap details. Like the signs, these are keys into the language file. */
  details: readonly string[];
  /** Behaviours offered beside the common ones, mostly the quiet signs that owners miss. */
  signs: readonly string[];
  /** Whether the owner can usually see and change how far away the trigger is. */
  distanceMatters: boolean;
  /** What the category's page explains first. */
  leadsWith: 'distance' | 'detailAndHour' | 'whatCameBefore' | 'detail';
}

/** The one description of the categories. Logging and Insights both read from it. */
export const CATEGORY_TRAITS = {
  dog: {
    details: ['offLead', 'headOn', 'behindFence', 'staring', 'large'],
    signs: ['stare', 'chase', 'hide'],
    distanceMatters: true,
    leadsWith: 'distance',
  },
  person: {
    details: ['child', 'runner', 'visitor', 'courier', 'hatOrHood', 'reachingOut'],
    signs: ['stare', 'hide', 'flee', 'tremble'],
    distanceMatters: true,
    leadsWith: 'distance',
  },
  noise: {
    details: ['fireworks', 'thunder', 'doorbell', 'alarmBeep', 'buildingWork'],
    signs: ['hide', 'tremble', 'pant', 'pace', 'flee'],
    distanceMatters: false,
    leadsWith: 'detailAndHour',
  },
  vehicle: {
    details: ['bike', 'lorry', 'scooter', 'skateboard', 'car'],
    signs: ['chase', 'stare', 'flee', 'tremble'],
    distanceMatters: true,
    leadsWith: 'distance',
  },
  unpredictable: {
    details: ['roundCorner', 'doorOpening', 'newObject', 'noVisibleCause'],
    signs: ['flee', 'tremble', 'hide', 'stare', 'pant'],
    distanceMatters: true,
    leadsWith: 'whatCameBefore',
  },
  other: {
    details: ['cat', 'wildlife', 'livestock', 'beingHandled', 'vetVisit'],
    signs: ['stare', 'chase', 'hide', 'tremble', 'pace'],
    distanceMatters: true,
    leadsWith: 'detail',
  },
} as const satisfies Record<Category, Traits>;

export type SuggestedDetail = (typeof CATEGORY_TRAITS)[Category]['details'][number];

/** The behaviours to offer for a category. */
export const behavioursFor = (category: Category): string[] => [
  ...COMMON_BEHAVIOURS,
  ...CATEGORY_TRAITS[category].signs,
  ...GRAVE_BEHAVIOURS,
];

/** Keys into the language file. Any other behaviour is the owner's own, and is stored as written. */
export const BUILT_IN_BEHAVIOURS: ReadonlySet<string> = new Set(CATEGORIES.flatMap(behavioursFor));
