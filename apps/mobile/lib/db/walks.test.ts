import { aDog, aReaction, NOW, openTestDb } from '@/testing/records';

import { deleteDog } from './dogs';
import { addReaction, readReaction, updateReaction } from './reactions';
import { completeOverdueWalks, readRoute, recordFixes } from './routes';
import { updateSettings } from './users';
import { activeWalks, deleteWalk, endWalk, readWalk, startWalk, updateWalk } from './walks';

const at = (time) => `2026-06-15T${time}:00+02:00`;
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
  return { ...opened, walk, logAt, walkOf };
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
    const { db, walk, logAt, walkOf } = await walking();
    const [before, late] = [await logAt('11:50'), await logAt('12:25')];
    await endWalk(db, walk, at('12:30'));

    await updateWalk(db, 'walk', { startedAt: at('11:45'), endedAt: at('12:20') }, NOW);

    expect([await walkOf(before), await walkOf(late)]).toEqual(['walk', null]);
  });
});

test('a walk cannot end before it starts, even if the clock was set back', async () => {
  const { db, walk } = await walking();
  await expect(updateWalk(db, 'walk', { endedAt: at('11:00') }, NOW)).rejects.toThrow(
    'ends before',
  );
  await endWalk(db, walk, at('11:00'));
  expect(await readWalk(db, 'walk')).toMatchObject({ state: 'completed', endedAt: at('12:00') });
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
    const { db, logAt, walkOf } = await walking();
    await completeOverdueWalks(db, at('18:00'));
    expect(await activeWalks(db)).toHaveLength(1);
    const evening = await logAt('19:00');

    await completeOverdueWalks(db, at('21:00'));

    expect(await readWalk(db, 'walk')).toMatchObject({ state: 'completed', endedAt: at('18:00') });
    expect(await walkOf(evening)).toBeNull();
  });

  test('ends at its last route point', async () => {
    const { db } = await walking();
    await recordFixes(db, [fixAt('12:01'), fixAt('12:40'), fixAt('18:01')], at('18:02'));
    await completeOverdueWalks(db, at('21:00'));
    expect((await readWalk(db, 'walk')).endedAt).toBe(at('12:40'));
  });
});

describe('route points', () => {
  test('come out in order from late, unsorted and overlapping batches', async () => {
    const { db } = await walking();
    await recordFixes(db, [fixAt('12:04', 4), fixAt('12:03', 3)], at('12:05'));
    await recordFixes(db, [fixAt('12:03', 3), fixAt('12:01', 1), fixAt('11:59', 9)], at('12:05'));
    expect((await readRoute(db, 'walk')).map(({ lat }) => lat)).toEqual([1, 3, 4]);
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
    expect(await recordFixes(db, [fixAt('12:01')], NOW)).toEqual({ stored: 0, wanted: false });
  });
});
