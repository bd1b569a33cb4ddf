import { t } from '@/lib/i18n';
import { ask } from '@/stores/question-store';
import { signOut } from '@/stores/session-store';

import { useAccount } from './use-account';
import { useAction } from './use-action';

/** Asks first, since getting back in needs a connection. */
export function useSignOut() {
  const { email } = useAccount();
  return useAction(async () => {
    const confirmed = await ask({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message', { email }),
      choices: [{ answer: 'signOut', label: t('settings.signOut.confirm') }],
    });
    if (confirmed) await signOut(email);
  }).run;
}
