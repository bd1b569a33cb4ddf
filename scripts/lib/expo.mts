import { createRequire } from 'node:module';

import { fromRoot } from './commands.mjs';

export const mobileDir = fromRoot('apps/mobile');

export const expoCli = createRequire(fromRoot('apps/mobile/package.json')).resolve('expo/bin/cli');

/** Expo needs no account and no network for anything that these scripts ask of it. */
export const expoEnv = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' };
