import { expect, test } from 'vitest';

import { MINUTE } from '../stamp';
import { timerPhase } from './timer';

test.each([
  [-5, { kind: 'running', minutes: 0 }],
  [60.4, { kind: 'running', minutes: 60 }],
  [61, { kind: 'late', minutes: 61 }],
  [240, { kind: 'late', minutes: 240 }],
  [241, { kind: 'lapsed' }],
])('after %d minutes', (minutes, phase) => {
  expect(timerPhase(0, minutes * MINUTE)).toEqual(phase);
});
