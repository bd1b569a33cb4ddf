import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { temporaryFolder } from '../../apps/api/src/testing/folders';
import { spawnService } from '../../apps/api/src/testing/process';
import { buildService } from './bundles.mjs';

test('the bundled service runs with no node_modules, and serves the web build beside it', async () => {
  const folder = temporaryFolder();
  const bundle = join(folder, 'api/main.mjs');
  await buildService(bundle);
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), 'The app');

  const help = spawnService({}, ['--help'], bundle);
  expect(await help.exit).toBe(0);
  expect(help.output()).toContain('Usage: reactive-dog-tracker');

  const service = spawnService({ DATA_DIR: join(folder, 'data') }, [], bundle);
  onTestFinished(() => service.stop());
  const api = await service.ready();
  expect((await api.call('/')).body).toBe('The app');
  expect((await api.requestCode('owner@example.com')).status).toBe(204);
});
