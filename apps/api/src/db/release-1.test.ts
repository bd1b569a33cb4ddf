import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { describe, expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { startServer } from '../server';
import { clientOf } from '../testing/client';
import { temporaryFolder } from '../testing/folders';
import { startMailServer } from '../testing/mail-server';
import { createTestDatabase } from '../testing/postgres';
import { pending, sessions } from '../testing/release-1/replies.json';
import { engines, times } from '../testing/service';
import { tokens, users } from './tables';

const FROZEN = `${readFileSync(new URL('../testing/release-1/database.sql', import.meta.url))}
  update codes set expires_at = now() + interval '10 minutes';
  insert into users (email) values ('deleted@example.com');
  delete from users where email = 'deleted@example.com';`;

const [phone, tablet, ...others] = sessions;
const ADDRESS_KEY = 'k'.repeat(32);

/** Each gives the settings that name a database as release 1 left it. */
const thaw = {
  async PGlite() {
    const DATA_DIR = temporaryFolder();
    const client = await PGlite.create(join(DATA_DIR, 'pglite'));
    await client.exec(FROZEN);
    await client.close();
    return { DATA_DIR };
  },
  async PostgreSQL() {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await database.run(FROZEN);
    return { DATABASE_URL: database.url };
  },
};

async function withService(env, check) {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  const server = await startServer(
    readConfig({ HOST: '127.0.0.1', PORT: '0', SMTP_URL: mail.url, ...env }),
  );
  const api = clientOf(`http://127.0.0.1:${server.port}`);
  async function signIn(email) {
    await api.requestCode(email);
    return (await api.verify(email, mail.codeFor(email))).body.user;
  }
  await check({ api, signIn, db: server.db }).finally(server.close);
}

async function expectSameUsers({ signIn }) {
  for (const { user } of sessions) expect(await signIn(user.email)).toEqual(user);
}

describe.each(engines)('a database of release 1 on %s', (engine) => {
  test('keeps every account, token and waiting code, also under new keys', async () => {
    const place = await thaw[engine]();
    await withService(place, async (service) => {
      expect([await service.db.$count(users), await service.db.$count(tokens)]).toEqual([3, 4]);
      expect((await service.api.verify(pending.email, pending.code)).status).toBe(200);
      await expectSameUsers(service);
    });

    await withService({ ...place, ADDRESS_KEY }, expectSameUsers);

    await withService({ ...place, ADDRESS_KEY, AUTH_SECRET: 's'.repeat(32) }, async (service) => {
      await expectSameUsers(service);
      const replies = [];
      for (const { token } of [tablet, phone, ...others]) {
        replies.push((await service.api.deleteAccount(token)).status);
      }
      expect(replies).toEqual([204, 401, 204, 204]);
      expect(await service.db.$count(users)).toBe(1);
    });

    for (const key of ['', 'other'.repeat(7)]) {
      const start = withService({ ...place, ADDRESS_KEY: key }, expectSameUsers);
      await expect(start).rejects.toThrow('Set the same one again');
    }
  });
});

test('no file of the embedded database holds an address afterwards, old or new', async () => {
  const place = await thaw.PGlite();
  const filesWithAddresses = () =>
    readdirSync(place.DATA_DIR, { recursive: true })
      .map((name) => join(place.DATA_DIR, name))
      .filter((file) => statSync(file).isFile())
      .filter((file) => /@(mail\.)?example\.(com|org|net)/.test(readFileSync(file, 'latin1')));
  expect(filesWithAddresses()).not.toEqual([]);

  await withService(place, ({ signIn }) => signIn('new@example.com'));
  expect(filesWithAddresses()).toEqual([]);
});

test.runIf(engines.includes('PostgreSQL'))(
  'instances that start together hash it once',
  async () => {
    const place = await thaw.PostgreSQL();
    await times(3, (index) =>
      withService({ ...place, ADDRESS_KEY }, async ({ signIn }) => {
        const { user } = sessions[index + 1];
        expect(await signIn(user.email)).toEqual(user);
      }),
    );
  },
);
