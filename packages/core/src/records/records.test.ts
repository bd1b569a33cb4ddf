import { expect, test } from 'vitest';

import {
  asCalmTap,
  codeSchema,
  couldBeCalm,
  dogFormSchema,
  emailSchema,
  finished,
  isUnfinished,
  notAfter,
  presetReaction,
  reactionSchema,
  walkSchema,
} from '.';

const NOW = '2026-06-15T12:00:00+02:00';
const preset = presetReaction({ id: 'r', dogId: 'd', occurredAt: NOW, triggerCategory: 'dog' });
const faults = (schema, value) =>
  schema.safeParse(value).error?.issues.map(({ path }) => path.join('.')) ?? [];

test('an address and a code are read as people type and paste them', () => {
  expect(emailSchema.parse(' Owner@Example.com ')).toBe('owner@example.com');
  expect(['123 456', '123-456\n'].map((code) => codeSchema.parse(code))).toEqual([
    '123456',
    '123456',
  ]);
  expect(codeSchema.safeParse('12345').success).toBe(false);
});

test('a reaction opens unfinished on 7, and confirming finishes it', () => {
  expect(preset).toMatchObject({ score: 7, distanceBand: 'unknown', recoveryMinutes: null });
  expect(isUnfinished(preset)).toBe(true);
  expect(finished(preset)).toEqual({ scoreSource: 'chosen', detailPending: false });
});

test('a calm tap scores 1 with no recovery, and an edit leaves it a calm tap', () => {
  const calm = asCalmTap(preset);
  expect(calm).toMatchObject({ score: 1, recoveryMinutes: null });
  expect(finished(calm).scoreSource).toBe('calmTap');
});

test.each([
  [{ score: 3, scoreSource: 'chosen' }, true],
  [{ score: 4, scoreSource: 'chosen' }, false],
  [{ behaviours: ['lunge'] }, false],
  [{ recoveryMinutes: 0 }, false],
])('"Stayed calm" never overrides %j', (entered, offered) => {
  const log = { ...preset, ...entered };
  expect(couldBeCalm(log)).toBe(offered);
  expect(asCalmTap(log)).toEqual(log);
});

test.each([{ behaviours: ['bark'] }, { recoveryMinutes: 90 }])(
  'a calm moment that is given %j becomes a reaction',
  (added) => expect(finished({ ...asCalmTap(preset), ...added }).scoreSource).toBe('chosen'),
);

test('a detail is tidied, a note is kept as typed, and blank text is none', () => {
  const parse = (fields) => reactionSchema.parse({ ...preset, ...fields });
  expect(parse({ triggerDetail: ' off \n LEAD ', note: ' a\r\nb ' })).toMatchObject({
    triggerDetail: 'off LEAD',
    note: ' a\r\nb ',
  });
  expect(parse({ triggerDetail: ' ', note: '\n' })).toMatchObject({
    triggerDetail: null,
    note: null,
  });
});

test.each([
  { score: 0 },
  { score: 5.5 },
  { recoveryMinutes: 241 },
  { recoveryMinutes: NaN },
  { occurredAt: '2026-06-15T12:00:00' },
  { occurredAt: '2026-06-15T12:00:01+02:00' },
  { occurredAt: '0026-06-15T12:00:00+02:00' },
  { triggerDetail: 'x'.repeat(81) },
])('a reaction form refuses %o', (fields) => {
  const schema = notAfter(reactionSchema, ['occurredAt'], Date.parse(NOW));
  expect([...new Set(faults(schema, { ...preset, ...fields }))]).toEqual(Object.keys(fields));
});

test('a walk’s end is compared with its start by instant', () => {
  const walk = {
    id: 'w',
    dogId: 'd',
    startedAt: NOW,
    state: 'completed',
    isWin: false,
    updatedAt: NOW,
  };
  expect(faults(walkSchema, { ...walk, endedAt: '2026-06-15T10:00:00Z' })).toEqual([]);
  expect(faults(walkSchema, { ...walk, endedAt: '2026-06-15T12:30:00+03:00' })).toEqual([
    'endedAt',
  ]);
});

test('a dog needs a name, and cannot be born tomorrow', () => {
  const dog = {
    id: 'd',
    name: 'Biscuit',
    sex: 'unknown',
    knownTriggers: [],
    createdAt: NOW,
    updatedAt: NOW,
  };
  const schema = dogFormSchema('2026-06-15');
  expect(faults(schema, { ...dog, birthDate: '2026-06-15' })).toEqual([]);
  expect(faults(schema, { ...dog, birthDate: '2026-06-16' })).toEqual(['birthDate']);
  expect(faults(schema, { ...dog, name: '  ' })).toEqual(['name']);
});
