import type { Dog } from '@rdt/core';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { deleteDog } from '@/lib/db/dogs';
import { readDogCounts } from '@/lib/db/record-counts';
import { reportError } from '@/lib/diagnostics/report-error';
import { t } from '@/lib/i18n';
import { describeDogCounts } from '@/lib/i18n/describe-counts';
import { joinFacts } from '@/lib/i18n/format';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

/** Asks, with what the dog has logged, then deletes it all. Given several dogs, it first asks which. */
export function useDogRemoval(onDeleted?: () => void) {
  const locker = useLocker();
  const write = useDbWrite();

  async function choose(dogs: Dog[]) {
    const choices = await Promise.all(
      dogs.map(async ({ id, name }) => {
        const counts = describeDogCounts(await readDogCounts(locker.db, id));
        return { answer: id, label: joinFacts(name, counts), destructive: true, name, counts };
      }),
    );
    const id =
      dogs.length > 1 ? await ask({ title: t('settings.whichDog'), choices }) : dogs[0]?.id;
    return choices.find(({ answer }) => answer === id);
  }

  return useAction(async (...dogs: Dog[]) => {
    const chosen = await choose(dogs);
    if (!chosen) return;
    const { answer: id, name, counts } = chosen;
    const confirmed = await ask({
      title: t('dogs.deleteTitle', { name }),
      message: t('dogs.deleteMessage', { name, counts }),
      choices: [{ answer: 'delete', label: t('dogs.deleteConfirm', { name }), destructive: true }],
    });
    if (!confirmed) return;
    await write(async (db) => {
      await deleteDog(db, id);
      onDeleted?.();
    });
    await sweepPhotos(locker).catch(reportError);
    showNotice({ message: t('dogs.deleted', { name }) });
  }).run;
}
