import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';
import getPort from 'get-port';

/** Starts a checkout's built service, with the built web app, on a database of its own. */
export async function startService(root = path.join(__dirname, '../../..')) {
  const port = await getPort({ host: '127.0.0.1' });
  const dataDir = mkdtempSync(path.join(tmpdir(), 'tracker-e2e-'));
  const child = spawn(process.execPath, [path.join(root, 'dist/api/main.mjs')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'test',
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: dataDir,
      LIMIT_CODES_PER_CLIENT: '10000',
      LIMIT_GUESSES_PER_CLIENT: '10000',
    },
  });

  const codes = new Map<string, string>();
  createInterface(child.stdout).on('line', (line) => {
    const [, email, code] = /^Sign-in code for (.+): (\d{6})$/.exec(line) ?? [];
    if (email && code) codes.set(email, code);
  });

  const url = `http://127.0.0.1:${port}`;
  const healthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(healthy, { timeout: 60_000, intervals: [200] }).toBe(true);

  return {
    url,
    /** The latest code that the service printed for the address. */
    async takeCode(email: string): Promise<string> {
      await expect.poll(() => codes.has(email), { intervals: [20] }).toBe(true);
      const code = codes.get(email) ?? '';
      codes.delete(email);
      return code;
    },
    async stop() {
      child.kill();
      await once(child, 'exit');
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type Service = Awaited<ReturnType<typeof startService>>;
