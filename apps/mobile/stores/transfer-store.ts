import { create } from 'zustand';

export interface Transfer {
  kind: 'export' | 'restore';
  percent: number;
  cancel: () => void;
}

export const useTransferStore = create<{ transfer: Transfer | null }>(() => ({ transfer: null }));

const CANCELLED = new Error('Cancelled');

/**
 * Shows the progress of `work` over the screen. Once the owner cancels, `report` throws to stop the
 * work, and the result is null.
 */
export async function withProgress<T>(
  kind: Transfer['kind'],
  work: (report: (progress: number) => void) => Promise<T>,
): Promise<T | null> {
  let cancelled = false;
  const cancel = () => void (cancelled = true);
  function report(progress: number) {
    if (cancelled) throw CANCELLED;
    const percent = Math.floor(progress * 100);
    if (percent === useTransferStore.getState().transfer?.percent) return;
    useTransferStore.setState({ transfer: { kind, percent, cancel } });
  }
  try {
    report(0);
    return await work(report);
  } catch (error) {
    if (error === CANCELLED) return null;
    throw error;
  } finally {
    useTransferStore.setState({ transfer: null });
  }
}
