import { ArchiveError, type Source } from '@rdt/archive';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { listDogs } from '@/lib/db/dogs';
import { findNamesakes } from '@/lib/db/join-dogs';
import { pickExports } from '@/lib/export/pick-exports';
import { IncompleteExport, restoreExport } from '@/lib/export/restore-export';
import { discardPickedFiles } from '@/lib/export/transfer-files';
import { t } from '@/lib/i18n';
import { describeRefusal, describeRestored, describeShortfall } from '@/lib/i18n/describe-restore';
import { useDogStore } from '@/stores/dog-store';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';
import { withProgress } from '@/stores/transfer-store';

import { useOfferToJoin } from './use-joining';

function showRefusal(error: unknown): null {
  if (!(error instanceof ArchiveError)) throw error;
  showNotice({ message: describeRefusal(error), isError: true });
  return null;
}

function agreesToTheRest(error: unknown) {
  if (!(error instanceof IncompleteExport)) throw error;
  return ask({
    title: t('settings.restore.incomplete.title'),
    message: describeShortfall(error.shortfall),
    choices: [{ answer: 'restore', label: t('settings.restore.incomplete.confirm') }],
  });
}

/** Lets the owner pick an export, merges it into the log, and says what came of it. */
export function useRestore(onRestored?: () => void) {
  const locker = useLocker();
  const write = useDbWrite();
  const offerToJoin = useOfferToJoin();

  const restore = (sources: Source[], acceptShortfall: boolean) =>
    withProgress('restore', (onProgress) =>
      write(async () => {
        const result = await restoreExport(locker, sources, { onProgress, acceptShortfall });
        if (result.dogId !== null) useDogStore.setState({ activeDogId: result.dogId });
        return result;
      }),
    );

  return useAction(async () => {
    const sources = await pickExports();
    if (sources.length === 0) return;
    const restored = await restore(sources, false)
      .catch(async (error: unknown) => (await agreesToTheRest(error)) && restore(sources, true))
      .finally(discardPickedFiles)
      .catch(showRefusal);
    if (!restored) return;
    onRestored?.();
    showNotice({ message: describeRestored(restored) });
    if (restored.counts.dogs === 0) return;
    // One at a time, because joining changes the profiles. Settings offers any others.
    const [pair] = findNamesakes(await listDogs(locker.db));
    if (pair) await offerToJoin(pair);
  }).run;
}
