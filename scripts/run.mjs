// The entry of the root commands. It runs before anything is installed, so it is plain JavaScript.
import { installIfNeeded } from './lib/install.mjs';

const [command] = process.argv.splice(2, 1);

// npm passes a signal only to its shell, which dies and would leave the servers holding their ports.
const parent = process.ppid;
setInterval(() => process.ppid === parent || process.kill(process.pid), 250).unref();

try {
  installIfNeeded();
  const { register } = await import('tsx/esm/api');
  register();
  await import(`./${command}.mts`);
} catch (error) {
  console.error(`\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
