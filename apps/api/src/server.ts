import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import type { Config } from './config';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { reasonOf } from './errors';
import { smtpMailer, terminalMailer } from './services/mailer';

async function openDatabase({ databaseUrl, dataDir, addressKey }: Config) {
  try {
    return await (databaseUrl
      ? openPostgres(databaseUrl, addressKey)
      : openEmbedded(dataDir, addressKey));
  } catch (error) {
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`The database at ${setting} did not open. ${reasonOf(error)}`);
  }
}

export async function startServer(config: Config, webRoot?: string) {
  const mailer = config.smtpUrl ? smtpMailer(config.smtpUrl, config.mailFrom) : terminalMailer;
  const connection = await openDatabase(config);
  const app = createApp({ config, store: connection, mailer, webRoot });

  /** Finishes the requests under way before it lets go of what they use. */
  async function close() {
    await app.close();
    mailer.close();
    await connection.close();
  }

  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is taken. Stop what uses it, or set another PORT.`);
  }
  return { port: (app.server.address() as AddressInfo).port, db: connection.db, close };
}
