import { HOUR, NO_FILTER, readStamp, stampAt } from '@rdt/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { LockerContext } from '@/hooks/account/use-locker';
import { useDbWrite } from '@/hooks/data/use-db';
import { TodayContext } from '@/hooks/time/use-clock';
import { PAGE_SIZE } from '@/lib/db/pages';
import { addReaction, deleteReaction } from '@/lib/db/reactions';
import { aReaction, NOW, openTestDb } from '@/testing/records';

import { useHistory } from './use-history';

const PAGES = 12;
const { at: now, day: today } = readStamp(NOW);
const hoursAgo = (hours) =>
  aReaction({ id: `${hours}`, occurredAt: stampAt(now - hours * HOUR, 120) });

test('after long scrolling a write reads few pages, and far ones catch up as they come near', async () => {
  const { db } = await openTestDb();
  for (let hours = 1; hours <= PAGES * PAGE_SIZE; hours++) await addReaction(db, hoursAgo(hours));
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  const wrapper = ({ children }) => (
    <LockerContext value={{ db }}>
      <QueryClientProvider client={client}>
        <TodayContext value={today}>{children}</TodayContext>
      </QueryClientProvider>
    </LockerContext>
  );
  const { result } = renderHook(() => ({ ...useHistory('dog', NO_FILTER), write: useDbWrite() }), {
    wrapper,
  });
  const ids = () => result.current.data.flat().map(({ id }) => Number(id));

  for (let page = 0; page < PAGES; page++) {
    await waitFor(() => expect(ids()).toHaveLength((page + 1) * PAGE_SIZE));
    act(() => {
      result.current.setPageInView(page);
      result.current.loadMore();
    });
  }
  const all = ids();
  act(() => result.current.setPageInView(5));

  const reads = jest.spyOn(db, 'read');
  // The last of the page in view, which is also where the next one starts.
  const removed = 6 * PAGE_SIZE;
  await act(() =>
    result.current.write(async () => {
      await deleteReaction(db, `${removed}`);
      await addReaction(db, hoursAgo(0));
    }),
  );
  const kept = all.filter((id) => id !== removed);
  await waitFor(() => expect(ids()).toEqual(kept));
  expect(reads).toHaveBeenCalledTimes(4);

  act(() => result.current.setPageInView(1));
  await waitFor(() => expect(ids()).toEqual([0, ...kept]));
});
