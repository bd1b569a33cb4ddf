import type { Dog } from '@rdt/core';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { deleteDog } from '@/lib/db/dogs';
import { t } from '@/lib/i18n';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

/** Asks, then deletes the dog with everything of theirs. */
export function useDogRemoval(onDeleted?: () => void) {
  const locker = useLocker();
  const write = useDbWrite();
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
    await sweepPhotos(locker);
    showNotice({ message: t('dogs.deleted', { name }) });
  }).run;
}
