import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { keyedHash } from '../services/hash';
import type { Database } from './database';
import { addressKey, codes, users } from './tables';

/** Replaces each stored address, or hash of one, with its hash under `key`. */
async function hashStored(tx: Database, key: string) {
  for (const table of [users, codes]) {
    const old = (await tx.select({ value: table.addressHash }).from(table)).map((row) => row.value);
    const hashed = JSON.stringify(Object.fromEntries(old.map((it) => [it, keyedHash(key, it)])));
    await tx.execute(sql`update ${table} set address_hash = hashed.value
      from json_each_text(${hashed}::json) as hashed where hashed.key = address_hash`);
    // Writes the table and its index to new files, without the old and deleted rows.
    await tx.execute(
      sql`alter table ${table} alter address_hash type text using address_hash || ''`,
    );
  }
}

/**
 * An address is hashed under a random key in the database, which needs no setting and outlasts a
 * change of AUTH_SECRET. With ADDRESS_KEY, that hash is hashed again. Whichever of the two is new
 * is applied here to what is stored, and `rehashed` says so.
 */
export const settleAddressKey = (db: Database, outerKey: string | undefined) =>
  db.transaction(async (tx) => {
    const [stored] = await tx.select().from(addressKey);
    const key = stored?.key ?? randomBytes(32).toString('base64url');
    const outerCheck = outerKey ? keyedHash(outerKey, key) : null;
    if (stored?.outerCheck && stored.outerCheck !== outerCheck) {
      throw new Error('Its accounts are stored under an ADDRESS_KEY. Set the same one again.');
    }

    const keys = outerKey ? [key, outerKey] : [key];
    const fresh = keys.slice(!stored ? 0 : stored.outerCheck ? 2 : 1);
    for (const each of fresh) await hashStored(tx, each);
    await tx
      .insert(addressKey)
      .values({ key, outerCheck })
      .onConflictDoUpdate({ target: addressKey.key, set: { outerCheck } });

    const hashAddress = (email: string) =>
      keys.reduce((value, each) => keyedHash(each, value), email);
    return { hashAddress, rehashed: fresh.length > 0 };
  });
