import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';

import { createApp } from '../app';
import { readConfig } from '../config';
import { settleAddressKey } from '../db/address-key';
import { migrationsFolder, type Store } from '../db/database';
import { openPostgres } from '../db/postgres';
import { codes, counters, tokens, users } from '../db/tables';
import { smtpMailer } from '../services/mailer';
import { clientOf } from './client';
import { startMailServer } from './mail-server';
import { createTestDatabase, postgresUrl } from './postgres';

/** Each gives the connections of two instances. PGlite has only one, which they share. */
const openers = {
  async PGlite() {
    const client = await PGlite.create();
    const db = drizzle(client);
    await migrate(db, { migrationsFolder });
    const store = { db, ...(await settleAddressKey(db, undefined)) };
    return { stores: [store, store], close: () => client.close() };
  },
  async PostgreSQL() {
    const { url, drop } = await createTestDatabase();
    const connections = await Promise.all([openPostgres(url), openPostgres(url)]);
    const close = () => Promise.all(connections.map((each) => each.close())).then(drop);
    return { stores: connections, close };
  },
};

type Engine = keyof typeof openers;

export const engines: Engine[] = postgresUrl ? ['PGlite', 'PostgreSQL'] : ['PGlite'];

/** Gives each test of a suite an empty database, a mail server and a way to start two instances. */
export function serviceOn(engine: Engine) {
  let opened: { stores: Store[]; close(): Promise<void> };
  let mail: Awaited<ReturnType<typeof startMailServer>>;

  beforeAll(async () => {
    [opened, mail] = await Promise.all([openers[engine](), startMailServer()]);
  });
  beforeEach(async () => {
    for (const table of [tokens, users, codes, counters]) await opened.stores[0]!.db.delete(table);
    mail.inbox.clear();
    Object.assign(mail.state, { refusing: false, recipientReply: null });
  });
  afterAll(() => Promise.all([opened.close(), mail.close()]));

  return async function start(env: Record<string, string> = {}, webRoot?: string) {
    const config = readConfig({ LOG_LEVEL: 'silent', ...env });
    const mailer = smtpMailer(mail.url, config.mailFrom);
    const urls = await Promise.all(
      opened.stores.map((store) => {
        const app = createApp({ config, store, mailer, webRoot });
        onTestFinished(() => app.close());
        return app.listen({ host: '127.0.0.1', port: 0 });
      }),
    );
    const [one, two] = [clientOf(urls[0]!), clientOf(urls[1]!)];

    async function codeFor(email: string) {
      await one.requestCode(email);
      return mail.codeFor(email);
    }
    const signIn = async (email: string) => (await two.verify(email, await codeFor(email))).body;

    return { one, two, url: urls[0]!, db: opened.stores[0]!.db, mail, codeFor, signIn };
  };
}

export const wrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

export const times = <T>(count: number, run: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));

/** How many replies had each status. */
export function tally(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
