import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

interface Options {
  root: string;
  /** Where the app signs in, if that is not the page's own origin. */
  apiOrigin: string | undefined;
}

/** Expo puts a hash of the content in these names, so they can be cached for good. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function webRoutes(app: FastifyInstance, { root, apiOrigin = '' }: Options) {
  const policy = [
    "default-src 'self'",
    // SQLite is WebAssembly, and React Native for Web writes its styles into the page.
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    // Photos and export files are data and blob URLs.
    "img-src 'self' data: blob:",
    `connect-src 'self' data: blob: ${apiOrigin}`.trim(),
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode < 400 && HASHED_NAME.test(request.url.replace(/\?.*/, ''));
    reply.headers({
      'cache-control': lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      'content-security-policy': policy,
      'referrer-policy': 'no-referrer',
    });
  });

  await app.register(fastifyStatic, { root });
}
