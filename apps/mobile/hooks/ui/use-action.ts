import { useRef, useState } from 'react';

import { reportError } from '@/lib/diagnostics/report-error';
import { describeError } from '@/lib/i18n/describe-error';
import { showNotice } from '@/stores/notice-store';

export function showFailure(error: unknown): void {
  reportError(error);
  showNotice({ message: describeError(error), isError: true });
}

/**
 * What a button does: it runs once however often it is tapped meanwhile, and never fails unseen.
 * A failure shows as a notice or, with `inline`, comes back as `error` for the form to show.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown> | void,
  { inline = false } = {},
) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      if (inline) {
        reportError(failure);
        setError(describeError(failure));
      } else showFailure(failure);
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error };
}
