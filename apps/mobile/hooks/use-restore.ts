import { ArchiveError } from '@rdt/archive';

import { pickExports } from '@/lib/export/pick-exports';
import { restoreLog } from '@/lib/export/restore-log';
import { discardTransferFiles } from '@/lib/export/transfer-files';
import { describeRefusal, describeRestored } from '@/lib/i18n/describe-restore';
import { useDogStore } from '@/stores/dog-store';
import { clearNotice, showNotice } from '@/stores/notice-store';
import { withProgress } from '@/stores/transfer-store';

import { useAccount } from './use-account';
import { useAction } from './use-action';
import { useLogWrite } from './use-log';

function showRefusal(error: unknown): null {
  if (!(error instanceof ArchiveError)) throw error;
  showNotice({ message: describeRefusal(error), isError: true });
  return null;
}

/** Lets the owner pick an export, merges it into the log, and says what came of it. */
export function useRestore(onRestored?: () => void) {
  const log = useAccount();
  const write = useLogWrite();
  return useAction(async () => {
    const sources = await pickExports();
    if (sources.length === 0) return;
    clearNotice();
    const restored = await withProgress('restore', (report) =>
      write(async () => {
        const result = await restoreLog(log, sources, Date.now(), report);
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
