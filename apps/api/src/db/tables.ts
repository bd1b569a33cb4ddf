import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  addressHash: text('address_hash').notNull().unique('users_email_unique'),
  createdAt: instant('created_at').defaultNow(),
});

/** Tokens do not expire: a phone needs its token only to delete the account, maybe years on. */
export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index('tokens_user_id').on(table.userId)],
);

/** The latest code of each address. */
export const codes = pgTable('codes', {
  addressHash: text('address_hash').primaryKey(),
  hash: text('hash').notNull(),
  tries: integer('tries').notNull(),
  used: boolean('used').notNull(),
  expiresAt: instant('expires_at'),
});

/** Rate limit counters. A key is a keyed hash, so no client or e-mail address is kept here. */
export const counters = pgTable('counters', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: instant('expires_at'),
});

/** One row: see address-key.ts. Until it exists, the `address_hash` columns hold addresses. */
export const addressKey = pgTable('address_key', {
  key: text('key').primaryKey(),
  /** Tells whether ADDRESS_KEY is the one that was used before. */
  outerCheck: text('outer_check'),
});
