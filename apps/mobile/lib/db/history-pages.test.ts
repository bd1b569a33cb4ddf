import {
  CATEGORIES,
  dateOfDay,
  DAY,
  dayOfDate,
  HOUR,
  NO_FILTER,
  readStamp,
  stampAt,
  walkSchema,
} from '@rdt/core';
import fc from 'fast-check';

import { aDog, anEvent, aReaction, NOW, openTestDb } from '@/testing/records';
import { installRelease1, RELEASE_1 } from '@/testing/release-1';

import { closeLocker, openLocker } from '../auth/locker';
import { hasLogs, readHistoryPage } from './history-pages';
import { PAGE_SIZE } from './pages';
import { readPins } from './pins';
import { reactionRow, walkRow } from './rows';
import * as tables from './tables';

const { at: now, day: today } = readStamp(NOW);

const aWalk = ({ startedAt, ...fields }) =>
  walkSchema.parse({
    dogId: 'dog',
    startedAt,
    endedAt: startedAt,
    state: 'completed',
    isWin: false,
    updatedAt: NOW,
    ...fields,
  });

async function dbOf(reactions, walks = [], events = []) {
  const opened = await openTestDb({ dogs: [aDog(), aDog({ id: 'other' })] });
  await opened.db.write(async (tx) => {
    for (const walk of walks) await tx.insert(tables.walks).values(walkRow(walk));
    for (const event of events) await tx.insert(tables.events).values(event);
    for (let from = 0; from < reactions.length; from += 500) {
      await tx.insert(tables.reactions).values(reactions.slice(from, from + 500).map(reactionRow));
    }
  });
  return opened;
}

// Few instants, so that pages end inside ties, in the zones that lie farthest apart.
const stamps = fc
  .tuple(fc.integer({ min: -20, max: 5 }), fc.constantFrom(-720, 0, 330, 840))
  .map(([step, offset]) => stampAt(now + step * 7 * HOUR, offset));
const dogIds = fc.constantFrom('dog', 'dog', 'dog', 'other');
const scores = fc.integer({ min: 1, max: 10 });
const sometimes = (part) => fc.option(part, { freq: 2 });
const dates = sometimes(fc.integer({ min: today - 7, max: today + 2 }).map(dateOfDay));

// A walk and a reaction may share an id.
const numbered = (record, build, maxLength) =>
  fc
    .array(fc.record(record), { maxLength, size: 'max' })
    .map((all) => all.map((fields, index) => build({ ...fields, id: `${index}` })));

const reactionLists = numbered(
  {
    dogId: dogIds,
    occurredAt: stamps,
    triggerCategory: fc.constantFrom(...CATEGORIES.slice(0, 2)),
    score: scores,
    lat: fc.option(fc.constantFrom(0, 51.123456789)),
    lng: fc.option(fc.constantFrom(0, -0.000001)),
  },
  aReaction,
  300,
);
const walkLists = numbered({ dogId: dogIds, startedAt: stamps }, aWalk, 100);
const eventLists = numbered(
  { dogId: dogIds, date: fc.integer({ min: today - 9, max: today + 3 }).map(dateOfDay) },
  anEvent,
  50,
);
const filters = fc.oneof(
  fc.constant(NO_FILTER),
  fc.record({
    text: fc.constant(null),
    from: dates,
    to: dates,
    category: sometimes(fc.constantFrom(...CATEGORIES.slice(0, 3))),
    scores: sometimes(
      fc
        .tuple(scores, scores)
        .map(([a, b]) => ({ lowest: Math.min(a, b), highest: Math.max(a, b) })),
    ),
  }),
);

function modelOf(reactions, walks, events, { from, to, category, scores }) {
  const timed = [
    ...reactions.map((it) => ({ ...it, kind: 'reaction', ...readStamp(it.occurredAt) })),
    ...walks.map((it) => ({ ...it, kind: 'walk', ...readStamp(it.startedAt) })),
  ];
  const heading = (event) => {
    const day = dayOfDate(event.date);
    const instants = timed.filter((it) => it.dogId === 'dog' && it.day === day).map(({ at }) => at);
    const at = instants.length ? Math.max(...instants) : day * DAY + 10 * HOUR;
    return { ...event, kind: 'event', day, at };
  };
  return [...timed, ...events.map(heading)]
    .filter((entry) => {
      const date = dateOfDay(Math.min(entry.day, today));
      return (
        entry.dogId === 'dog' &&
        (!(from || to) || entry.at <= now + DAY) &&
        (!from || date >= from) &&
        (!to || date <= to) &&
        (!category || entry.triggerCategory === category) &&
        (!scores || (entry.score >= scores.lowest && entry.score <= scores.highest))
      );
    })
    .sort((a, b) => b.at - a.at || a.kind.localeCompare(b.kind) || (a.id < b.id ? 1 : -1));
}

const names = (entries) => entries.map(({ kind, id }) => `${kind} ${id}`);

test('the pages hold what matches, in order, and each can be read again between its ends', () =>
  fc.assert(
    fc.asyncProperty(
      reactionLists,
      walkLists,
      eventLists,
      filters,
      async (reactions, walks, events, filter) => {
        const { db } = await dbOf(reactions, walks, events);
        const search = { dogId: 'dog', filter, today, now };
        const listed = [];
        let after;
        do {
          const { entries, next } = await readHistoryPage(db, search, { after });
          listed.push(...entries);
          if (next) {
            expect(entries).toHaveLength(PAGE_SIZE);
            const again = await readHistoryPage(db, search, { after, through: next });
            expect(names(again.entries)).toEqual(names(entries));
          }
          after = next;
        } while (after);
        expect(names(listed)).toEqual(names(modelOf(reactions, walks, events, filter)));
        await db.close();
      },
    ),
    { seed: 7, numRuns: 50 },
  ));

test('the pins are the matching reactions that have a place, and the rest are counted', () =>
  fc.assert(
    fc.asyncProperty(reactionLists, filters, async (reactions, filter) => {
      const { db } = await dbOf(reactions);
      const matching = modelOf(reactions, [], [], filter).filter(({ at }) => at <= now + DAY);
      const expected = matching
        .filter(({ lat, lng }) => lat !== null && lng !== null)
        .map(({ id, at, triggerCategory: category, score, lat, lng }) => ({
          id,
          at,
          category,
          score,
          lat,
          lng,
        }));
      const { pins, unlocated } = await readPins(db, { dogId: 'dog', filter, today, now });
      const byId = (a, b) => a.id - b.id;
      expect(pins.sort(byId)).toEqual(expected.sort(byId));
      expect(unlocated).toBe(matching.length - expected.length);
      await db.close();
    }),
    { seed: 7, numRuns: 20 },
  ));

test('a dog has logs once it has a walk or a reaction of its own', async () => {
  const { db } = await dbOf([], [aWalk({ id: 'walk', dogId: 'other', startedAt: NOW })]);
  expect([await hasLogs(db, 'dog'), await hasLogs(db, 'other')]).toEqual([false, true]);
});

const searchFor = (parts) => ({ dogId: 'dog', filter: { ...NO_FILTER, ...parts }, today, now });

test('only what lies over a day ahead is marked as dated in the future', async () => {
  const [edge, beyond] = [0, 1].map((more) => stampAt(now + DAY + more, 120));
  const { db } = await dbOf(
    [aReaction({ id: 'edge', occurredAt: edge }), aReaction({ id: 'far', occurredAt: beyond })],
    [aWalk({ id: 'edge', startedAt: edge }), aWalk({ id: 'far', startedAt: beyond })],
    [anEvent({ id: 'edge', date: '2026-06-16' }), anEvent({ id: 'far', date: '2026-06-17' })],
  );
  const { entries } = await readHistoryPage(db, searchFor({}));
  expect(entries).toHaveLength(6);
  expect(names(entries.filter(({ isFuture }) => isFuture))).toEqual([
    'event far',
    'reaction far',
    'walk far',
  ]);
});

describe('a search', () => {
  const finds = async (note, text) => {
    const { db } = await dbOf([aReaction({ note })]);
    const { entries } = await readHistoryPage(db, searchFor({ text }));
    await db.close();
    return entries.length === 1;
  };

  test.each([
    ['Met the Postman', 'postman'],
    ['Met the Postman 🐕', 'POSTMAN  met'],
    ['Outside the CAFÉ', 'cafe'],
    ['Outside the cafe', 'Café'],
    ['Two cafe\u0301s', 'cafés'],
    ['Hauptstraße', 'STRASSE'],
    ['Hauptstrasse', 'straße'],
    ['Łódź, Ørsted', 'lodz orsted'],
    ['Người đưa thư', 'nguoi dua'],
    ['ПОЧТАЛЬОН с ёлкой', 'почтальон елкой'],
    ['ΣΚΎΛΟΣ', 'σκυλος'],
    ['İSTANBUL', 'istanbul'],
    ['郵便屋さんが来た', 'さんが'],
    ['Didn’t bark', "didn't"],
    ["Didn't bark", 'didn’t'],
    ['A 🐕 again', '🐕'],
  ])('finds %j by %j', async (note, text) => expect(await finds(note, text)).toBe(true));

  test.each([
    ['Met the Postman', 'postman dog'],
    ['Met the Postmän', 'postwoman'],
    ['さんか', 'さんが'],
  ])('does not find %j by %j', async (note, text) => expect(await finds(note, text)).toBe(false));

  test('takes every sign as itself', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...'a%_\\*?[]^-\'"!'),
      minLength: 1,
      maxLength: 4,
    });
    return fc.assert(
      fc.asyncProperty(texts, texts, fc.constantFrom('', ' ñ'), async (note, text, more) => {
        expect(await finds(note + more, text)).toBe(note.includes(text));
        expect(await finds(note + more, note)).toBe(true);
      }),
      { seed: 7, numRuns: 80 },
    );
  });

  test('finds what release 1 stored', async () => {
    installRelease1();
    const { db } = await openLocker(RELEASE_1.user.email);
    for (const [text, field] of [
      ['HUSKY', 'note'],
      ['postman', 'triggerDetail'],
    ]) {
      const { id, dogId } = RELEASE_1.reactions.find((it) => new RegExp(text, 'i').test(it[field]));
      const { entries } = await readHistoryPage(db, { ...searchFor({ text }), dogId });
      expect(names(entries)).toEqual([`reaction ${id}`]);
    }
    await closeLocker(RELEASE_1.user.email);
  });

  test('reads details and the words of walks and events, and narrows the pins too', async () => {
    const { db } = await dbOf(
      [
        aReaction({ id: 'both', triggerDetail: 'Off lead', note: 'In the rain', lat: 1, lng: 1 }),
        aReaction({ id: 'neither', lat: 1, lng: 1 }),
      ],
      [
        aWalk({ id: 'wet', startedAt: NOW, weatherFeel: 'Rain' }),
        aWalk({ id: 'dry', startedAt: NOW }),
      ],
      [anEvent({ id: 'coat', label: 'New raincoat' }), anEvent()],
    );
    const found = async (text) => names((await readHistoryPage(db, searchFor({ text }))).entries);
    expect(await found('rain')).toEqual(['reaction both', 'walk wet', 'event coat']);
    expect(await found('rain lead')).toEqual(['reaction both']);
    expect(await readPins(db, searchFor({ text: 'rain' }))).toMatchObject({
      pins: [{ id: 'both' }],
    });
  });
});

describe('among 10,000 reactions, a page looks at few of them', () => {
  let db;
  let looked = 0;

  beforeAll(async () => {
    const reactions = Array.from({ length: 10_000 }, (_, index) =>
      aReaction({
        occurredAt: stampAt(now - index * 4 * HOUR, 120),
        triggerCategory: index === 9_000 ? 'vehicle' : CATEGORIES[index % 3],
        score: index === 9_500 ? 10 : 1 + (index % 8),
      }),
    );
    const opened = await dbOf(reactions);
    db = opened.db;
    // The search calls `min` once for each index entry that it considers.
    opened.raw.function('min', (a, b) => (looked++, Math.min(a, b)));
  });

  const deep = { at: now - 1500 * DAY, kind: 'reaction', id: '' };
  test.each([
    ['no filter', {}, PAGE_SIZE],
    ['a common category', { category: 'noise' }, PAGE_SIZE],
    ['a rare category', { category: 'vehicle' }, 1],
    ['an absent category', { category: 'other' }, 0],
    ['a rare score', { scores: { lowest: 9, highest: 10 } }, 1],
    ['every score', { scores: { lowest: 1, highest: 10 } }, PAGE_SIZE],
    ['an old date', { to: dateOfDay(today - 1500) }, PAGE_SIZE],
    ['a category up to an old date', { category: 'dog', to: dateOfDay(today - 1500) }, PAGE_SIZE],
    ['a page far down a date range', { to: dateOfDay(today - 1) }, PAGE_SIZE, deep],
  ])('%s', async (...[, parts, found, after]) => {
    looked = 0;
    const search = searchFor(parts);
    expect((await readHistoryPage(db, search, { after })).entries).toHaveLength(found);
    expect(looked).toBeGreaterThanOrEqual(found);
    expect(looked).toBeLessThan(10 * PAGE_SIZE);
  });
});
