import { expect, test } from 'vitest';

import { blankWalk, enteredWalkSchema, timeOfNextLog, walkMinutes } from './walk';

const at = (time, day = 15) => `2026-06-${day}T${time.padEnd(8, ':00')}+02:00`;
const NOW = Date.parse(at('20:00'));
const saved = blankWalk({ id: 'w', dogId: 'd', startedAt: at('08:00:40'), endedAt: at('08:30') });

const enter = (changes, before = saved, now = NOW) =>
  enteredWalkSchema(before, now).safeParse({ ...(before ?? saved), ...changes });
const faultsOf = ({ error }) => error?.issues.map(({ path, params }) => [path[0], params?.rule]);

test('a walk lasts as long as its times say, whatever their seconds', () => {
  expect(walkMinutes({ startedAt: at('12:00:50'), endedAt: at('14:15') })).toBe(135);
  expect(walkMinutes({ startedAt: at('12:00'), endedAt: at('12:00:50') })).toBe(0);
});

test.each([
  [undefined, '08:15'],
  [at('08:15'), '08:23'],
  [at('09:00'), '08:30'],
  [at('07:00'), '08:15'],
])('a log that is added after one at %s lies inside the walk, at %s', (last, time) => {
  expect(timeOfNextLog(saved, last)).toBe(at(time));
});

test('a walk may end in the minute in which it started', () => {
  expect(enter({ endedAt: at('08:00') }).data.endedAt).toBe(saved.startedAt);
});

test.each([
  [{ endedAt: at('07:59') }, [['endedAt', 'endBeforeStart']]],
  [{ endedAt: at('20:01') }, [['endedAt', 'future']]],
  [{ startedAt: at('08:29', 14) }, [['endedAt', 'walkTooLong']]],
  [{ startedAt: at('08:30', 14) }, undefined],
  [{ note: 'x'.repeat(2001) }, [['note', undefined]]],
])('entering times and text: %#', (changes, faults) => {
  expect(faultsOf(enter(changes))).toEqual(faults);
});

test('times that the owner left alone do not stop a save, though a new walk’s do', () => {
  const weeksLong = { ...saved, startedAt: at('08:00', '01') };
  const clockSetBack = Date.parse(at('07:30'));
  expect(enter({ note: 'Rain' }, weeksLong).success).toBe(true);
  expect(enter({ note: 'Rain' }, saved, clockSetBack).success).toBe(true);
  expect(enter({}, null, clockSetBack).success).toBe(false);
});
