import { type DogEvent, editedAt, eventSchema, type Stamp } from '@rdt/core';
import { eq } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { events } from './tables';

/** Oldest first. */
export const selectEvents = (tx: Tx, dogId: string): PromiseLike<DogEvent[]> =>
  tx.select().from(events).where(eq(events.dogId, dogId)).orderBy(events.date, events.id);

const findEvent = async (tx: Tx, id: string): Promise<DogEvent | null> =>
  (await tx.select().from(events).where(eq(events.id, id)).get()) ?? null;

export const readEvent = (db: Database, id: string) => db.read((tx) => findEvent(tx, id));

export const saveEvent = (db: Database, event: DogEvent, now: Stamp) =>
  db.erase(async (tx) => {
    const row = eventSchema.parse({ ...event, updatedAt: editedAt(event.updatedAt, now) });
    await tx.insert(events).values(row).onConflictDoUpdate({ target: events.id, set: row });
  });

export const deleteEvent = (db: Database, id: string) =>
  db.erase((tx) => tx.delete(events).where(eq(events.id, id)));
