import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';

import { printAddresses } from './lib/addresses.mjs';
import { fromRoot } from './lib/commands.mjs';
import { envToServe, expoCli, mobileDir } from './lib/expo.mjs';
import { choosePort } from './lib/ports.mjs';

const USUAL_APP_PORT = 8081;

const { env } = process;
const apiSetting = env.PORT && !env.API_PORT ? 'PORT' : 'API_PORT';
const apiPort = String(await choosePort(apiSetting, env[apiSetting], 3000));
const appPort = await choosePort('APP_PORT', env.APP_PORT, USUAL_APP_PORT);
if (!env.APP_PORT && appPort !== USUAL_APP_PORT) {
  console.log(`Port ${USUAL_APP_PORT} is taken, so the app uses port ${appPort} this time.`);
  console.log("A browser keeps the app's data apart for each port.");
}

const service = fork(fromRoot('apps/api/src/main.ts'), {
  cwd: fromRoot(),
  execArgv: ['--import', 'tsx'],
  // A phone reaches the service over the local network, as it does Metro.
  env: { HOST: '0.0.0.0', ...env, PORT: apiPort },
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
await Promise.race([once(service, 'message'), once(service, 'exit')]);
if (!service.connected) throw new Error('The sign-in service did not start.');

const interactive = process.stdout.isTTY && !env.CI;
// Without a terminal nobody can open the debugger, so Expo need not download it.
const headless = interactive ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
const expoEnv = envToServe();
if (expoEnv.EXPO_OFFLINE !== '0') {
  console.log('Expo runs offline. For Expo Go on an iPhone, run `npx expo login` and start again.');
}
const expo = spawn(
  process.execPath,
  [expoCli, 'start', '--port', String(appPort), ...process.argv.slice(2)],
  { cwd: mobileDir, env: { ...headless, ...expoEnv, API_PORT: apiPort }, stdio: 'inherit' },
);

/** Stops both. This process ends once they have. */
function stop() {
  // The service takes a closed channel as a request to shut down, on Windows too.
  if (service.connected) service.disconnect();
  expo.kill();
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
for (const child of [service, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}

// Expo shows the addresses and the QR code itself, but only in a terminal.
if (!interactive) await printAddresses(appPort, () => service.connected);
