import { verifyReplySchema } from '@rdt/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { codes, counters, tokens, users } from '../db/tables';
import { NO_LIMITS } from '../testing/client';
import { engines, serviceOn, tally, times, wrongCode } from '../testing/service';

const OWNER = 'owner@example.com';
const OTHER = 'other@example.com';

const everyRow = (db) =>
  Promise.all([users, tokens, codes, counters].map((t) => db.select().from(t)));

describe.each(engines)('on %s', (engine) => {
  const start = serviceOn(engine);

  describe('signing in', () => {
    test('a mailed code gives a token and the user, on any instance', async () => {
      const { one, two, mail } = await start({ MAIL_FROM: 'codes@example.org' });
      expect((await one.requestCode(OWNER)).status).toBe(204);
      expect(mail.inbox.get(OWNER)).toContain('From: codes@example.org');

      const { status, body, headers } = await two.verify(OWNER, mail.codeFor(OWNER));
      expect(status).toBe(200);
      expect(verifyReplySchema.parse(body)).toEqual(body);
      expect(body.user.email).toBe(OWNER);
      expect(headers.get('cache-control')).toBe('no-store');
    });

    test('case and spaces in the address and the code make no difference', async () => {
      const { one, mail, signIn } = await start();
      const first = await signIn(OWNER);
      await one.requestCode(' Owner@Example.com ');
      const pasted = mail.codeFor(OWNER).replace(/^.../, '$& ');

      const { body } = await one.verify('OWNER@example.com\n', pasted);
      expect(body.user).toEqual(first.user);
      expect(body.token).not.toBe(first.token);
    });

    test('replies are the same with and without an account', async () => {
      const { one, mail, signIn } = await start();
      await signIn(OWNER);
      const seen = async (email) =>
        [await one.requestCode(email), await one.verify(email, wrongCode(mail.codeFor(email)))].map(
          ({ status, body, headers }) => ({ status, body, headers: [...headers.keys()] }),
        );

      const replies = await seen(OWNER);
      expect(replies[1]).toMatchObject({ status: 401, body: { error: 'invalid_code' } });
      expect(await seen(OTHER)).toEqual(replies);
    });

    test('a code works once, for its own address, until a newer one is sent', async () => {
      const { one, codeFor } = await start();
      const older = await codeFor(OWNER);
      let code = older;
      while (code === older) code = await codeFor(OWNER);

      expect((await one.verify(OTHER, code)).status).toBe(401);
      expect((await one.verify(OWNER, older)).status).toBe(401);
      expect((await one.verify(OWNER, code)).status).toBe(200);
      expect((await one.verify(OWNER, code)).status).toBe(401);
    });

    test.each([
      ['9 minutes', 200],
      ['10 minutes', 401],
    ])('a code that is %s old gets %i', async (age, status) => {
      const { one, db, codeFor } = await start();
      const code = await codeFor(OWNER);
      await db.update(codes).set({ expiresAt: sql`${codes.expiresAt} - ${age}::interval` });
      expect((await one.verify(OWNER, code)).status).toBe(status);
    });

    test.each([
      [4, 200],
      [5, 401],
    ])('after %i wrong guesses, the right code gets %i', async (guesses, status) => {
      const { one, codeFor, signIn } = await start();
      const code = await codeFor(OWNER);
      await times(guesses, () => one.verify(OWNER, wrongCode(code)));

      expect((await one.verify(OWNER, code)).status).toBe(status);
      expect(await signIn(OWNER)).toHaveProperty('token');
    });

    test('of 50 parallel wrong guesses, five are compared', async () => {
      const { one, two, db, codeFor } = await start(NO_LIMITS);
      const code = await codeFor(OWNER);
      await times(50, (index) => (index % 2 ? one : two).verify(OWNER, wrongCode(code)));

      expect(await db.select().from(codes)).toMatchObject([{ tries: 5 }]);
      expect((await one.verify(OWNER, code)).status).toBe(401);
      expect(await db.$count(users)).toBe(0);
    });

    test('50 parallel tries of the right code give exactly one token', async () => {
      const { one, two, db, codeFor } = await start(NO_LIMITS);
      const code = await codeFor(OWNER);
      const replies = await times(50, (index) => (index % 2 ? one : two).verify(OWNER, code));

      expect(tally(replies)).toEqual({ 200: 1, 401: 49 });
      expect(await db.$count(tokens)).toBe(1);
    });

    test('the database holds no code, token, e-mail address or client address', async () => {
      const { db, mail, signIn } = await start();
      const { token, user } = await signIn(OWNER);
      const stored = JSON.stringify(await everyRow(db));

      expect(stored).toContain(user.id);
      for (const secret of [OWNER, token, `"${mail.codeFor(OWNER)}"`, '127.0.0.1']) {
        expect(stored).not.toContain(secret);
      }
    });
  });

  describe('the mail', () => {
    test.each(['r&d@example.com', 'owner@bücher.example', 'owner@пример.рф', 'owner@例え.jp'])(
      'reaches %s',
      async (email) => {
        const { signIn } = await start();
        expect(verifyReplySchema.parse(await signIn(email)).user.email).toBe(email);
      },
    );

    test('goes to one account, however its domain is spelled', async () => {
      const { one, signIn, codeFor } = await start();
      const email = 'owner@bücher.example';
      const { user } = await signIn(email);
      for (const spelling of ['owner@xn--bcher-kva.example', 'owner@BU\u0308CHER.example']) {
        expect((await one.verify(spelling, await codeFor(email))).body.user.id).toBe(user.id);
      }
    });

    test('that fails leaves the delivered code working, and uses up no allowance', async () => {
      const { one, mail, codeFor } = await start({ LIMIT_CODES_PER_CLIENT: '20' });
      const code = await codeFor(OWNER);
      mail.state.refusing = true;
      for (let round = 0; round < 4; round++) {
        expect(tally(await times(6, () => one.requestCode(OWNER)))).toEqual({ 503: 6 });
      }
      await times(50, () => one.requestCode(OWNER));
      mail.state.refusing = false;

      expect((await one.verify(OWNER, code)).status).toBe(200);
      expect((await one.requestCode(OWNER)).status).toBe(204);
    });

    test.each([
      [550, '5.1.1 No such user', 422, 'undeliverable'],
      [550, '5.7.1 Relaying denied', 503, 'unavailable'],
      [450, '4.2.0 Try later', 503, 'unavailable'],
    ])('refused with %i %s gives %i', async (smtpCode, reply, status, error) => {
      const { one, mail } = await start();
      mail.state.recipientReply = [smtpCode, reply];
      expect(await one.requestCode(OWNER)).toMatchObject({ status, body: { error } });
    });
  });

  describe('deleting an account', () => {
    test("removes the user, all their tokens and their code, and nobody else's", async () => {
      const { one, db, signIn, codeFor } = await start();
      const [phone, tablet, other] = [
        await signIn(OWNER),
        await signIn(OWNER),
        await signIn(OTHER),
      ];
      const pending = await codeFor(OWNER);

      expect((await one.deleteAccount(phone.token)).status).toBe(204);

      const stored = JSON.stringify(await everyRow(db));
      expect(await db.$count(codes)).toBe(1);
      expect(stored).not.toContain(phone.user.id);
      expect((await one.deleteAccount(tablet.token)).status).toBe(401);
      expect((await one.verify(OWNER, pending)).status).toBe(401);
      expect((await signIn(OWNER)).user.id).not.toBe(phone.user.id);
      expect((await signIn(OTHER)).user).toEqual(other.user);
    });

    test('needs a token, which its stored hash is not', async () => {
      const { one, db, signIn } = await start();
      await signIn(OWNER);
      const [{ hash }] = await db.select().from(tokens);

      expect((await one.call('/account', { method: 'DELETE' })).status).toBe(401);
      expect((await one.deleteAccount(hash)).status).toBe(401);
      expect(await db.$count(users)).toBe(1);
    });

    test('accepts a JSON content type with no body', async () => {
      const { one, signIn } = await start();
      const { token } = await signIn(OWNER);
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      expect((await one.call('/account', { method: 'DELETE', headers })).status).toBe(204);
    });
  });

  describe('bad requests', () => {
    test.each([
      ['/auth/code', '{"email":"owner"}', 400, 'email'],
      ['/auth/code', '{"email":"a@example.com, b@example.com"}', 400, 'email'],
      ['/auth/code', '{"email":"a@example.com\\r\\nBcc: b@example.com"}', 400, 'email'],
      ['/auth/code', '{"email":', 400, 'JSON'],
      ['/auth/code', '', 400, 'empty'],
      ['/auth/verify', `{"email":"${OWNER}","code":"12345"}`, 400, 'code'],
      ['/auth/verify', `"${'x'.repeat(5000)}"`, 413, 'too large'],
    ])('%# names the cause and sends no mail', async (path, payload, status, cause) => {
      const { one, mail } = await start();
      expect(await one.post(path, payload)).toMatchObject({
        status,
        body: { error: 'invalid_request', message: expect.stringContaining(cause) },
      });
      expect(mail.inbox.size).toBe(0);
    });

    test('no JSON value gives a token or a server error', async () => {
      const { one } = await start(NO_LIMITS);
      const field = fc.oneof(fc.jsonValue(), fc.emailAddress(), fc.stringMatching(/^\d{6}$/));
      const body = fc.oneof(fc.jsonValue(), fc.record({ email: field, code: field }));
      await fc.assert(
        fc.asyncProperty(body, async (value) => {
          const { status } = await one.post('/auth/verify', JSON.stringify(value));
          expect([400, 401, 413]).toContain(status);
        }),
        { seed: 1, numRuns: 200 },
      );
    });
  });

  test('a page on another origin may make every call', async () => {
    const { one } = await start();
    const { headers } = await one.call('/account', {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'DELETE',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': expect.stringContaining('DELETE'),
      'access-control-allow-headers': 'authorization',
    });
  });
});
