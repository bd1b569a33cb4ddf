import { useLocker } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { listDrafts } from '@/lib/db/drafts';
import { t } from '@/lib/i18n';
import { phoneStamp } from '@/lib/time/phone-clock';
import { showNotice } from '@/stores/notice-store';
import { ask } from '@/stores/question-store';
import { withProgress } from '@/stores/transfer-store';

/** Home can offer an export, but a launch should not wait for the zip and CSV libraries. */
const loadExporter = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@/lib/export/share-export') as typeof import('@/lib/export/share-export');

const agreesToLeaveOut = (count: number) =>
  ask({
    title: t('settings.export.drafts.title', { count }),
    message: t('settings.export.drafts.message', { count }),
    choices: [{ answer: 'export', label: t('settings.export.drafts.confirm', { count }) }],
  });

/** Makes the export, with progress, and sends it on its way. */
export function useExport(to: 'shareSheet' | 'folder' = 'shareSheet') {
  const locker = useLocker();
  const write = useDbWrite();
  return useAction(async () => {
    const drafts = await listDrafts(locker.db);
    if (drafts.length > 0 && !(await agreesToLeaveOut(drafts.length))) return;
    const { prepareExport, saveExport, shareExport } = loadExporter();
    const now = phoneStamp();
    const zips = await withProgress('export', (report) => prepareExport(locker, now, report));
    if (!zips) return;
    if (to === 'shareSheet') await write(() => shareExport(locker, zips, now));
    else if (await write(() => saveExport(locker, zips, now))) {
      showNotice({ message: t('settings.export.saved') });
    }
  }).run;
}
