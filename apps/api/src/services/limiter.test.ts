import { describe, expect, test } from 'vitest';

import { counters } from '../db/tables';
import { now } from '../db/time';
import { clientOf } from '../testing/client';
import { engines, serviceOn, tally, times, wrongCode } from '../testing/service';

const OWNER = 'owner@example.com';
const numbered = (index) => `owner${index}@example.com`;

describe.each(engines)('rate limits on %s', (engine) => {
  const start = serviceOn(engine);

  test('the defaults allow a dozen sign-ins, each mistyped twice', async () => {
    const { one, codeFor } = await start();
    for (let round = 0; round < 12; round++) {
      const code = await codeFor(OWNER);
      await times(2, () => one.verify(OWNER, wrongCode(code)));
      expect((await one.verify(OWNER, code)).status).toBe(200);
    }
  });

  test.each([
    ['LIMIT_CODES_PER_ADDRESS', 204, (api) => api.requestCode(OWNER)],
    ['LIMIT_CODES_PER_CLIENT', 204, (api, index) => api.requestCode(numbered(index))],
    ['LIMIT_GUESSES_PER_ADDRESS', 401, (api) => api.verify(OWNER, '000000')],
    ['LIMIT_GUESSES_PER_CLIENT', 401, (api, index) => api.verify(numbered(index), '000000')],
  ])('%s is exact across instances', async (setting, allowed, call) => {
    const { one, two } = await start({ [setting]: '3' });
    const replies = await times(12, (index) => call(index % 2 ? one : two, index));
    expect(tally(replies)).toEqual({ [allowed]: 3, 429: 9 });
  });

  test('a refusal says how long to wait, keeps the last code, and ends with the window', async () => {
    const { one, db, codeFor } = await start({
      LIMIT_CODES_PER_ADDRESS: '1',
      LIMIT_WINDOW_SECONDS: '900',
    });
    const code = await codeFor(OWNER);

    const { status, body, headers } = await one.requestCode(OWNER);
    expect([status, body]).toEqual([429, { error: 'rate_limited' }]);
    expect(headers.get('retry-after')).toMatch(/^(8\d\d|900)$/);
    expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
    expect((await one.verify(OWNER, code)).status).toBe(200);
    expect((await one.requestCode(numbered(1))).status).toBe(204);

    await db.update(counters).set({ expiresAt: now });
    expect((await one.requestCode(OWNER)).status).toBe(204);
    expect((await one.requestCode(OWNER)).status).toBe(429);
  });

  test.each([
    ['', '192.0.2.1', '192.0.2.2', 429],
    ['10.0.0.0/8', '192.0.2.1', '192.0.2.2', 429],
    ['127.0.0.1', '192.0.2.1', '192.0.2.2', 401],
    ['127.0.0.1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['127.0.0.1', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['127.0.0.1', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['127.0.0.1', '2001:db8:0:1::1', '2001:db8:0:2::1', 401],
  ])('trusting "%s", after %s, a guess from %s gets %i', async (proxy, first, second, status) => {
    const { url } = await start({ TRUST_PROXY: proxy, LIMIT_GUESSES_PER_CLIENT: '1' });
    const guessFrom = (ip) => clientOf(url, { 'x-forwarded-for': ip }).verify(OWNER, '000000');
    await guessFrom(first);
    expect((await guessFrom(second)).status).toBe(status);
  });
});
