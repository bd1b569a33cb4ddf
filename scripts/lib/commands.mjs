import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** @param {string[]} parts */
export const fromRoot = (...parts) =>
  join(fileURLToPath(new URL('../..', import.meta.url)), ...parts);

/** @typedef {{ cwd?: string, env?: Record<string, string | undefined> }} Options */

/**
 * Runs a Node.js program to its end, with no shell, so that it works alike on every system.
 * @param {string} name What to call it if it fails.
 * @param {string[]} args
 * @param {Options} [options]
 */
export function runNode(name, args, { cwd = fromRoot(), env } = {}) {
  const { status } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`${name} failed.`);
}

/**
 * Runs the npm that started this script.
 * @param {string[]} args
 * @param {Options} [options]
 */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error('Run this through npm, as in `npm start`.');
  runNode(`npm ${args.join(' ')}`, [cli, ...args], options);
}
