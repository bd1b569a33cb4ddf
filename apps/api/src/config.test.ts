import { expect, test } from 'vitest';

import { readConfig } from './config';

const SMTP_URL = 'smtps://user:password@mail.example.com:465';
const AUTH_SECRET = 'x'.repeat(32);

test('with no settings, or blank ones, the service stays on this computer', () => {
  expect(readConfig({})).toMatchObject({ host: 'localhost', port: 3000, dataDir: '.data' });
  expect(readConfig({ PORT: '', SMTP_URL: ' ', TRUST_PROXY: '' })).toEqual(readConfig({}));
});

test('production needs a mail server and a secret', () => {
  const production = (env) => () => readConfig({ NODE_ENV: 'production', ...env });
  expect(production({})).toThrow('SMTP_URL and AUTH_SECRET must be set');
  expect(production({ SMTP_URL })).toThrow(/^AUTH_SECRET must be set/);
  expect(production({ AUTH_SECRET })).toThrow(/^SMTP_URL must be set/);
  expect(production({ SMTP_URL, AUTH_SECRET })()).toMatchObject({ secret: AUTH_SECRET });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/name'],
  ['SMTP_URL', 'user:hunter2@mail.example.com'],
  ['AUTH_SECRET', 'hunter2'],
  ['ADDRESS_KEY', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['LIMIT_CODES_PER_CLIENT', '0'],
])('%s=%s is refused by name, and no password is repeated', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
  expect(() => readConfig({ [name]: value })).not.toThrow('hunter2');
});
