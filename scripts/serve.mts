import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { serviceBundle } from './lib/bundles.mjs';
import { fromRoot, npm } from './lib/commands.mjs';

if (!existsSync(serviceBundle) || !existsSync(fromRoot('dist/web/index.html'))) {
  npm(['run', 'build', '--', 'web']);
}
await import(pathToFileURL(serviceBundle).href);
