import { expect, type Page } from '@playwright/test';

import type { Owner } from './owner';

export const historyRows = (page: Page) =>
  page
    .getByRole('main')
    .getByRole('button')
    .filter({ hasText: /\d:\d\d/ });

export const historyDays = (page: Page) => page.getByRole('heading', { level: 2 });

interface Filter {
  /** Chips to tap, by name. */
  chips?: string[];
  text?: string;
  from?: string;
  to?: string;
}

/** On History or Map. */
export async function filterBy(owner: Owner, { chips = [], text, from, to }: Filter) {
  await owner.tap('Filter', ...chips);
  if (text) await owner.field('Search notes and details').fill(text);
  if (from) await owner.page.getByLabel('From', { exact: true }).fill(from);
  if (to) await owner.page.getByLabel('To', { exact: true }).fill(to);
  await owner.tap('Show results');
  await expect(owner.button('Show results')).toBeHidden();
}
