import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { readUser } from '@/lib/db/users';
import { openTestDb } from '@/testing/records';

import { LockerContext } from './use-locker';
import { useSettings } from './use-user';

test('a switch that is tapped while another is being saved is saved too', async () => {
  const { db } = await openTestDb();
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <LockerContext value={{ db }}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LockerContext>
  );
  const change = renderHook(useSettings, { wrapper }).result.current;
  await act(() =>
    Promise.all([change({ locationEnabled: false }), change({ recordRoutes: false })]),
  );
  expect(await readUser(db)).toMatchObject({ locationEnabled: false, recordRoutes: false });
});
