import { buildPhones, buildService, buildWeb } from './lib/bundles.mjs';

const [target, ...rest] = process.argv.slice(2);
if (rest.length > 0 || ![undefined, 'web', 'phones'].includes(target)) {
  throw new Error('Usage: npm run build [-- web | phones]');
}

if (target !== 'phones') {
  await buildService();
  buildWeb();
}
if (target !== 'web') buildPhones();
