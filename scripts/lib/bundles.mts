import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { fromRoot, runNode } from './commands.mjs';
import { expoCli, expoEnv, mobileDir } from './expo.mjs';

export const serviceBundle = fromRoot('dist/api/main.mjs');

/** Bundles the service with all its dependencies, so that the package needs none installed. */
export async function buildService(outfile = serviceBundle) {
  const folder = dirname(outfile);
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: [fromRoot('apps/api/src/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    logLevel: 'warning',
    banner: {
      // The bundled CommonJS packages need `require` for Node's own modules.
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });

  // These are read at run time from beside the code.
  await cp(fromRoot('apps/api/src/db/migrations'), join(folder, 'migrations'), { recursive: true });
  const pglite = createRequire(fromRoot('apps/api/package.json')).resolve('@electric-sql/pglite');
  for (const file of ['pglite.wasm', 'pglite.data', 'initdb.wasm']) {
    await cp(join(dirname(pglite), file), join(folder, file));
  }
}

function exportApp(args: string[]) {
  runNode('expo export', [expoCli, 'export', ...args], { cwd: mobileDir, env: expoEnv });
}

export function buildWeb() {
  exportApp(['--platform', 'web', '--output-dir', fromRoot('dist/web')]);
}

export function buildPhones() {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  exportApp([...platforms, '--output-dir', join(mobileDir, 'dist'), ...bytecode]);
}
