import { BUILT_IN_BEHAVIOURS, CATEGORIES, type Category, detailKey, splitDetails } from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Database } from './database';

const LATEST_LOGS = 200;

/** From words that come newest first: each once, as it was last spelled, the commonest first. */
function byUse(words: string[]): string[] {
  const uses = new Map<string, { word: string; count: number }>();
  for (const word of words) {
    const key = detailKey(word);
    const use = uses.get(key) ?? { word, count: 0 };
    use.count++;
    uses.set(key, use);
  }
  return [...uses.values()].sort((a, b) => b.count - a.count).map(({ word }) => word);
}

/** The details, by category, and the owner's own behaviours in the dog's latest logs. */
export const usualWords = (db: Database, dogId: string) =>
  db.read(async (tx) => {
    const rows = await tx.values<[Category, string | null, string]>(sql`
      SELECT triggerCategory, triggerDetail, behaviours FROM reactions
      WHERE dogId = ${dogId} ORDER BY at DESC LIMIT ${LATEST_LOGS}`);
    const detailsOf = (wanted: Category) =>
      byUse(rows.flatMap(([category, text]) => (category === wanted ? splitDetails(text) : [])));
    const behaviours = rows.flatMap(([, , list]) => JSON.parse(list) as string[]);
    return {
      details: Object.fromEntries(CATEGORIES.map((category) => [category, detailsOf(category)])),
      behaviours: byUse(behaviours.filter((each) => !BUILT_IN_BEHAVIOURS.has(each))),
    };
  });
