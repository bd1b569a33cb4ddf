import { CATEGORIES, type Category } from './categories';
import { detailKey } from './details';

export interface KnownTrigger {
  category: Category;
  /** Null for the category as a whole. */
  detail: string | null;
}

/** Reads `noise` or `vehicle:skateboards`. An entry that names no category goes under Other. */
export function readKnownTrigger(entry: string): KnownTrigger {
  const [head = '', ...rest] = entry.split(':');
  const category = CATEGORIES.find((each) => each === detailKey(head));
  if (!category) return { category: 'other', detail: entry };
  return { category, detail: rest.join(':').trim() || null };
}

export const writeKnownTrigger = ({ category, detail }: KnownTrigger): string =>
  detail === null ? category : `${category}:${detail}`;

/** In the order in which the owner chose them. */
export const knownCategories = (entries: readonly string[]): Category[] => [
  ...new Set(entries.map((entry) => readKnownTrigger(entry).category)),
];

export const knownDetails = (entries: readonly string[], category: Category): string[] =>
  entries
    .map(readKnownTrigger)
    .flatMap((known) => (known.category === category && known.detail ? [known.detail] : []));

/**
 * The categories that this dog is likeliest to meet next, never none: those logged lately,
 * commonest first, then the profile's, else Dog.
 */
export function likelyCategories(
  loggedLately: readonly Category[],
  entries: readonly string[],
): [Category, ...Category[]] {
  const [first = 'dog', ...rest] = new Set([...loggedLately, ...knownCategories(entries)]);
  return [first, ...rest];
}
