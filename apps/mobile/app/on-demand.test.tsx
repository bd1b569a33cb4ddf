import '@/testing/phone-modules';

import { render } from '@testing-library/react-native';

import { authApi } from '@/lib/auth/auth-api';
import { unlockWithCode } from '@/lib/auth/session';
import { saveDog } from '@/lib/db/dogs';
import { shows, tap } from '@/testing/app';
import { RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, OWNER } from '@/testing/records';

import { App } from './App';

const mockLoaded = [];
jest.mock('jszip', () => (mockLoaded.push('zip'), jest.requireActual('jszip')));
jest.mock(
  'react-native-chart-kit/v2',
  () => (mockLoaded.push('charts'), jest.requireActual('react-native-chart-kit/v2')),
);

test('a launch and a log load neither the zip library nor the charts', async () => {
  const { db } = await unlockWithCode(authApi, OWNER.email, RIGHT_CODE);
  await saveDog(db, aDog());
  render(<App />);
  await tap('Log reaction', 'Bark', 'Save');
  await shows('Last 7 days');
  expect(mockLoaded).toEqual([]);

  await tap('Open menu', 'Settings');
  await shows('Export all data');
  expect(mockLoaded).toEqual(['zip']);
}, 180_000);
