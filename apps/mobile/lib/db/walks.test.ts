import { blankWalk, instantOf, walkMinutes } from '@rdt/core';

import { aDog, aReaction, NOW, openTestDb } from '@/testing/records';

import { deleteDog } from './dogs';
import { addReaction, readReaction, updateReaction } from './reactions';
import { readRoute, recordFixes } from './routes';
import { updateSettings } from './users';
import { readOverlap, saveWalks, undoTrimming } from './walk-edits';
import { takeInReactions } from './walk-links';
import {
  activeWalks,
  deleteWalk,
  endWalk,
  followClockBack,
  readWalk,
  startWalk,
  tendWalks,
  walksAlongside,
} from './walks';

const at = (time) => `2026-06-15T${time.padEnd(8, ':00')}+02:00`;
const pastWalk = (id, start, end) =>
  blankWalk({ id, dogId: 'dog', startedAt: at(start), endedAt: at(end) });
const fixAt = (time, lat = 51.5) => ({ at: Date.parse(at(time)), lat, lng: -0.12, accuracy: 5 });

async function walking() {
  const opened = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
  const walk = await startWalk(opened.db, { id: 'walk', dogId: 'dog', now: at('12:00') });
  const logAt = async (time, dogId = 'dog') => {
    const reaction = aReaction({ occurredAt: at(time), dogId });
    await addReaction(opened.db, reaction);
    return reaction.id;
  };
  const walkOf = async (id) => (await readReaction(opened.db, id)).walkId;
  const edit = async (changes, id = 'walk') =>
    saveWalks(opened.db, [{ ...(await readWalk(opened.db, id)), ...changes }], NOW);
  const route = async () => (await readRoute(opened.db, 'walk')).map(({ lat }) => lat);
  return { ...opened, walk, logAt, walkOf, edit, route };
}

test('each dog has one active walk at most', async () => {
  const { db } = await walking();
  expect((await startWalk(db, { id: 'again', dogId: 'dog', now: NOW })).id).toBe('walk');
  await startWalk(db, { id: 'theirs', dogId: 'other', now: NOW });
  expect((await activeWalks(db)).map(({ id }) => id).sort()).toEqual(['theirs', 'walk']);
});

describe('a reaction belongs to the walk of its dog in which its time falls', () => {
  test('when it is logged', async () => {
    const { db, walk, logAt, walkOf } = await walking();
    expect(await walkOf(await logAt('12:10'))).toBe('walk');
    expect(await walkOf(await logAt('11:59'))).toBeNull();
    expect(await walkOf(await logAt('12:10', 'other'))).toBeNull();

    await endWalk(db, walk, at('12:30'));
    expect(await walkOf(await logAt('12:30'))).toBe('walk');
    expect(await walkOf(await logAt('12:31'))).toBeNull();
  });

  test('after its time or dog is edited', async () => {
    const { db, logAt, walkOf } = await walking();
    const id = await logAt('11:00');
    await updateReaction(db, id, { occurredAt: at('12:05') }, NOW);
    expect(await walkOf(id)).toBe('walk');
    await updateReaction(db, id, { dogId: 'other' }, NOW);
    expect(await walkOf(id)).toBeNull();
  });

  test('after the walk’s times are edited', async () => {
    const { db, walk, logAt, walkOf, edit } = await walking();
    const [before, late] = [await logAt('11:50'), await logAt('12:25')];
    await endWalk(db, walk, at('12:30'));

    await edit({ startedAt: at('11:45'), endedAt: at('12:20') });

    expect([await walkOf(before), await walkOf(late)]).toEqual(['walk', null]);
  });

  test('through all of its first and last minute', async () => {
    const { db, walk, logAt, walkOf, edit } = await walking();
    const ids = [await logAt('12:30:30'), await logAt('12:31')];
    await endWalk(db, walk, at('12:40'));
    await edit({ endedAt: at('12:30') });
    ids.push(await logAt('12:30:59'), await logAt('14:00:10'));
    await startWalk(db, { id: 'next', dogId: 'dog', now: at('14:00:40') });

    expect(await Promise.all(ids.map(walkOf))).toEqual(['walk', null, 'walk', 'next']);
  });

  test('by the seconds, where two walks share a minute', async () => {
    const { db, walk, logAt, walkOf } = await walking();
    await endWalk(db, walk, at('12:30:20'));
    await startWalk(db, { id: 'next', dogId: 'dog', now: at('12:30:21') });
    expect(await walkOf(await logAt('12:30:10'))).toBe('walk');
    expect(await walkOf(await logAt('12:30:40'))).toBe('next');
  });

  test('when a past walk is added', async () => {
    const { db, logAt, walkOf } = await walking();
    const ids = [await logAt('08:10'), await logAt('08:41'), await logAt('08:10', 'other')];
    await saveWalks(db, [pastWalk('past', '08:00', '08:40')], NOW);
    expect(await Promise.all(ids.map(walkOf))).toEqual(['past', null, null]);
  });

  test('when its walk is restored', async () => {
    const { db, raw, walk, logAt, walkOf } = await walking();
    const ids = [await logAt('12:30:30'), await logAt('12:31')];
    await endWalk(db, walk, at('12:30'));
    raw.exec('UPDATE reactions SET walkId = NULL');
    await db.write((tx) => takeInReactions(tx, ['walk', 'unknown']));
    expect(await Promise.all(ids.map(walkOf))).toEqual(['walk', null]);
  });
});

test('dogs that set off and came back together have walks alongside each other', async () => {
  const { db, walk } = await walking();
  const theirs = await startWalk(db, { id: 'theirs', dogId: 'other', now: walk.startedAt });
  expect(await walksAlongside(db, walk)).toEqual([theirs]);
  await endWalk(db, theirs, at('12:10'));
  expect(await walksAlongside(db, walk)).toEqual([]);
});

describe('overlaps', () => {
  async function twoWalks() {
    const opened = await walking();
    await endWalk(opened.db, opened.walk, at('12:20'));
    await saveWalks(opened.db, [pastWalk('later', '13:50:30', '14:20')], NOW);
    return opened;
  }

  test('are refused, and the other walk is found by name', async () => {
    const { db, edit, logAt, walkOf } = await twoWalks();
    const id = await logAt('14:00');
    await expect(edit({ endedAt: at('14:15') })).rejects.toThrow('walksOverlap');
    expect((await readOverlap(db, [pastWalk('walk', '12:00', '14:15')])).id).toBe('later');
    expect([(await readWalk(db, 'walk')).endedAt, await walkOf(id)]).toEqual([
      at('12:20'),
      'later',
    ]);
  });

  test.each([
    ['12:20', '13:50', undefined],
    ['12:19', '13:00', 'walk'],
    ['13:00', '13:51', 'later'],
    ['14:00', '14:00', 'later'],
    ['11:00', '15:00', 'walk'],
    ['14:50', '15:10', 'running'],
  ])('a walk from %s to %s runs into %s', async (start, end, other) => {
    const { db } = await twoWalks();
    await startWalk(db, { id: 'running', dogId: 'dog', now: at('15:00') });
    await startWalk(db, { id: 'theirs', dogId: 'other', now: at('12:30') });
    expect((await readOverlap(db, [pastWalk('new', start, end)]))?.id).toBe(other);
  });

  test('that exist already can be edited, and deleting one hands its reactions over', async () => {
    const { db, raw, edit, logAt, walkOf } = await twoWalks();
    const stretch = raw.prepare("UPDATE walks SET endedAt = ?, until = ? WHERE id = 'walk'");
    stretch.run(at('14:15'), instantOf(at('14:15')));
    const id = await logAt('14:00');

    await edit({ note: 'Still opens', endedAt: at('14:10') });
    expect(await walkOf(id)).toBe('walk');
    await deleteWalk(db, 'walk', 'keep', NOW);
    expect(await walkOf(id)).toBe('later');
  });
});

test('shortening a walk trims its route, and Undo puts back all but the note', async () => {
  const { db, walk, logAt, walkOf, edit, route } = await walking();
  const fixes = [fixAt('12:01', 1), fixAt('12:20:50', 1.01), fixAt('13:30', 1.2)];
  await recordFixes(db, fixes, at('13:30'));
  const id = await logAt('13:00');
  await endWalk(db, walk, at('13:40'));

  const trimmings = await edit({ endedAt: at('12:20'), note: 'Forgot to end it' });
  expect([await route(), await walkOf(id)]).toEqual([[1, 1.01], null]);

  await undoTrimming(db, trimmings, NOW);
  expect([await route(), await walkOf(id)]).toEqual([[1, 1.01, 1.2], 'walk']);
  expect(await readWalk(db, 'walk')).toMatchObject({
    endedAt: at('13:40'),
    note: 'Forgot to end it',
  });
  expect(await edit({ startedAt: at('12:01') })).toEqual([]);
});

describe('a clock that is set back an hour during a walk', () => {
  test('costs it none of its length, reactions or fixes', async () => {
    const { db, walk, logAt, walkOf, route } = await walking();
    await recordFixes(db, [fixAt('12:00', 1), fixAt('12:10', 1.001)], at('12:10'));
    const ids = [await logAt('12:05'), await logAt('11:10')];

    await recordFixes(db, [], at('11:10'));
    await recordFixes(db, [fixAt('11:20', 1.002)], at('11:20'));
    ids.push(await logAt('11:25'));
    await endWalk(db, walk, at('11:30'));

    expect(walkMinutes(await readWalk(db, 'walk'))).toBe(30);
    expect(await route()).toEqual([1, 1.001, 1.002]);
    expect(await Promise.all(ids.map(walkOf))).toEqual(['walk', 'walk', 'walk']);
    expect((await readReaction(db, ids[0])).occurredAt).toBe(at('12:05'));
  });

  test('is followed once, from the time last seen, when there is no route', async () => {
    const { db, walk } = await walking();
    await followClockBack(db, [walk], instantOf(at('12:20')), at('11:20'));
    await followClockBack(db, [walk], instantOf(at('12:20')), at('11:20'));
    expect((await readWalk(db, 'walk')).startedAt).toBe(at('11:00'));
  });

  test('leaves every change later than the one before', async () => {
    const { db, walk, logAt } = await walking();
    const id = await logAt('12:05');
    await endWalk(db, walk, at('11:00'));
    const ended = await readWalk(db, 'walk');
    await deleteWalk(db, 'walk', 'keep', at('11:01'));
    for (const { updatedAt } of [ended, await readReaction(db, id)]) {
      expect(instantOf(updatedAt)).toBeGreaterThan(instantOf(NOW));
    }
  });
});

test.each([
  ['keep', expect.objectContaining({ walkId: null })],
  ['delete', null],
])('deleting a walk can %s its reactions', async (choice, left) => {
  const { db, logAt } = await walking();
  const [onWalk, earlier] = [await logAt('12:10'), await logAt('09:00')];
  await recordFixes(db, [fixAt('12:01')], NOW);

  await deleteWalk(db, 'walk', choice, NOW);

  expect(await readReaction(db, onWalk)).toEqual(left);
  expect(await readReaction(db, earlier)).not.toBeNull();
  expect(await readRoute(db, 'walk')).toEqual([]);
});

test('deleting a dog takes their records and nobody else’s', async () => {
  const { db, raw, logAt } = await walking();
  await logAt('12:10');
  const theirs = await logAt('12:10', 'other');
  await recordFixes(db, [fixAt('12:01')], NOW);

  await deleteDog(db, 'dog');

  expect(raw.prepare('SELECT id FROM reactions').pluck().all()).toEqual([theirs]);
  expect(raw.prepare('SELECT 1 FROM walks UNION SELECT 1 FROM routePoints').all()).toEqual([]);
});

describe('a forgotten walk', () => {
  test('runs for 6 hours, and with no route then ends at the 6 hours', async () => {
    const { db } = await walking();
    await tendWalks(db, at('18:00'));
    expect(await activeWalks(db)).toHaveLength(1);

    await tendWalks(db, at('21:00'));

    expect(await readWalk(db, 'walk')).toMatchObject({ state: 'completed', endedAt: at('18:00') });
  });

  test('ends at its last route point', async () => {
    const { db } = await walking();
    await recordFixes(db, [fixAt('12:01'), fixAt('12:40'), fixAt('18:01')], at('18:02'));
    await tendWalks(db, at('21:00'));
    expect((await readWalk(db, 'walk')).endedAt).toBe(at('12:40'));
  });

  test('keeps what was logged after the signal was lost, until the owner sets its end', async () => {
    const { db, logAt, walkOf, edit } = await walking();
    await recordFixes(db, [fixAt('12:02')], at('12:02'));
    const ids = [await logAt('12:12'), await logAt('12:22')];

    await tendWalks(db, at('19:30'));
    await edit({ startedAt: at('11:55'), note: 'No signal' });
    expect(await Promise.all(ids.map(walkOf))).toEqual(['walk', 'walk']);

    await edit({ endedAt: at('12:15') });
    expect(await Promise.all(ids.map(walkOf))).toEqual(['walk', null]);
  });
});

describe('route points', () => {
  test('come out in order from late, unsorted and overlapping batches', async () => {
    const { db } = await walking();
    await recordFixes(db, [fixAt('12:04', 1.004), fixAt('12:03', 1.003)], at('12:05'));
    await recordFixes(
      db,
      [fixAt('12:03', 1.003), fixAt('12:01', 1.001), fixAt('11:59', 1)],
      at('12:05'),
    );
    expect((await readRoute(db, 'walk')).map(({ lat }) => lat)).toEqual([1.001, 1.003, 1.004]);
  });

  test('go to each dog’s active walk from its own start', async () => {
    const { db } = await walking();
    await startWalk(db, { id: 'theirs', dogId: 'other', now: at('12:02') });
    await recordFixes(db, [fixAt('12:01'), fixAt('12:03')], at('12:05'));
    expect([(await readRoute(db, 'walk')).length, (await readRoute(db, 'theirs')).length]).toEqual([
      2, 1,
    ]);
  });

  test.each(['recordRoutes', 'locationEnabled'])('are not stored with %s off', async (setting) => {
    const { db } = await walking();
    await updateSettings(db, { [setting]: false });
    expect(await recordFixes(db, [fixAt('12:01')], NOW)).toMatchObject({
      grew: false,
      wanted: false,
    });
  });
});
