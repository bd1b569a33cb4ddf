import { prepareExport, shareExport } from '@/lib/export/share-export';
import { phoneStamp } from '@/lib/time/phone-clock';
import { clearNotice } from '@/stores/notice-store';
import { withProgress } from '@/stores/transfer-store';

import { useAccount } from './use-account';
import { useAction } from './use-action';
import { useLogWrite } from './use-log';

/** Makes the export, with progress, and offers it to the share sheet. */
export function useExport() {
  const log = useAccount();
  const write = useLogWrite();
  return useAction(async () => {
    clearNotice();
    const now = phoneStamp();
    const zips = await withProgress('export', (report) => prepareExport(log, now, report));
    if (zips) await write(() => shareExport(log, zips, now));
  }).run;
}
