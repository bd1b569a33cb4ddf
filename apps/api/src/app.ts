import cors from '@fastify/cors';
import { MINUTE, SECOND } from '@rdt/core';
import { fastify } from 'fastify';

import type { Config } from './config';
import type { Store } from './db/database';
import { reasonOf } from './errors';
import { authRoutes } from './routes/auth';
import { replyToFailure } from './routes/failures';
import { healthRoute } from './routes/health';
import { webRoutes } from './routes/web';
import { createAccounts } from './services/accounts';
import { createLimiter, PROXY_ADVICE } from './services/limiter';
import type { Mailer } from './services/mailer';
import { clearExpired } from './services/sweep';

interface Parts {
  config: Config;
  store: Store;
  mailer: Mailer;
  /** The folder of the web build, to serve at `/`. */
  webRoot?: string;
}

export function createApp({ config, store, mailer, webRoot }: Parts) {
  const { db } = store;
  const app = fastify({
    logger: { level: config.logLevel },
    trustProxy: config.trustedProxies ?? false,
    bodyLimit: 2048,
    requestTimeout: 30 * SECOND,
  });

  // Many clients send a JSON content type with every request, also one with no body.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.setErrorHandler(replyToFailure);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'not_found' }));
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  let warned = false;
  app.addHook('onRequest', async ({ headers, ip, socket }) => {
    if (warned || !headers['x-forwarded-for'] || ip !== socket.remoteAddress) return;
    warned = true;
    app.log.warn(`A request came through a proxy that is not trusted. ${PROXY_ADVICE}`);
  });

  // A connection that is kept alive after its last reply would hold up the shutdown.
  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', async (_request, reply) => {
    if (closing) reply.header('connection', 'close');
  });

  // Any origin may call: there are no cookies, so a page gains nothing from its visitor.
  app.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['Retry-After'] });
  app.register(authRoutes, {
    accounts: createAccounts(store, config.secret),
    limit: createLimiter(db, config, app.log),
    mailer,
  });
  app.register(healthRoute, { db });
  if (webRoot) app.register(webRoutes, { root: webRoot, apiOrigin: config.apiOrigin });

  const sweep = () =>
    clearExpired(db).catch((error) => app.log.error(`Expired rows remain: ${reasonOf(error)}`));
  const sweeper = setInterval(sweep, 5 * MINUTE).unref();
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(sweeper));

  return app;
}
