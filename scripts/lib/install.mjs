import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fromRoot, npm } from './commands.mjs';

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/**
 * Whether node_modules holds what the lock file asks for, going by npm's record of its last install.
 * @param {string} root
 */
export function isInstalled(root) {
  const record = join(root, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json')))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .every(([path, { version }]) => path in installed && installed[path]?.version === version);
}

export function installIfNeeded() {
  if (isInstalled(fromRoot())) return;
  console.log('Installing dependencies. This takes a minute or two the first time.');
  // An outer `npm install --global` or `npm pack --dry-run` passes its flags down to this one.
  const inThisFolder = ['--prefix', fromRoot(), '--no-global', '--no-dry-run'];
  npm(['ci', '--include=dev', '--no-audit', '--no-fund', ...inThisFolder]);
}
