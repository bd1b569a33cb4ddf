import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { ask } from '@/stores/question-store';
import { lockAccount } from '@/stores/session-store';

import { useLocker } from './use-locker';

/** Asks first, since getting back in needs a connection. */
export async function askToSignOut(email: string): Promise<void> {
  const confirmed = await ask({
    title: t('settings.signOut.title'),
    message: t('settings.signOut.message', { email }),
    choices: [{ answer: 'signOut', label: t('settings.signOut.confirm') }],
  });
  if (confirmed) await lockAccount(email);
}

export function useSignOut() {
  const { email } = useLocker();
  return useAction(() => askToSignOut(email)).run;
}
