import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressBack, shows, signInAsOwner, tap, type } from '@/testing/app';
import { gps } from '@/testing/doubles/expo-location';

import { App } from './App';

test('an owner signs in, walks, and logs with the phone’s own controls', async () => {
  render(<App />);
  await signInAsOwner();
  await type('Name', 'Biscuit');
  await tap('Save');
  await shows(/^No logs yet/);

  await tap('Log reaction');
  await tap(/^Score 6:/);
  fireEvent(screen.getByLabelText('Reactivity score'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await tap(/^When/, /^Date/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.timeZoneName).toBe('UTC');
  await act(async () => picker.props.onValueChange({}, new Date('2025-03-10T12:00:00Z')));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('10 min', 'Save');
  await shows('Saved: Dog, score 5');
  await shows(/Nothing has been logged since 10 Mar 2025/);
  expect(gps.timesAsked).toBe(0);

  await tap('Start walk', 'Reaction!');
  expect([gps.timesAsked, gps.task !== null]).toEqual([1, true]);
  await pressBack();
  expect(screen.queryByLabelText('Reactivity score')).toBeNull();

  await tap('End walk');
  await type('Note', 'Unsaved');
  await pressBack();
  await tap('Keep editing', 'Save');
  await shows('Walk saved');
  expect(gps.task).toBeNull();
}, 180_000);
