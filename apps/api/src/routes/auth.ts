import { domainToASCII } from 'node:url';

import { codeRequestSchema, verifyRequestSchema } from '@rdt/core';
import type { FastifyInstance } from 'fastify';

import { UndeliverableError } from '../errors';
import { type Accounts, newCode } from '../services/accounts';
import type { Limiter } from '../services/limiter';
import { MAIL_DEADLINE, type Mailer } from '../services/mailer';

interface Services {
  accounts: Accounts;
  limit: Limiter;
  mailer: Mailer;
}

/** An international domain has several spellings, which are one account with one allowance. */
const mailboxOf = (email: string) =>
  email.replace(/[^@]+$/, (domain) => domainToASCII(domain) || domain);

export async function authRoutes(app: FastifyInstance, { accounts, limit, mailer }: Services) {
  app.post('/auth/code', async (request, reply) => {
    const { email } = codeRequestSchema.parse(request.body);
    const deadline = AbortSignal.timeout(MAIL_DEADLINE);
    const mailbox = mailboxOf(email);
    const giveBack = await limit('code', request.ip, mailbox);
    const code = newCode();
    try {
      await mailer.sendCode(email, code, deadline);
    } catch (error) {
      await giveBack.address();
      // Else a client could have the mail server try wrong addresses without end.
      if (!(error instanceof UndeliverableError)) await giveBack.client();
      throw error;
    }
    // Only now, so that a mail that fails leaves the last code working.
    await accounts.keepCode(mailbox, code);
    return reply.code(204).send();
  });

  app.post('/auth/verify', async (request, reply) => {
    const { email, code } = verifyRequestSchema.parse(request.body);
    const mailbox = mailboxOf(email);
    await limit('guess', request.ip, mailbox);
    const session = await accounts.redeemCode(mailbox, code);
    if (!session) return reply.code(401).send({ error: 'invalid_code' });
    return { ...session, user: { ...session.user, email } };
  });

  app.delete('/account', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token && (await accounts.erase(token))) return reply.code(204).send();
    return reply.code(401).header('www-authenticate', 'Bearer').send({ error: 'invalid_token' });
  });
}
