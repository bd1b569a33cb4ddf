import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useForeground } from '@/hooks/time/use-clock';
import { authApi, type DeletionReply } from '@/lib/auth/auth-api';
import { settleOwedDeletion } from '@/lib/auth/session';
import { owedDeletion } from '@/lib/auth/stored-tokens';

/** What is known of the server's side of an account that was erased on this phone. */
export type DeletionState = DeletionReply | 'asking' | 'unreached';

/** Tells the server of such an account: now, on each return to the app, and whenever asked. */
export function useOwedDeletion() {
  const [state, setState] = useState<DeletionState | null>(null);
  const underWay = useRef<Promise<void> | null>(null);

  async function ask() {
    if ((await owedDeletion.read()) === null) return;
    setState('asking');
    try {
      setState(await settleOwedDeletion(authApi));
    } catch (error) {
      setState('unreached');
      throw error;
    }
  }

  // One request at a time: a second would find the token gone, and could not know why.
  function settle(): Promise<void> {
    const request = underWay.current ?? ask().finally(() => (underWay.current = null));
    underWay.current = request;
    return request;
  }

  /** A failure shows in `state`. */
  const retry = () => void settle().catch(() => undefined);
  const start = useEffectEvent(retry);
  useEffect(() => start(), []);
  useForeground(retry);

  return { state, settle, retry };
}
