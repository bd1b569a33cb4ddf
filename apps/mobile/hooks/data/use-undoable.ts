import type { Database } from '@/lib/db/database';
import { t } from '@/lib/i18n';
import { type Notice, showNotice } from '@/stores/notice-store';

import { useDbWrite } from './use-db';

/** Returns a function that confirms a change, with "Undo" to reverse it. */
export function useUndoable() {
  const write = useDbWrite();
  return (notice: Omit<Notice, 'action'>, reverse: (db: Database) => Promise<unknown>) => {
    const run = async () => {
      await write(reverse);
      showNotice({ message: t('reactions.undone') });
    };
    showNotice({ ...notice, action: { label: t('common.undo'), run } });
  };
}
