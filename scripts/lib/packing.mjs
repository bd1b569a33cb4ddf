import { realpathSync } from 'node:fs';

/**
 * Whether npm is turning the project into a package, rather than installing its dependencies.
 * @param {Record<string, string | undefined>} env What npm gives to a lifecycle script.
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
