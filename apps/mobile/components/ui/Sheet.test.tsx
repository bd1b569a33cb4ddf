import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle, setUpTests } from 'react-native-reanimated';

import { Sheet } from './Sheet';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The library itself, from the source that Metro bundles.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// As on a busy Android phone: values are derived, but no animated reaction ever fires.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedReaction() {},
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

test('the sheet opens although nothing has been measured and no animated reaction fires', async () => {
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <Sheet label="Sheet" height={400} onClose={() => {}}>
        <Text>Inside</Text>
      </Sheet>
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const [body] = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.jestAnimatedStyle?.value?.transform,
  );
  const topInset = 8;
  expect(getAnimatedStyle(body)).toMatchObject({
    opacity: 1,
    transform: [{ translateY: Dimensions.get('window').height - topInset - 400 }],
  });
});
