import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { fromRoot } from './commands.mjs';

const PATIENCE_MS = 15_000;

export const mobileDir = fromRoot('apps/mobile');

export const expoCli = createRequire(fromRoot('apps/mobile/package.json')).resolve('expo/bin/cli');

/** Expo needs no account and no network to build. */
export const expoEnv = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Expo Go on an iPhone opens a project only if the CLI names its signed-in user, which it does not
 * do offline. So Metro goes online for someone who is signed in and can reach Expo. For anyone
 * else `whoami` fails, without a request if they have no account.
 */
export function envToServe(env = process.env, cli = expoCli): NodeJS.ProcessEnv {
  const quiet = { ...env, EXPO_NO_TELEMETRY: '1' };
  if (env.EXPO_OFFLINE) return quiet;
  const { status } = spawnSync(process.execPath, [cli, 'whoami'], {
    env: quiet,
    timeout: PATIENCE_MS,
  });
  return { ...quiet, EXPO_OFFLINE: status === 0 ? '0' : '1' };
}
