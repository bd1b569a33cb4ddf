import { create } from 'zustand';

import { type AccountLog, discardCopies } from '@/lib/auth/account-log';
import { authApi } from '@/lib/auth/auth-api';
import * as session from '@/lib/auth/session';
import { readUser } from '@/lib/db/users';
import { keepErrorLog } from '@/lib/diagnostics/keep-error-log';
import { noteErrorsWith, reportError } from '@/lib/diagnostics/report-error';
import { stopTracking } from '@/lib/location/tracking';
import { sweepPhotos } from '@/lib/photos/sweep-photos';

import { useDogStore } from './dog-store';
import { clearFilter } from './filter-store';
import { clearNotice } from './notice-store';
import { closeSheet } from './sheet-store';

export type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; deletionOwed: boolean }
  | { status: 'signedIn'; log: AccountLog };

export const useSessionStore = create<SessionState>(() => ({ status: 'opening' }));

const become = (state: SessionState) => useSessionStore.setState(state, true);

async function enter(log: AccountLog) {
  useDogStore.setState({ activeDogId: (await readUser(log.db))?.activeDogId ?? null });
  keepErrorLog(log.db);
  become({ status: 'signedIn', log });
  // The app may have been closed with a photo chosen but not saved, or during a restore.
  await sweepPhotos(log).catch(reportError);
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
    const log = await session.resumeSession();
    if (log) return await enter(log);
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

export const signIn = async (email: string, code: string): Promise<void> =>
  enter(await session.signIn(authApi, email, code));

/** Takes the screens down first, so that nothing reads the log while it closes. */
async function endSession(end: () => Promise<void>) {
  clearNotice();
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

export const signOut = (email: string) => endSession(() => session.signOut(email));

export const eraseAccount = (email: string) => endSession(() => session.eraseAccount(email));
