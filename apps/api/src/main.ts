import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { SECOND } from '@rdt/core';

import { version } from '../../../package.json';
import { readConfig } from './config';
import { reasonOf } from './errors';
import { startServer } from './server';
import { usage } from './usage';

const SHUTDOWN_LIMIT = 15 * SECOND;

function fail(error: unknown): never {
  console.error(reasonOf(error));
  process.exit(1);
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', short: 'p', default: process.env.PORT },
      host: { type: 'string', default: process.env.HOST },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(usage);
  if (values.version) return console.log(version);

  const config = readConfig({ ...process.env, PORT: values.port, HOST: values.host });
  // The web build lies beside the bundled service. Run from source, Metro serves the app.
  const webBuild = fileURLToPath(new URL('../web', import.meta.url));
  const webRoot = existsSync(webBuild) ? webBuild : undefined;
  const server = await startServer(config, webRoot);

  // Ctrl+C can arrive twice: from the terminal, and passed on by npm.
  let closing: Promise<void> | undefined;
  const stop = () => {
    setTimeout(fail, SHUTDOWN_LIMIT, 'Stopped with requests still under way.').unref();
    closing ??= server.close().then(() => process.exit(0), fail);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(signal, stop);

  const host = ['0.0.0.0', '::'].includes(config.host) ? 'localhost' : config.host;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${server.port}`;
  console.log(`${webRoot ? 'Reactive Dog Tracker' : 'The sign-in service'} is running at ${url}`);
  if (!config.smtpUrl) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
  // For a parent with an IPC channel, such as `npm start`.
  process.send?.({ port: server.port });
}

main().catch(fail);
