import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useDogs } from '@/hooks/dogs/use-dogs';
import { useAction } from '@/hooks/ui/use-action';
import { findNamesakes, joinDogs, type Namesakes } from '@/lib/db/join-dogs';
import { readDogCounts } from '@/lib/db/record-counts';
import { reportError } from '@/lib/diagnostics/report-error';
import { t } from '@/lib/i18n';
import { describeDogCounts } from '@/lib/i18n/describe-counts';
import { sweepPhotos } from '@/lib/photos/sweep-photos';
import { phoneStamp } from '@/lib/time/phone-clock';
import { useDogStore } from '@/stores/dog-store';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';

/** Returns a function that asks whether two dogs of one name are the same, and joins them if so. */
export function useOfferToJoin() {
  const locker = useLocker();
  const write = useDbWrite();
  return async (pair: Namesakes) => {
    const [{ id, name }, newer] = pair;
    const countsOf = async (dogId: string) =>
      describeDogCounts(await readDogCounts(locker.db, dogId));
    const agreed = await ask({
      title: t('settings.join.title', { name }),
      message: t('settings.join.message', {
        older: await countsOf(id),
        newer: await countsOf(newer.id),
      }),
      choices: [{ answer: 'join', label: t('settings.join.confirm') }],
      cancelLabel: t('settings.join.cancel'),
    });
    if (!agreed) return;
    const obstacle = await write(async (db) => {
      const result = await joinDogs(db, pair, phoneStamp());
      if (!result) useDogStore.setState({ activeDogId: id });
      return result;
    });
    await sweepPhotos(locker).catch(reportError);
    showNotice({
      message: t(`settings.join.${obstacle ?? 'done'}`, { name }),
      isError: obstacle !== null,
    });
  };
}

/** For Settings: null unless two dogs share a name. */
export function useJoining() {
  const [pair] = findNamesakes(useDogs());
  const offer = useAction(useOfferToJoin()).run;
  return pair ? { name: pair[0].name, offer: () => offer(pair) } : null;
}
