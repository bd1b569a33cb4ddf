import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../../apps/api/src/testing/folders';
import { isInstalled } from './install.mjs';

const locked = {
  '': { version: '1.0.0' },
  'node_modules/zod': { version: '4.0.0' },
  'node_modules/fsevents': { version: '2.0.0', optional: true },
};

test.each([
  ['a fresh clone', undefined, false],
  ['a missing package', {}, false],
  ['an older version', { 'node_modules/zod': { version: '3.0.0' } }, false],
  ["all but another system's packages", { 'node_modules/zod': { version: '4.0.0' } }, true],
])('%s', (_name, packages, expected) => {
  const root = temporaryFolder();
  writeFileSync(join(root, 'package-lock.json'), JSON.stringify({ packages: locked }));
  if (packages) {
    mkdirSync(join(root, 'node_modules'));
    writeFileSync(join(root, 'node_modules/.package-lock.json'), JSON.stringify({ packages }));
  }
  expect(isInstalled(root)).toBe(expected);
});
