import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { prepareExport, shareExport } from '@/lib/export/share-export';
import { phoneStamp } from '@/lib/time/phone-clock';
import { withProgress } from '@/stores/transfer-store';

/** Makes the export, with progress, and offers it to the share sheet. */
export function useExport() {
  const locker = useLocker();
  const write = useDbWrite();
  return useAction(async () => {
    const now = phoneStamp();
    const zips = await withProgress('export', (report) => prepareExport(locker, now, report));
    if (zips) await write(() => shareExport(locker, zips, now));
  }).run;
}
