import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';

import { fromRoot } from './commands.mjs';
import { isMakingPackage } from './packing.mjs';

test.each([
  ['npm ci in the checkout', 'ci', fromRoot(), false],
  ['npm install in the checkout', 'install', fromRoot(), false],
  ['npm pack', 'pack', fromRoot(), true],
  ['an install from a git URL into another project', 'install', tmpdir(), true],
])('%s', (_name, command, project, expected) => {
  const env = { npm_command: command, npm_config_local_prefix: project };
  expect(isMakingPackage(env, fromRoot())).toBe(expected);
});
