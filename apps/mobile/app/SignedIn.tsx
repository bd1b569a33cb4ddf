import { MINUTE, readStamp } from '@rdt/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { renderFollowUp } from '@/components/reactions/FollowUp';
import { QuickReactionSheet } from '@/components/reactions/QuickReactionSheet';
import { TransferCover } from '@/components/settings/TransferCover';
import { CannotOpen } from '@/components/shell/CannotOpen';
import { Covered, FollowUpContext } from '@/components/ui';
import { LockerContext } from '@/hooks/account/use-locker';
import { DogsContext, useDogList } from '@/hooks/dogs/use-dogs';
import { useMovingOn } from '@/hooks/navigation/use-moving-on';
import { TodayContext, useNow } from '@/hooks/time/use-clock';
import { useWalkUpkeep } from '@/hooks/walks/use-walk-upkeep';
import type { Locker } from '@/lib/auth/locker';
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

function UnderSheet({ children }: { children: ReactNode }) {
  const sheet = useSheetStore((state) => state.open);
  // Covering touches every view underneath, so it waits for the sheet's first frame.
  const hasOpened = useDeferredValue(sheet !== null);
  return (
    <>
      <Covered covered={sheet !== null && hasOpened}>{children}</Covered>
      {sheet && <QuickReactionSheet key={sheet.reaction.id} {...sheet} />}
    </>
  );
}

function Screens() {
  useWalkUpkeep();
  const onMove = useMovingOn();
  const { data: dogs, error, refetch } = useDogList();

  if (!dogs) return error && <CannotOpen error={error} onRetry={refetch} />;
  if (dogs.length === 0) return <FirstDogScreen />;
  return (
    <DogsContext value={dogs}>
      <UnderSheet>
        <FollowUpContext value={renderFollowUp}>
          <AppDrawer onMove={onMove} />
        </FollowUpContext>
      </UnderSheet>
    </DogsContext>
  );
}

/** Everything that reads one account's log. It goes away, with all that it read, at sign-out. */
export function SignedIn({
  locker,
  children = <Screens />,
}: {
  locker: Locker;
  children?: ReactNode;
}) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  return (
    <LockerContext value={locker}>
      <QueryClientProvider client={client}>
        <TodayProvider>
          <TransferCover>{children}</TransferCover>
        </TodayProvider>
      </QueryClientProvider>
    </LockerContext>
  );
}
