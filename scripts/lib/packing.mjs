import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

/** @typedef {Record<string, string | undefined>} Env What npm gives to a lifecycle script. */

/**
 * Whether npm is turning the project into a package, rather than installing its dependencies.
 * @param {Env} env
 * @param {string} root
 */
export function isMakingPackage(env, root) {
  const project = realpathSync(env.npm_config_local_prefix ?? root);
  return (
    ['pack', 'publish', 'link'].includes(env.npm_command ?? '') ||
    env.npm_config_global === 'true' ||
    project !== realpathSync(root)
  );
}

/**
 * During a global install from a git URL, npm links its temporary clone into the global folder, unpacks
 * the package through that link, and then deletes the clone. This swaps the link for a real folder.
 * @param {Env} env
 * @param {string} root
 * @returns {boolean} Whether there was such a link.
 */
export function undoCloneLink(env, root) {
  const { npm_config_global_prefix: prefix, npm_package_name: name } = env;
  // npm sets this variable only inside a clone of its own.
  if (!env._PACOTE_NO_PREPARE_ || !prefix || !name) return false;

  const link = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!existsSync(link) || realpathSync(link) !== realpathSync(root)) return false;
  unlinkSync(link);
  mkdirSync(link);
  return true;
}
