import { aDog, anEvent, aReaction, NOW, openTestDb } from '@/testing/records';

import { deleteDog, saveDog } from './dogs';
import { openDraftWriter } from './draft-writer';
import { keepDraft, listDrafts } from './drafts';
import { deleteEvent, saveEvent } from './events';
import { addReaction, deleteReaction } from './reactions';

const SLOT = { kind: 'event', id: 'new dog', dogId: 'dog', isNew: true };
const forms = async (db) => (await listDrafts(db)).map(({ form }) => form);

test('fast typing ends with the last text on disk, in fewer writes than letters', async () => {
  const { db, raw } = await openTestDb();
  const changes = () => raw.prepare('SELECT total_changes()').pluck().get();
  const before = changes();
  const writer = openDraftWriter(db, () => undefined);

  for (let length = 1; length <= 50; length++) writer.keep(SLOT, { label: 'a'.repeat(length) });
  await writer.settled();

  expect(await forms(db)).toEqual([{ label: 'a'.repeat(50) }]);
  expect(changes() - before).toBeLessThan(3);
});

test('a late keystroke does not bring a dropped draft back', async () => {
  const { db } = await openTestDb();
  const writer = openDraftWriter(db, () => undefined);
  writer.keep(SLOT, { label: 'Harness' });
  await writer.settled();

  writer.drop();
  writer.keep(SLOT, { label: 'Harness!' });
  await writer.settled();

  expect(await forms(db)).toEqual([]);
});

test('a new record’s draft goes in the same transaction as its save', async () => {
  const { db } = await openTestDb();
  const [dog, event] = [aDog({ id: 'pip' }), anEvent()];
  await keepDraft(db, { kind: 'dog', id: 'new null', dogId: null, isNew: true }, dog);
  await keepDraft(db, SLOT, event);

  await saveDog(db, dog);
  expect(await forms(db)).toEqual([event]);
  await saveEvent(db, event, NOW);
  expect(await forms(db)).toEqual([]);
});

test('input just before a save is not written after it', async () => {
  const { db } = await openTestDb();
  const writer = openDraftWriter(db, () => undefined);
  writer.keep(SLOT, anEvent({ label: 'New' }));
  await Promise.resolve();
  writer.keep(SLOT, anEvent());

  await saveEvent(db, anEvent(), NOW);
  await writer.settled();

  expect(await forms(db)).toEqual([]);
});

test('a draft goes with the record that it edits, and with its dog', async () => {
  const { db } = await openTestDb();
  const [reaction, event] = [aReaction(), anEvent()];
  await addReaction(db, reaction);
  await saveEvent(db, event, NOW);
  const edits = { reaction: reaction.id, event: event.id, dog: 'dog' };
  for (const [kind, id] of Object.entries(edits)) {
    await keepDraft(db, { kind, id, dogId: 'dog', isNew: false }, { note: kind });
  }

  await deleteReaction(db, reaction.id);
  await deleteEvent(db, event.id);
  expect(await forms(db)).toEqual([{ note: 'dog' }]);
  await deleteDog(db, 'dog');
  expect(await forms(db)).toEqual([]);
});
