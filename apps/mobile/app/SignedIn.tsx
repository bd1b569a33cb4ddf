import { MINUTE, readStamp } from '@rdt/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { renderFollowUp } from '@/components/reactions/FollowUp';
import { TransferCover } from '@/components/settings/TransferCover';
import { CannotOpen } from '@/components/shell/CannotOpen';
import { Covered, FollowUpContext } from '@/components/ui';
import { LockerContext } from '@/hooks/account/use-locker';
import { DogsContext, useDogList } from '@/hooks/dogs/use-dogs';
import { useHomeDrawn } from '@/hooks/home/use-home';
import { useMovingOn } from '@/hooks/navigation/use-moving-on';
import { TodayContext, useNow } from '@/hooks/time/use-clock';
import { useAfterFrame } from '@/hooks/ui/use-after-frame';
import { useWalkUpkeep } from '@/hooks/walks/use-walk-upkeep';
import type { Locker } from '@/lib/auth/locker';
import { phoneStamp } from '@/lib/time/phone-clock';
import { type SheetOpening, useSheetStore } from '@/stores/sheet-store';

import { AppDrawer } from './AppDrawer';
import { onDemand } from './on-demand';

// The log is on the phone and changes only through writes, which invalidate what was read.
const QUERY_DEFAULTS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;

function TodayProvider({ children }: { children: ReactNode }) {
  const today = readStamp(phoneStamp(useNow(MINUTE))).day;
  return <TodayContext value={today}>{children}</TodayContext>;
}

function OpenSheet(opening: SheetOpening) {
  const { QuickReactionSheet } = onDemand.sheet();
  return <QuickReactionSheet {...opening} />;
}

function UnderSheet({ children }: { children: ReactNode }) {
  const sheet = useSheetStore((state) => state.open);
  const homeDrawn = useHomeDrawn();
  // Loaded ahead, so that a press does not wait for it.
  useEffect(() => void (homeDrawn && onDemand.sheet()), [homeDrawn]);
  // Covering touches every view underneath, so it waits for the sheet's first frame.
  const covered = useAfterFrame(sheet !== null);
  return (
    <>
      <Covered covered={covered}>{children}</Covered>
      {sheet && <OpenSheet key={sheet.reaction.id} {...sheet} />}
    </>
  );
}

function Screens() {
  useWalkUpkeep();
  const onMove = useMovingOn();
  const { data: dogs, error, refetch } = useDogList();

  if (!dogs) return error && <CannotOpen error={error} onRetry={refetch} />;
  if (dogs.length === 0) {
    const { FirstDogScreen } = onDemand.plainScreens();
    return <FirstDogScreen />;
  }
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
