import { create } from 'zustand';

import { authApi } from '@/lib/auth/auth-api';
import { type Locker, repairLocker } from '@/lib/auth/locker';
import * as session from '@/lib/auth/session';
import { storedSession } from '@/lib/auth/stored-tokens';
import type { Salvaged } from '@/lib/db/repair/salvage';
import { readUser } from '@/lib/db/users';
import { keepErrors } from '@/lib/diagnostics/keep-errors';
import { noteErrorsWith, reportError } from '@/lib/diagnostics/report-error';
import { isDamage } from '@/lib/errors';
import { discardTransferFiles } from '@/lib/export/transfer-files';
import { showDistancesIn } from '@/lib/i18n/distance-unit';
import { stopTracking } from '@/lib/location/tracking';
import { sweepPhotos } from '@/lib/photos/sweep-photos';

import { useDogStore } from './dog-store';
import { clearFilter } from './filter-store';
import { moveOn } from './notice-store';
import { closeSheet } from './sheet-store';

export type SessionState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut' }
  | { status: 'damaged'; email: string }
  /** `salvaged` is there from a repair until the owner has seen what came of it. */
  | { status: 'signedIn'; locker: Locker; salvaged?: Salvaged };

export const useSessionStore = create<SessionState>(() => ({ status: 'opening' }));

const become = (state: SessionState) => useSessionStore.setState(state, true);

function showDamage(email: string) {
  closeSheet();
  become({ status: 'damaged', email });
}

async function enter(locker: Locker, salvaged?: Salvaged) {
  const user = await readUser(locker.db);
  useDogStore.setState({ activeDogId: user?.activeDogId ?? null });
  showDistancesIn(user?.distanceUnit ?? 'metres');
  keepErrors(locker.db);
  become({ status: 'signedIn', locker, salvaged });
  void locker.db.damage.then(() => {
    if (useSessionStore.getState().status === 'signedIn') showDamage(locker.email);
  });
  // The app may have been closed with a photo chosen but not saved, or during a restore.
  await sweepPhotos(locker).catch(reportError);
}

export async function launch(): Promise<void> {
  discardTransferFiles();
  try {
    const locker = await session.resumeSession();
    if (locker) return await enter(locker);
    await stopTracking();
    become({ status: 'signedOut' });
  } catch (error) {
    const owner = isDamage(error) && (await storedSession.read());
    if (owner) showDamage(owner.email);
    else become({ status: 'failed', error });
  }
}

export async function repairAccount(email: string): Promise<void> {
  const { locker, salvaged } = await repairLocker(email);
  moveOn();
  await enter(locker, salvaged);
}

export const leaveRepair = () => useSessionStore.setState({ salvaged: undefined });

export async function unlockWithCode(
  email: string,
  code: string,
  signal?: AbortSignal,
): Promise<void> {
  try {
    await enter(await session.unlockWithCode(authApi, email, code, signal));
  } catch (error) {
    if (!isDamage(error)) throw error;
    showDamage(email);
  }
}

/** Takes the screens down first, so that nothing reads the log while it closes. */
async function endSession(end: () => Promise<void>) {
  closeSheet();
  noteErrorsWith(null);
  clearFilter();
  become({ status: 'opening' });
  try {
    await stopTracking();
    await end();
    become({ status: 'signedOut' });
  } catch (error) {
    become({ status: 'failed', error });
  }
}

export const lockAccount = (email: string) => endSession(() => session.lockAccount(email));

export const eraseAccount = (email: string) => endSession(() => session.eraseAccount(email));
