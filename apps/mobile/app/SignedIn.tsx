import { MINUTE, readStamp } from '@rdt/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { renderFollowUp } from '@/components/reactions/FollowUp';
import { QuickReactionSheet } from '@/components/reactions/QuickReactionSheet';
import { TransferCover } from '@/components/settings/TransferCover';
import { CannotOpen } from '@/components/shell/CannotOpen';
import { Covered, FollowUpContext } from '@/components/ui';
import { queryKeys } from '@/hooks/query-keys';
import { AccountContext } from '@/hooks/use-account';
import { DogsContext } from '@/hooks/use-dogs';
import { useLogQuery } from '@/hooks/use-log';
import { useNow } from '@/hooks/use-now';
import { TodayContext } from '@/hooks/use-today';
import { useWalkUpkeep } from '@/hooks/use-walk-upkeep';
import type { AccountLog } from '@/lib/auth/account-log';
import { listDogs } from '@/lib/db/dogs';
import { phoneStamp } from '@/lib/time/phone-clock';
import { useSheetStore } from '@/stores/sheet-store';

import { AppDrawer } from './AppDrawer';
import { FirstDogScreen } from './FirstDogScreen';

// The log is on the phone and changes only through writes, which invalidate what was read.
const QUERY_DEFAULTS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

function TodayProvider({ children }: { children: ReactNode }) {
  const today = readStamp(phoneStamp(useNow(MINUTE))).day;
  return <TodayContext value={today}>{children}</TodayContext>;
}

function Screens() {
  useWalkUpkeep();
  const { data: dogs, error, refetch } = useLogQuery(queryKeys.dogs, listDogs);
  const sheet = useSheetStore((state) => state.open);

  if (!dogs) return error && <CannotOpen error={error} onRetry={refetch} />;
  if (dogs.length === 0) return <FirstDogScreen />;
  return (
    <DogsContext value={dogs}>
      <Covered covered={sheet !== null}>
        <FollowUpContext value={renderFollowUp}>
          <AppDrawer />
        </FollowUpContext>
      </Covered>
      {sheet && <QuickReactionSheet key={sheet.reaction.id} {...sheet} />}
    </DogsContext>
  );
}

/** Everything that reads one account's log. It goes away, with all that it read, at sign-out. */
export function SignedIn({ log }: { log: AccountLog }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  return (
    <AccountContext value={log}>
      <QueryClientProvider client={client}>
        <TodayProvider>
          <TransferCover>
            <Screens />
          </TransferCover>
        </TodayProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
