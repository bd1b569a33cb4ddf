import { findBrowser } from './lib/browser.mjs';
import { npm } from './lib/commands.mjs';

npm(['run', 'lint']);
npm(['run', 'typecheck']);
npm(['exec', '--', 'vitest', 'run']);
npm(['test', '--workspace', '@rdt/mobile']);

const browser = findBrowser();
npm(['run', 'build', '--', 'web']);
npm(['test', '--workspace', '@rdt/e2e'], { env: { CHROME_PATH: browser } });
