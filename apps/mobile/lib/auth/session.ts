import { ensureUser, readUser } from '../db/users';
import type { AuthApi, DeletionReply } from './auth-api';
import { closeLocker, eraseLocker, type Locker, openLocker } from './locker';
import { awaitedCode, owedDeletion, storedSession } from './stored-tokens';

/** The signed-in account's log, or null. It never touches the network. */
export async function resumeSession(): Promise<Locker | null> {
  const session = await storedSession.read();
  if (!session) return null;
  if ((await owedDeletion.read()) === session.token) {
    // The app was closed in the middle of a deletion.
    await eraseAccount(session.email);
    return null;
  }
  const locker = await openLocker(session.email);
  if (await readUser(locker.db)) return locker;
  // The iOS keychain outlives an uninstall, which took the log with it.
  await lockAccount(session.email);
  return null;
}

/** Finishes an account deletion that the server has not heard of yet. */
export async function settleOwedDeletion(api: AuthApi): Promise<DeletionReply | null> {
  const token = await owedDeletion.read();
  if (token === null) return null;
  const reply = await api.deleteAccount(token);
  await owedDeletion.write(null);
  return reply;
}

/** Signs nobody in if `signal` is aborted by the time that the server answers. */
export async function unlockWithCode(
  api: AuthApi,
  email: string,
  code: string,
  signal?: AbortSignal,
): Promise<Locker> {
  const { token, user } = await api.verify(email, code);
  if (signal?.aborted) throw new Error('The sign-in was given up');
  // First, so that a log which cannot be opened is repaired as a signed-in owner's.
  await storedSession.write({ email, token });
  await awaitedCode.write(null);
  const locker = await openLocker(email);
  await ensureUser(locker.db, { ...user, email });
  return locker;
}

/** Locks the log. It stays on the phone for the next sign-in with the same address. */
export async function lockAccount(email: string): Promise<void> {
  await storedSession.write(null);
  await closeLocker(email);
}

/** Wipes the phone's copy at once. `settleOwedDeletion` then tells the server. */
export async function eraseAccount(email: string): Promise<void> {
  const session = await storedSession.read();
  // First, so that a deletion which is cut short is finished at the next launch.
  if (session) await owedDeletion.write(session.token);
  await eraseLocker(email);
  await storedSession.write(null);
}
