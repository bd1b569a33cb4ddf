import { type Reaction, reactionSchema } from '@rdt/core';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from './database';
import { drafts, reactions } from './tables';

/** A form as it was left, so its text may be too long and its minutes out of range. */
const draftSchema = reactionSchema.extend({
  triggerDetail: z.string().nullable(),
  note: z.string().nullable(),
  recoveryMinutes: z.number().nullable(),
});

/** Of every dog, newest first. */
export const listDrafts = (db: Database): Promise<Reaction[]> =>
  db.read(async (tx) => {
    const rows = await tx
      .select({ form: drafts.form })
      .from(drafts)
      .orderBy(sql`rowid DESC`);
    return rows.map(({ form }) => draftSchema.parse(form));
  });

/** Keeps an unsaved form, unless it has been saved meanwhile. */
export const keepDraft = (db: Database, form: Reaction) =>
  db.write(async (tx) => {
    const { id, dogId } = form;
    if (await tx.select({ id: reactions.id }).from(reactions).where(eq(reactions.id, id)).get())
      return;
    await tx
      .insert(drafts)
      .values({ id, dogId, form })
      .onConflictDoUpdate({ target: drafts.id, set: { form } });
  });

export const discardDraft = (db: Database, id: string) =>
  db.erase((tx) => tx.delete(drafts).where(eq(drafts.id, id)));
