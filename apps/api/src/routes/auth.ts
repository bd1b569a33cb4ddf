import { codeRequestSchema, verifyRequestSchema } from '@rdt/core';
import type { FastifyInstance } from 'fastify';

import type { Accounts } from '../services/accounts';
import type { Limiter } from '../services/limiter';
import type { Mailer } from '../services/mailer';

interface Services {
  accounts: Accounts;
  limit: Limiter;
  mailer: Mailer;
}

export async function authRoutes(app: FastifyInstance, { accounts, limit, mailer }: Services) {
  app.post('/auth/code', async (request, reply) => {
    const { email } = codeRequestSchema.parse(request.body);
    await limit('code', request.ip, email);
    await mailer.sendCode(email, await accounts.issueCode(email));
    return reply.code(204).send();
  });

  app.post('/auth/verify', async (request, reply) => {
    const { email, code } = verifyRequestSchema.parse(request.body);
    await limit('guess', request.ip, email);
    const session = await accounts.redeemCode(email, code);
    return session ?? reply.code(401).send({ error: 'invalid_code' });
  });

  app.delete('/account', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token && (await accounts.erase(token))) return reply.code(204).send();
    return reply.code(401).header('www-authenticate', 'Bearer').send({ error: 'invalid_token' });
  });
}
