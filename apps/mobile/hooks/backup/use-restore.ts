import { ArchiveError } from '@rdt/archive';

import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { pickExports } from '@/lib/export/pick-exports';
import { restoreExport } from '@/lib/export/restore-export';
import { discardTransferFiles } from '@/lib/export/transfer-files';
import { describeRefusal, describeRestored } from '@/lib/i18n/describe-restore';
import { useDogStore } from '@/stores/dog-store';
import { showNotice } from '@/stores/notice-store';
import { withProgress } from '@/stores/transfer-store';

function showRefusal(error: unknown): null {
  if (!(error instanceof ArchiveError)) throw error;
  showNotice({ message: describeRefusal(error), isError: true });
  return null;
}

/** Lets the owner pick an export, merges it into the log, and says what came of it. */
export function useRestore(onRestored?: () => void) {
  const locker = useLocker();
  const write = useDbWrite();
  return useAction(async () => {
    const sources = await pickExports();
    if (sources.length === 0) return;
    const restored = await withProgress('restore', (report) =>
      write(async () => {
        const result = await restoreExport(locker, sources, Date.now(), report);
        if (result.dogId !== null) useDogStore.setState({ activeDogId: result.dogId });
        return result;
      }),
    )
      .finally(discardTransferFiles)
      .catch(showRefusal);
    if (!restored) return;
    onRestored?.();
    showNotice({ message: describeRestored(restored) });
  }).run;
}
