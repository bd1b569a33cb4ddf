import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { NO_LIMITS } from './testing/client';
import { temporaryFolder } from './testing/folders';
import { startMailServer } from './testing/mail-server';
import { createTestDatabase, postgresUrl } from './testing/postgres';
import { spawnService } from './testing/process';
import { tally, times } from './testing/service';

const OWNER = 'owner@example.com';

function run(env) {
  const service = spawnService(env);
  onTestFinished(() => service.stop('SIGKILL'));
  return service;
}

async function mailServer() {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  return mail;
}

/** A port that accepts connections and never answers. */
async function silentServer() {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return { server, port: String(server.address().port) };
}

test('production does not start without its settings', async () => {
  const service = run({ NODE_ENV: 'production' });
  expect(await service.exit).toBe(1);
  expect(service.output()).toContain('SMTP_URL and AUTH_SECRET must be set');
});

describe('on the embedded database', () => {
  test('the code is printed, a second process is kept out, and a crash loses nothing', async () => {
    const DATA_DIR = temporaryFolder();
    const first = run({ DATA_DIR });
    const api = await first.ready();
    await api.requestCode(' Owner@Example.com');
    const line = /^Sign-in code for owner@example\.com: (\d{6})$/m;
    const [, code] = await vi.waitUntil(() => first.output().match(line), 10_000);
    const { token } = (await api.verify(OWNER, code)).body;

    const second = run({ DATA_DIR });
    expect(await second.exit).toBe(1);
    expect(second.output()).toContain('Another service is using');

    await first.stop('SIGKILL');
    expect((await (await run({ DATA_DIR }).ready()).deleteAccount(token)).status).toBe(204);
  });

  test('after an interrupted first start, it gets as far as naming a port that is taken', async () => {
    const DATA_DIR = temporaryFolder();
    mkdirSync(join(DATA_DIR, 'pglite.new'));
    writeFileSync(join(DATA_DIR, 'pglite.new', 'PG_VERSION'), '');
    const { port } = await silentServer();

    const service = run({ DATA_DIR, PORT: port });
    expect(await service.exit).toBe(1);
    expect(service.output()).toContain(`Port ${port} is taken`);
  });

  test('a refused mail is a 503, and the log holds no code, token or address', async () => {
    const mail = await mailServer();
    const service = run({ DATA_DIR: temporaryFolder(), SMTP_URL: mail.url, LOG_LEVEL: 'info' });
    const api = await service.ready();
    await api.requestCode(OWNER);
    const code = mail.codeFor(OWNER);
    const { token } = (await api.verify(OWNER, code)).body;
    await api.deleteAccount(token);

    mail.state.refusing = true;
    expect(await api.requestCode(OWNER)).toMatchObject({
      status: 503,
      body: { error: 'unavailable' },
    });

    await service.stop();
    expect(service.output()).toContain('The mail server failed');
    expect(service.output()).not.toMatch(new RegExp(`[ "](${code}|${mail.codeFor(OWNER)})\\b`));
    expect(service.output()).not.toContain(token);
    expect(service.output()).not.toContain(OWNER);
  });

  test('a proxy that is not trusted is logged once, and so is a used-up allowance', async () => {
    const service = run({ DATA_DIR: temporaryFolder(), LIMIT_GUESSES_PER_CLIENT: '2' });
    const api = await service.ready();
    await times(2, () => api.call('/health', { headers: { 'x-forwarded-for': '192.0.2.1' } }));
    for (let guess = 0; guess < 4; guess++) await api.verify(OWNER, '000000');

    await service.stop();
    expect(service.output().match(/not trusted.*TRUST_PROXY/g)).toHaveLength(1);
    expect(service.output().match(/guess allowance.*TRUST_PROXY/g)).toHaveLength(1);
  });

  // Windows has no signal that a process can catch.
  test.skipIf(process.platform === 'win32')('a shutdown answers what is under way', async () => {
    const { server, port } = await silentServer();
    const service = run({ DATA_DIR: temporaryFolder(), SMTP_URL: `smtp://127.0.0.1:${port}` });
    const reply = (await service.ready()).requestCode(OWNER);
    await once(server, 'connection');

    expect(await service.stop()).toBe(0);
    expect((await reply).status).toBe(503);
  });
});

describe.runIf(postgresUrl)('in production on PostgreSQL', () => {
  async function deploy() {
    const [database, mail] = await Promise.all([createTestDatabase(), mailServer()]);
    onTestFinished(database.drop);
    const env = {
      ...NO_LIMITS,
      NODE_ENV: 'production',
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      AUTH_SECRET: 'x'.repeat(32),
    };
    return { database, mail, env };
  }

  test('two processes start together, and 50 parallel tries give one token', async () => {
    const { mail, env } = await deploy();
    const [one, two] = await times(2, () => run(env).ready());
    await one.requestCode(OWNER);

    const code = mail.codeFor(OWNER);
    const replies = await times(50, (index) => (index % 2 ? one : two).verify(OWNER, code));
    expect(tally(replies)).toEqual({ 200: 1, 401: 49 });
  });

  test('an outage of the database is a 503, never a 401, and passes by itself', async () => {
    const { database, mail, env } = await deploy();
    const service = run(env);
    const api = await service.ready();
    await api.requestCode(OWNER);
    const code = mail.codeFor(OWNER);

    await database.goDown();
    const replies = await Promise.all([
      api.call('/health'),
      api.requestCode(OWNER),
      api.verify(OWNER, code),
      api.deleteAccount('any-token'),
    ]);
    expect(tally(replies)).toEqual({ 503: 4 });

    await database.comeBack();
    expect((await api.call('/health')).body).toEqual({ status: 'ok' });
    expect((await api.verify(OWNER, code)).status).toBe(200);
    await service.stop();
    expect(service.output()).toContain('The database failed');
    expect(service.output()).not.toContain('params');
  });
});
