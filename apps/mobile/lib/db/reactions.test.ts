import fc from 'fast-check';

import { aDog, aReaction, keepSheetDraft, NOW, openTestDb } from '@/testing/records';

import { discardDraft, listDrafts } from './drafts';
import {
  addReaction,
  attachPosition,
  deleteReaction,
  isPractising,
  readReaction,
  takeBackReaction,
  updateReaction,
} from './reactions';
import { updateSettings } from './users';
import { usualWords } from './usual-details';
import { endWalk, startWalk } from './walks';

const LATER = '2026-06-15T13:00:00+02:00';
const HERE = { lat: 51.5, lng: -0.12 };

test('any note comes back as it was typed', async () => {
  const { db } = await openTestDb();
  const typed = fc
    .string({ unit: 'grapheme', maxLength: 40 })
    .map((text) => ` ${text}'); DROP TABLE dogs;--\r\n`);
  await fc.assert(
    fc.asyncProperty(typed, async (note) => {
      const reaction = aReaction({ note });
      await addReaction(db, reaction);
      expect((await readReaction(db, reaction.id)).note).toBe(note.replace(/\0/g, ''));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('saving twice stores one reaction', async () => {
  const { db, raw } = await openTestDb();
  const reaction = aReaction();
  await Promise.all([addReaction(db, reaction), addReaction(db, reaction)]);
  expect(raw.prepare('SELECT count(*) FROM reactions').pluck().get()).toBe(1);
});

test('an edit changes only its own fields, so a position that came meanwhile stays', async () => {
  const { db } = await openTestDb();
  const reaction = aReaction();
  await addReaction(db, reaction);
  await attachPosition(db, reaction, HERE, NOW);

  await updateReaction(db, reaction.id, { score: 2 }, LATER);

  expect(await readReaction(db, reaction.id)).toEqual({
    ...reaction,
    ...HERE,
    score: 2,
    updatedAt: LATER,
  });
});

test('a late fix is not attached to a reaction that was moved in time', async () => {
  const { db } = await openTestDb();
  const reaction = aReaction({ occurredAt: LATER });
  await addReaction(db, reaction);
  await updateReaction(db, reaction.id, { occurredAt: NOW }, LATER);

  await attachPosition(db, reaction, HERE, LATER);

  expect((await readReaction(db, reaction.id)).lat).toBeNull();
});

test('a deleted reaction can be put back whole, and cannot be edited meanwhile', async () => {
  const { db } = await openTestDb();
  const reaction = aReaction({
    ...HERE,
    behaviours: ['bark'],
    note: 'Bin day',
    detailPending: true,
  });
  await addReaction(db, reaction);

  const removed = await deleteReaction(db, reaction.id);
  await expect(updateReaction(db, reaction.id, { score: 1 }, NOW)).rejects.toMatchObject({
    code: 'recordGone',
  });
  await addReaction(db, removed.reaction, removed.timerOff);

  expect(await readReaction(db, reaction.id)).toEqual(reaction);
});

test('a fix that comes after Location was switched off is not stored', async () => {
  const { db } = await openTestDb();
  const reaction = aReaction();
  await addReaction(db, reaction);
  await updateSettings(db, { locationEnabled: false });

  await attachPosition(db, reaction, HERE, LATER);

  expect(await readReaction(db, reaction.id)).toEqual(reaction);
});

test('a late fix leaves updatedAt later than it was, although the clock was set back', async () => {
  const { db } = await openTestDb();
  const reaction = aReaction({ updatedAt: LATER });
  await addReaction(db, reaction);

  await attachPosition(db, reaction, HERE, NOW);

  const { updatedAt } = await readReaction(db, reaction.id);
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(LATER));
});

test('each detail of a log counts, in any case or spacing, under its latest spelling', async () => {
  const { db } = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
  await addReaction(db, aReaction({ triggerDetail: ' off  LEAD' }));
  await addReaction(db, aReaction({ triggerDetail: 'Staring, Off lead', occurredAt: LATER }));
  await addReaction(db, aReaction({ triggerDetail: 'Bike', triggerCategory: 'vehicle' }));
  await addReaction(db, aReaction({ triggerDetail: 'Large', dogId: 'other' }));

  expect((await usualWords(db, 'dog')).details).toMatchObject({
    dog: ['Off lead', 'Staring'],
    vehicle: ['Bike'],
    noise: [],
  });
});

test('the owner’s own behaviours are offered again, and the built-in ones are not repeated', async () => {
  const { db } = await openTestDb();
  await addReaction(db, aReaction({ behaviours: ['bark', 'Spin', 'bite'] }));
  await addReaction(db, aReaction({ behaviours: ['Yawn', 'Spin'], occurredAt: LATER }));

  expect((await usualWords(db, 'dog')).behaviours).toEqual(['Spin', 'Yawn']);
});

test('Practice lasts from a log to the end of that dog’s walk', async () => {
  const { db } = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
  const at = (time) => `2026-06-15T${time}+02:00`;
  const practising = (time, dogId = 'dog') => isPractising(db, dogId, Date.parse(at(time)));
  for (const dogId of ['dog', 'other']) await startWalk(db, { id: dogId, dogId, now: NOW });
  await addReaction(db, aReaction({ occurredAt: at('12:10:00'), isPractice: true }));

  expect(await practising('12:09:00')).toBe(false);
  expect(await practising('12:20:00')).toBe(true);
  expect(await practising('12:20:00', 'other')).toBe(false);

  await endWalk(db, { id: 'dog' }, at('12:30:10'));
  expect(await practising('12:30:20')).toBe(false);
});

describe('a draft', () => {
  test('keeps text that is too long to save, until it is discarded', async () => {
    const { db } = await openTestDb();
    const draft = { ...aReaction(), note: 'x'.repeat(3000), recoveryMinutes: 999 };
    await keepSheetDraft(db, draft);
    expect((await listDrafts(db)).map(({ form }) => form)).toEqual([draft]);

    await discardDraft(db, { kind: 'reaction', id: draft.id });
    expect(await listDrafts(db)).toEqual([]);
  });

  test('goes with the save', async () => {
    const { db } = await openTestDb();
    const reaction = aReaction({ note: 'Bin day' });
    await keepSheetDraft(db, reaction);
    await addReaction(db, reaction);
    expect(await listDrafts(db)).toEqual([]);
  });

  test('comes back when the save is undone', async () => {
    const { db } = await openTestDb();
    const reaction = aReaction({ note: 'Bin day' });
    await addReaction(db, reaction);

    await takeBackReaction(db, reaction);

    expect(await readReaction(db, reaction.id)).toBeNull();
    expect((await listDrafts(db)).map(({ form }) => form)).toEqual([reaction]);
  });
});
