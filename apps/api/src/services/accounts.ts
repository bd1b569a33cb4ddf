import { randomBytes, randomInt } from 'node:crypto';

import { type Account, CODE_LENGTH, CODE_MINUTES, CODE_TRIES } from '@rdt/core';
import { and, eq, gt, inArray, lt, not, sql } from 'drizzle-orm';

import type { Store } from '../db/database';
import { codes, tokens, users } from '../db/tables';
import { now, secondsFromNow } from '../db/time';
import { keyedHash, tokenHash } from './hash';

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

interface Session {
  token: string;
  user: Omit<Account, 'email'>;
}

export type Accounts = ReturnType<typeof createAccounts>;

/** Each operation is one SQL statement, so it is atomic across requests and instances. */
export function createAccounts({ db, hashAddress }: Store, secret: string) {
  return {
    /** Replaces the address's code. It never reads `users`, so it cannot reveal an account. */
    async keepCode(email: string, code: string): Promise<void> {
      const fresh = {
        hash: keyedHash(secret, email, code),
        tries: 0,
        used: false,
        expiresAt: secondsFromNow(CODE_MINUTES * 60),
      };
      await db
        .insert(codes)
        .values({ addressHash: hashAddress(email), ...fresh })
        .onConflictDoUpdate({ target: codes.addressHash, set: fresh });
    },

    /** Spends one try. The right code is used up, and gives a token for a new or known user. */
    async redeemCode(email: string, code: string): Promise<Session | null> {
      const token = randomBytes(32).toString('base64url');
      const addressHash = hashAddress(email);
      const usable = and(not(codes.used), lt(codes.tries, CODE_TRIES), gt(codes.expiresAt, now));

      // Parallel guesses queue on the row's lock, and each then sees what the one before it left.
      const guess = db.$with('guess').as(
        db
          .update(codes)
          .set({
            tries: sql`${codes.tries} + 1`,
            used: eq(codes.hash, keyedHash(secret, email, code)),
          })
          .where(and(eq(codes.addressHash, addressHash), usable))
          .returning({ used: codes.used }),
      );
      const account = db.$with('account').as(
        db
          .insert(users)
          .select(
            sql`select gen_random_uuid(), ${addressHash}, now() from ${guess} where ${guess.used}`,
          )
          .onConflictDoUpdate({ target: users.addressHash, set: { addressHash } })
          .returning(),
      );
      const issued = db
        .$with('issued')
        .as(
          db.insert(tokens).select(sql`select ${tokenHash(token)}, ${account.id} from ${account}`),
        );

      const [user] = await db.with(guess, account, issued).select().from(account);
      return user
        ? { token, user: { id: user.id, createdAt: user.createdAt.toISOString() } }
        : null;
    },

    /** Removes the token's user with all their tokens and codes. False for an unknown token. */
    async erase(token: string): Promise<boolean> {
      const owner = db
        .select({ id: tokens.userId })
        .from(tokens)
        .where(eq(tokens.hash, tokenHash(token)));
      const user = db
        .$with('erased_user')
        .as(
          db
            .delete(users)
            .where(inArray(users.id, owner))
            .returning({ addressHash: users.addressHash }),
        );
      const code = db
        .$with('erased_code')
        .as(db.delete(codes).where(inArray(codes.addressHash, db.select().from(user))));

      const erased = await db.with(user, code).select().from(user);
      return erased.length > 0;
    },
  };
}
