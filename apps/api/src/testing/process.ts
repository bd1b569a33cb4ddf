import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { clientOf } from './client';

const source = fileURLToPath(new URL('../main.ts', import.meta.url));

/** Runs the service as its own process, with only the given settings. */
export function spawnService(env: Record<string, string>, args: string[] = [], entry = source) {
  const child = fork(entry, args, {
    execArgv: entry === source ? ['--import', 'tsx'] : [],
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
    silent: true,
  });
  let output = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  child.stderr?.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([code]) => code as number | null);
  const listening = once(child, 'message');

  return {
    exit,
    output: () => output,
    async ready() {
      const ended = exit.then(() => Promise.reject(new Error(`The service ended:\n${output}`)));
      const [{ port }] = await Promise.race([listening, ended]);
      return clientOf(`http://127.0.0.1:${port}`);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
