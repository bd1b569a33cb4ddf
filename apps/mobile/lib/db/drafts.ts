import type { Dog, DogEvent, Reaction, Walk } from '@rdt/core';
import { and, eq, sql } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { drafts } from './tables';

interface Forms {
  reaction: Reaction;
  walk: Walk;
  dog: Dog;
  event: DogEvent;
}

export type DraftKind = keyof Forms;

export interface DraftKey {
  kind: DraftKind;
  id: string;
}

/** Where one form keeps its draft. It goes when its dog, or the record that it edits, is deleted. */
export interface DraftSlot extends DraftKey {
  dogId: string | null;
  isNew: boolean;
}

/**
 * A form as it was left, so its text may be too long and its numbers out of range. A new record is
 * kept whole. An edit keeps only its changes, since the record may change meanwhile.
 */
export type Draft = {
  [Kind in DraftKind]: DraftSlot & { kind: Kind } & (
      { isNew: true; form: Forms[Kind] } | { isNew: false; form: Partial<Forms[Kind]> }
    );
}[DraftKind];

const withKey = ({ kind, id }: DraftKey) => and(eq(drafts.kind, kind), eq(drafts.id, id));

/** Of every dog, newest first. */
export const listDrafts = (db: Database) =>
  db.read((tx) =>
    tx
      .select()
      .from(drafts)
      .orderBy(sql`rowid DESC`),
  ) as Promise<Draft[]>;

export const readDraft = (db: Database, key: DraftKey): Promise<object | undefined> =>
  db.read(async (tx) => (await tx.select().from(drafts).where(withKey(key)).get())?.form);

export const putDraft = (tx: Tx, slot: DraftSlot, form: object) =>
  tx
    .insert(drafts)
    .values({ ...slot, form })
    .onConflictDoUpdate({ target: [drafts.kind, drafts.id], set: { ...slot, form } });

/** Scrubbed, because what the owner took out of the form must not stay on the disk. */
export const keepDraft = (db: Database, slot: DraftSlot, form: object) =>
  db.scrub((tx) => putDraft(tx, slot, form));

export const deleteDraft = (tx: Tx, key: DraftKey) => tx.delete(drafts).where(withKey(key));

export const discardDraft = (db: Database, key: DraftKey) => db.scrub((tx) => deleteDraft(tx, key));
