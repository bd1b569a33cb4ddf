import { describe, expect, test } from 'vitest';

import { codes, counters, tokens } from '../db/tables';
import { now } from '../db/time';
import { engines, serviceOn } from '../testing/service';

describe.each(engines)('on %s', (engine) => {
  const start = serviceOn(engine);

  test('an instance clears expired codes and counters, and nothing else', async () => {
    const { db, codeFor, signIn } = await start();
    await signIn('earlier@example.com');
    await db.update(counters).set({ expiresAt: now });
    await db.update(codes).set({ expiresAt: now });
    await codeFor('later@example.com');

    await start();

    expect(await db.select().from(codes)).toMatchObject([{ used: false }]);
    expect(await db.$count(counters)).toBe(2);
    expect(await db.$count(tokens)).toBe(1);
  });
});
