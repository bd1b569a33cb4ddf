import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../db/database';

export async function healthRoute(app: FastifyInstance, { db }: { db: Database }) {
  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
