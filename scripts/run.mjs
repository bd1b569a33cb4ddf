// The entry of the root commands. It runs before anything is installed, so it is plain JavaScript.
import { installIfNeeded } from './lib/install.mjs';

const [command] = process.argv.splice(2, 1);

try {
  installIfNeeded();
  const { register } = await import('tsx/esm/api');
  register();
  await import(`./${command}.mts`);
} catch (error) {
  console.error(`\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
