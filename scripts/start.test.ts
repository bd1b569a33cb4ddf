import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';

import { clientOf } from '../apps/api/src/testing/client';
import { temporaryFolder } from '../apps/api/src/testing/folders';
import { fromRoot } from './lib/commands.mjs';

// Windows has no signal that a process can catch.
test.skipIf(process.platform === 'win32')(
  'npm start serves the app, prints codes, and leaves nothing running',
  { timeout: 120_000 },
  async () => {
    const [apiPort, appPort] = [await getPort(), await getPort()];
    const npm = spawn('npm', ['start', '--', '--localhost'], {
      cwd: fromRoot(),
      env: {
        PATH: process.env.PATH,
        // With no Expo account in it.
        HOME: temporaryFolder(),
        HOST: '127.0.0.1',
        API_PORT: String(apiPort),
        APP_PORT: String(appPort),
        DATA_DIR: temporaryFolder(),
        // Keeps Metro from watching files.
        CI: '1',
      },
    });
    onTestFinished(() => void npm.kill());
    let output = '';
    for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (chunk) => (output += chunk));
    const printed = (text) => vi.waitFor(() => expect(output).toContain(text), 90_000);
    const [api, app] = [`http://127.0.0.1:${apiPort}`, `http://localhost:${appPort}`];

    await printed(`In a browser, open ${app}`);
    expect(output).toContain('npx expo login');
    expect((await clientOf(app).call('/')).body).toContain('<title>Reactive Dog Tracker');
    await clientOf(api).requestCode('owner@example.com');
    await printed('Sign-in code for owner@example.com: ');

    npm.kill();
    // The output ends when the last process that shares it has.
    await once(npm, 'close');
    await expect(fetch(api)).rejects.toThrow();
    await expect(fetch(app)).rejects.toThrow();
  },
);
