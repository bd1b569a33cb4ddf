import { type Clock, HIGHEST_CALM_SCORE, readStamp, snapOrBite, type Span } from '@rdt/core';
import { desc, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { loadEventCards, loadInsights, loadProgress } from './insights';
import { reactionColumns } from './rows';
import { reactions } from './tables';
import { inSpan } from './timeline';

const HARDEST_SHOWN = 5;
const EVENT_CARDS_SHOWN = 5;

// Only narrows the search: `snapOrBite` decides.
const MAY_BE_GRAVE = sql`(behaviours LIKE '%snap%' OR behaviours LIKE '%bite%')`;
const CONFIRMED_AND_HARD = sql`score > ${HIGHEST_CALM_SCORE} AND scoreSource = 'chosen'`;

/** Everything in the printable summary of one dog and one range. */
export async function loadSummary(db: Database, dogId: string, clock: Clock, weeks: number) {
  const progress = await loadProgress(db, dogId, clock);
  const insights = await loadInsights(db, dogId, clock, weeks);
  const { range } = insights;
  const eventCards = await loadEventCards(db, dogId, clock, (events) =>
    events.filter(({ day }) => day >= range.from).slice(0, EVENT_CARDS_SHOWN),
  );

  return db.read(async (tx) => {
    const find = (span: Span, condition: SQL) =>
      tx
        .select(reactionColumns)
        .from(reactions)
        .where(sql`${inSpan(dogId, span, clock)} AND ${condition}`);
    const grave = (
      await find({ from: 0, to: range.to }, MAY_BE_GRAVE).orderBy(desc(reactions.at))
    ).filter(({ behaviours }) => snapOrBite(behaviours));
    const snapsAndBites = grave.filter(({ occurredAt }) => readStamp(occurredAt).day >= range.from);
    const hardest = await find(range, CONFIRMED_AND_HARD)
      .orderBy(desc(reactions.score), desc(reactions.at))
      .limit(HARDEST_SHOWN);
    const earlierSnapsAndBites = grave.length - snapsAndBites.length;
    return { ...progress, ...insights, eventCards, snapsAndBites, earlierSnapsAndBites, hardest };
  });
}

export type Summary = Awaited<ReturnType<typeof loadSummary>>;
