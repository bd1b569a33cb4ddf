import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { useAction } from '@/hooks/ui/use-action';
import { putOffBackupReminder, readBackupReminder } from '@/lib/db/backup-reminder';

export function useBackupReminder() {
  const write = useDbWrite();
  const { data: due } = useDbQuery(queryKeys.exportOverdue, readBackupReminder);
  return { due, putOff: useAction(() => write(putOffBackupReminder)).run };
}
