import { useEffect } from 'react';

import { t } from '@/lib/i18n';
import { clearConfirmation } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

import { useBackButton } from './use-back-button';

/** Returns the form's way back, which asks first if that would lose changes. */
export function useLeaveForm(isDirty: boolean, leave: () => void): () => void {
  async function askAndLeave() {
    const answer =
      !isDirty ||
      (await ask({
        title: t('common.discard.title'),
        choices: [{ answer: 'discard', label: t('common.discard.confirm'), destructive: true }],
        cancelLabel: t('common.discard.cancel'),
      }));
    if (answer) leave();
  }
  useBackButton(askAndLeave);
  useEffect(() => clearConfirmation(), []);
  return askAndLeave;
}
