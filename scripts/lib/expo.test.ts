import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../../apps/api/src/testing/folders';
import { envToServe } from './expo.mjs';

/** Stands in for the CLI of someone who is signed in. Like the real one, it names nobody offline. */
function signedInCli() {
  const cli = join(temporaryFolder(), 'cli.js');
  writeFileSync(
    cli,
    "process.exit(process.argv[2] === 'whoami' && !process.env.EXPO_OFFLINE ? 0 : 1)",
  );
  return cli;
}

test('Metro goes online for someone who is signed in to Expo, without telemetry', () => {
  expect(envToServe({}, signedInCli())).toEqual({ EXPO_OFFLINE: '0', EXPO_NO_TELEMETRY: '1' });
});

test('it stays offline for someone who is not', { timeout: 30_000 }, () => {
  const home = temporaryFolder();
  expect(envToServe({ HOME: home, USERPROFILE: home })).toMatchObject({ EXPO_OFFLINE: '1' });
});

test('EXPO_OFFLINE has the last word', () => {
  expect(envToServe({ EXPO_OFFLINE: '1' }, signedInCli())).toMatchObject({ EXPO_OFFLINE: '1' });
});
