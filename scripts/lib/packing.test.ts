import { lstatSync, mkdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../../apps/api/src/testing/folders';
import { fromRoot } from './commands.mjs';
import { isMakingPackage, undoCloneLink } from './packing.mjs';

test.each([
  ['npm ci in the checkout', 'ci', fromRoot(), false],
  ['npm install in the checkout', 'install', fromRoot(), false],
  ['npm pack', 'pack', fromRoot(), true],
  ['an install from a git URL into another project', 'install', tmpdir(), true],
])('%s', (_name, command, project, expected) => {
  const env = { npm_command: command, npm_config_local_prefix: project };
  expect(isMakingPackage(env, fromRoot())).toBe(expected);
});

test.skipIf(process.platform === 'win32')("only a link to npm's own clone becomes a folder", () => {
  const [prefix, clone] = [temporaryFolder(), temporaryFolder()];
  const link = join(prefix, 'lib/node_modules/tracker');
  mkdirSync(dirname(link), { recursive: true });
  symlinkSync(clone, link);
  const env = { npm_config_global_prefix: prefix, npm_package_name: 'tracker' };
  const inClone = { ...env, _PACOTE_NO_PREPARE_: 'git+file:///tracker' };

  expect(undoCloneLink(env, clone)).toBe(false);
  expect(undoCloneLink(inClone, temporaryFolder())).toBe(false);
  expect(lstatSync(link).isSymbolicLink()).toBe(true);

  expect(undoCloneLink(inClone, clone)).toBe(true);
  expect(lstatSync(link).isDirectory()).toBe(true);
});
