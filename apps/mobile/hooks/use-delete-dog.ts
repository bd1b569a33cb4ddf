import type { Dog } from '@rdt/core';

import { deleteDog } from '@/lib/db/dogs';
import { t } from '@/lib/i18n';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

import { useAccount } from './use-account';
import { useAction } from './use-action';
import { useLogWrite } from './use-log';

/** Asks, then deletes the dog with everything of theirs. */
export function useDeleteDog(onDeleted?: () => void) {
  const log = useAccount();
  const write = useLogWrite();
  return useAction(async ({ id, name }: Dog) => {
    const confirmed = await ask({
      title: t('dogs.deleteTitle', { name }),
      message: t('dogs.deleteMessage', { name }),
      choices: [{ answer: 'delete', label: t('dogs.deleteConfirm', { name }), destructive: true }],
    });
    if (!confirmed) return;
    await write(async (db) => {
      await deleteDog(db, id);
      onDeleted?.();
    });
    await sweepPhotos(log);
    showNotice({ message: t('dogs.deleted', { name }) });
  }).run;
}
