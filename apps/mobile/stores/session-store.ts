import { create } from 'zustand';

import { authApi } from '@/lib/auth/auth-api';
import { discardCopies, type Locker } from '@/lib/auth/locker';
import * as session from '@/lib/auth/session';
import { readUser } from '@/lib/db/users';
import { keepErrors } from '@/lib/diagnostics/keep-errors';
import { noteErrorsWith, reportError } from '@/lib/diagnostics/report-error';
import { stopTracking } from '@/lib/location/tracking';
import { sweepPhotos } from '@/lib/photos/sweep-photos';

import { useDogStore } from './dog-store';
import { clearFilter } from './filter-store';
import { closeSheet } from './sheet-store';

export type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; deletionOwed: boolean }
  | { status: 'signedIn'; locker: Locker };

export const useSessionStore = create<SessionState>(() => ({ status: 'opening' }));

const become = (state: SessionState) => useSessionStore.setState(state, true);

async function enter(locker: Locker) {
  useDogStore.setState({ activeDogId: (await readUser(locker.db))?.activeDogId ?? null });
  keepErrors(locker.db);
  become({ status: 'signedIn', locker });
  // The app may have been closed with a photo chosen but not saved, or during a restore.
  await sweepPhotos(locker).catch(reportError);
}

/** Tells the server of a deletion that it missed, and the owner if it still cannot be reached. */
async function leave() {
  become({ status: 'signedOut', deletionOwed: false });
  await session.settleOwedDeletion(authApi).catch(() => {
    if (useSessionStore.getState().status !== 'signedOut') return;
    become({ status: 'signedOut', deletionOwed: true });
  });
}

export async function launch(): Promise<void> {
  discardCopies();
  try {
    const locker = await session.resumeSession();
    if (locker) return await enter(locker);
    await stopTracking();
    await leave();
  } catch (error) {
    become({ status: 'failed', error });
  }
}

export async function requestCode(email: string): Promise<void> {
  await session.requestCode(authApi, email);
  become({ status: 'signedOut', deletionOwed: false });
}

export const unlockWithCode = async (email: string, code: string): Promise<void> =>
  enter(await session.unlockWithCode(authApi, email, code));

/** Takes the screens down first, so that nothing reads the log while it closes. */
async function endSession(end: () => Promise<void>) {
  closeSheet();
  noteErrorsWith(null);
  clearFilter();
  become({ status: 'opening' });
  try {
    await stopTracking();
    await end();
  } catch (error) {
    return become({ status: 'failed', error });
  }
  await leave();
}

export const lockAccount = (email: string) => endSession(() => session.lockAccount(email));

export const eraseAccount = (email: string) => endSession(() => session.eraseAccount(email));
