import { expect, test } from 'vitest';

import { MINUTE } from '../stamp';
import { isEnteredLate, isStillTiming, timerPhase } from './timer';

test.each([
  [-5, { kind: 'running', minutes: 0 }],
  [60.4, { kind: 'running', minutes: 60 }],
  [61, { kind: 'late', minutes: 61 }],
  [240, { kind: 'late', minutes: 240 }],
  [241, { kind: 'lapsed' }],
])('after %d minutes', (minutes, phase) => {
  expect(timerPhase(0, minutes * MINUTE)).toEqual(phase);
});

const at = (time) => Date.parse(`2026-06-15T${time}+02:00`);
const reaction = { occurredAt: '2026-06-15T18:45:00+02:00', score: 7, recoveryMinutes: null };

test('a reaction is entered late from the 16th minute, unless there is nothing to time', () => {
  expect(isEnteredLate(reaction, at('19:00:59'))).toBe(false);
  expect(isEnteredLate(reaction, at('19:01:00'))).toBe(true);
  expect(isEnteredLate({ ...reaction, score: 3 }, at('21:00:00'))).toBe(false);
  expect(isEnteredLate({ ...reaction, recoveryMinutes: 0 }, at('21:00:00'))).toBe(false);
});

test('a timer stops when the clock is set back to before its reaction', () => {
  expect(isStillTiming(reaction, at('18:50:00'))).toBe(true);
  expect(isStillTiming(reaction, at('17:50:00'))).toBe(false);
});
