import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery, useDbWrite } from '@/hooks/data/use-db';
import { showFailure } from '@/hooks/ui/use-action';
import { setDiagnostics } from '@/lib/db/error-log';
import { type LocalUser, readUser, type Settings, updateSettings } from '@/lib/db/users';
import { showDistancesIn } from '@/lib/i18n/distance-unit';

export type { LocalUser };

/** The owner and their settings. */
export const useUser = () => useDbQuery(queryKeys.user, readUser);

/** Returns a function that changes one setting. As a `useAction`, it would drop a tap on the next. */
export function useSettings() {
  const write = useDbWrite();
  return (change: Partial<Settings>) =>
    write(async (db) => {
      if (change.diagnosticsOptIn === undefined) await updateSettings(db, change);
      else await setDiagnostics(db, change.diagnosticsOptIn);
      if (change.distanceUnit) showDistancesIn(change.distanceUnit);
    }).catch(showFailure);
}
