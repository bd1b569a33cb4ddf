import {
  type Category,
  CATEGORY_TRAITS,
  categoryAdvice,
  detailKey,
  settingOf,
  type SuggestedDetail,
} from '@rdt/core';

import { t } from '.';
import { guidance } from './en/guidance';

/** What advice needs to know of a dog. */
export interface AdvisedDog {
  name: string;
  /** Whether a walk was ever logged. */
  walked: boolean;
}

export interface Trigger {
  category: Category;
  details: readonly string[];
}

/** An owner's "skateboards" is the suggested "Skateboard". */
const stem = (detail: string) => detailKey(detail).replace(/s$/, '');

function suggestedAmong(category: Category, details: readonly string[]): SuggestedDetail[] {
  const suggested: readonly SuggestedDetail[] = CATEGORY_TRAITS[category].details;
  return details.flatMap((detail) =>
    suggested.filter((key) => stem(t(`vocabulary.detail.${key}`)) === stem(detail)),
  );
}

const hasOwnLine = (detail: string): detail is keyof typeof guidance.detail =>
  detail in guidance.detail;

/** The details' own lines, then the category's. Never empty. */
export function adviceFor(
  { name, walked }: AdvisedDog,
  category: Category,
  details: readonly string[] = [],
): string[] {
  const suggested = suggestedAmong(category, details);
  return [
    ...[...new Set(suggested)]
      .filter(hasOwnLine)
      .map((key) => t(`guidance.detail.${key}`, { name })),
    ...categoryAdvice(category, suggested, walked).map((key) =>
      t(`guidance.category.${key}`, { name }),
    ),
  ];
}

/** More distance and a shorter next walk, in words that fit the trigger and the dog. */
export function slowRecoveryAdvice({ walked }: AdvisedDog, { category, details }: Trigger): string {
  const setting = settingOf(category, suggestedAmong(category, details));
  return t('guidance.aboveMedian.advice', {
    distance: t(`guidance.aboveMedian.distance.${setting}`),
    outing: t(`guidance.aboveMedian.${walked || setting === 'outdoors' ? 'walk' : 'outing'}`),
  });
}
