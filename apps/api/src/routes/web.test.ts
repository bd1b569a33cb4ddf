import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../testing/folders';
import { serviceOn } from '../testing/service';

const start = serviceOn('PGlite');
const WASM = 'sqlite.0123456789abcdef0123456789abcdef.wasm';

async function serve(env = {}) {
  const folder = temporaryFolder();
  const root = join(folder, 'web');
  mkdirSync(root);
  writeFileSync(join(root, 'index.html'), '<p>The app</p>');
  writeFileSync(join(root, WASM), '');
  writeFileSync(join(folder, 'private.txt'), 'private');
  return (await start(env, root)).one;
}

test('the page is checked at each visit, and may reach only its own origin', async () => {
  const { body, headers } = await (await serve()).call('/');
  expect(body).toBe('<p>The app</p>');
  expect(headers.get('cache-control')).toBe('no-cache');
  expect(headers.get('content-security-policy')).toContain("connect-src 'self' data: blob:;");
});

test('the page may also reach a service at API_URL', async () => {
  const { headers } = await (await serve({ API_URL: 'https://example.com/api/' })).call('/');
  expect(headers.get('content-security-policy')).toContain('blob: https://example.com;');
});

test('a file with a hash in its name is cached for good, but its absence is not', async () => {
  const site = await serve();
  const { headers } = await site.call(`/${WASM}`);
  expect(headers.get('content-type')).toBe('application/wasm');
  expect(headers.get('cache-control')).toContain('immutable');

  const missing = await site.call(`/other-${WASM}`);
  expect(missing.status).toBe(404);
  expect(missing.headers.get('cache-control')).not.toContain('immutable');
});

test('nothing outside the web build is served', async () => {
  const { status } = await (await serve()).call('/..%2fprivate.txt');
  expect([403, 404]).toContain(status);
});
