import {
  CATEGORIES,
  DISTANCES,
  EVENT_KINDS,
  MINUTE,
  RECORD_KINDS,
  SCORE_SOURCES,
  SEXES,
  stampAt,
} from '@rdt/core';
import { simulateRecords } from '@rdt/simulator';
import fc from 'fast-check';

import {
  aWalk,
  contentsOf,
  exportBytes,
  jsonFile,
  openTestLocker,
  restore,
  sourceOf,
  unzip,
} from '@/testing/archives';
import { aDog, anEvent, aReaction, NOW } from '@/testing/records';

import { saveDog } from '../db/dogs';
import { saveEvent } from '../db/events';
import { addReaction } from '../db/reactions';
import { walkRow } from '../db/rows';
import { routePoints, walks } from '../db/tables';

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 15 }),
  fc.constantFrom('=1+1', '-tired', 'a,"b"\r\nc 🐕', "'); DROP TABLE dogs; --", 'null'),
);
const word = text.map((value) => `w${value}`);
const instant = fc.nat(600).map((back) => Date.parse(NOW) - (back + 60) * MINUTE - back);
const offset = fc.constantFrom(-720, -210, 0, 60, 345, 840);
const stamp = fc.tuple(instant, offset).map(([at, minutes]) => stampAt(at, minutes));
const degrees = (max) => fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
const score = fc.integer({ min: 1, max: 10 });

const arbitraryDog = fc.record({
  profile: fc.record({
    name: word,
    breed: maybe(text),
    birthDate: maybe(fc.constant('2020-02-29')),
    sex: fc.constantFrom(...SEXES),
    knownTriggers: fc.array(word, { maxLength: 3 }),
    thresholdNotes: maybe(text),
    createdAt: stamp,
    updatedAt: stamp,
  }),
  photo: maybe(fc.uint8Array({ minLength: 1 })),
  outings: fc.array(
    fc.record({
      start: instant,
      utcOffset: offset,
      places: fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { maxLength: 3 }),
      fields: fc.record({
        overallScore: maybe(score),
        weatherFeel: maybe(text),
        isWin: fc.boolean(),
        note: maybe(text),
        updatedAt: stamp,
      }),
    }),
    { maxLength: 40, size: 'max' },
  ),
  reactions: fc.array(
    fc.record({
      occurredAt: stamp,
      triggerCategory: fc.constantFrom(...CATEGORIES),
      triggerDetail: maybe(text),
      distanceBand: fc.constantFrom(...DISTANCES),
      score,
      scoreSource: fc.constantFrom(...SCORE_SOURCES),
      behaviours: fc.array(word, { maxLength: 3 }),
      recoveryMinutes: maybe(fc.nat(240)),
      lat: maybe(degrees(90)),
      lng: maybe(degrees(180)),
      note: maybe(text),
      detailPending: fc.boolean(),
      isPractice: fc.boolean(),
      updatedAt: stamp,
    }),
  ),
  events: fc.array(
    fc.record({ kind: fc.constantFrom(...EVENT_KINDS), label: word, note: maybe(text) }),
    { maxLength: 3 },
  ),
});

async function addDog({ db, photos }, dogId, { profile, photo, outings, reactions, events }) {
  await saveDog(db, aDog({ ...profile, id: dogId, photoUri: photo && (await photos.add(photo)) }));
  for (const [index, { start, utcOffset, places, fields }] of outings.entries()) {
    const [startedAt, endedAt] = [start, start + 30 * MINUTE].map((at) => stampAt(at, utcOffset));
    const walk = aWalk({ ...fields, id: `${dogId}-${index}`, dogId, startedAt, endedAt });
    await db.write(async (tx) => {
      await tx.insert(walks).values(walkRow(walk));
      for (const [step, place] of places.entries()) {
        await tx
          .insert(routePoints)
          .values({ walkId: walk.id, at: start + step * 10_001, utcOffset, ...place });
      }
    });
  }
  for (const fields of reactions) await addReaction(db, aReaction({ ...fields, dogId }), true);
  for (const [index, fields] of events.entries()) {
    await saveEvent(db, anEvent({ ...fields, id: `${dogId}-${index}`, dogId }), NOW);
  }
}

test('export, then restore on a clean phone, gives back every field and photo', () =>
  fc.assert(
    fc.asyncProperty(fc.array(arbitraryDog, { maxLength: 3 }), async (dogs) => {
      const [old, clean] = [await openTestLocker('old'), await openTestLocker('clean')];
      for (const [index, dog] of dogs.entries()) await addDog(old, `dog${index}`, dog);
      await restore(clean, sourceOf(await exportBytes(old)));
      expect(await contentsOf(clean)).toEqual(await contentsOf(old));
    }),
    { seed: 8, numRuns: 30 },
  ));

test.each([
  ['walked', 400],
  ['never walked', 0],
])(
  'the long history of a dog that is %s comes in files that each stand alone',
  async (_, count) => {
    const records = simulateRecords({ reactions: 8000, walks: count, days: 400, now: NOW });
    const locker = await openTestLocker('old');
    await restore(locker, jsonFile(records));

    const files = Object.entries(await unzip(await exportBytes(locker)))
      .filter(([name]) => name.endsWith('.json'))
      .map(([, json]) => JSON.parse(json));
    expect(files.length).toBeGreaterThan(1);
    const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
    for (const kind of ['walks', 'reactions']) {
      expect(byId(files.flatMap((file) => file[kind]))).toEqual(byId(records[kind]));
    }
    for (const file of files) {
      const walkIds = new Set([null, ...file.walks.map(({ id }) => id)]);
      expect(file.dogs).toEqual(records.dogs);
      expect(file.reactions.filter(({ walkId }) => !walkIds.has(walkId))).toEqual([]);
    }
  },
);

test('every table is in the export, or is left out on purpose', async () => {
  const { raw } = await openTestLocker();
  const tables = raw.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  const leftOut = ['users', 'drafts', 'errorLog'];
  expect(tables.sort()).toEqual([...RECORD_KINDS, 'routePoints', ...leftOut].sort());
});
