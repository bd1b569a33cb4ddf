import { SECOND } from '@rdt/core';

import { noteError, reportError } from './report-error';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function reportUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The usual handler ends the app, so the note gets a moment to reach the disk first.
    const patience = new Promise((resolve) => setTimeout(resolve, SECOND / 2));
    void Promise.race([noteError(error), patience]).then(() => handle(error, isFatal));
  });
  // In development React Native tracks rejections itself, to show them.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError(error),
  });
}
