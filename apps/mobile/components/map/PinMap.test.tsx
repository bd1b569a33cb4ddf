import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LockerContext } from '@/hooks/account/use-locker';
import { VisibleContext } from '@/hooks/navigation/use-visible';
import { addReaction } from '@/lib/db/reactions';
import { STREET_ZOOM, worldWidth } from '@/lib/map/camera';
import { pinsOf } from '@/lib/map/markers';
import { nativeMap } from '@/testing/doubles/react-native-maps';
import { aReaction, openTestDb } from '@/testing/records';

import { LOAD_LIMIT } from './MapSurface';
import { PinMap } from './PinMap';

jest.mock('react-native-maps', () => jest.requireActual('@/testing/doubles/react-native-maps'));
jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const VIEW = { width: 360, height: 480 };
const ROUTE = [0, 1, 2].map((step) => ({ lat: 51.5 + step / 1000, lng: -0.12 }));
const reaction = aReaction({ ...ROUTE[0], score: 8, recoveryMinutes: 12 });
const pins = pinsOf([reaction]);

const googleMap = () => screen.queryByTestId('google-map');
const cameraAt = ({ lat, lng }, zoom) => ({
  center: { latitude: expect.closeTo(lat, 6), longitude: expect.closeTo(lng, 6) },
  zoom,
  heading: 0,
  pitch: 0,
});

/** As the native map reports a view centred there. */
const regionAt = ({ lat, lng }, zoom) => {
  const longitudeDelta = (360 * VIEW.width) / worldWidth(zoom);
  return { latitude: lat, longitude: lng, longitudeDelta, latitudeDelta: longitudeDelta };
};

async function show(props, { key = 'a-key' } = {}) {
  Constants.expoConfig.extra.googleMapsKey = key;
  Object.assign(nativeMap, { hasKey: Boolean(key), cameras: [], ghosts: [] });
  const { db } = await openTestDb();
  await addReaction(db, reaction);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const app = ({ visible = true, ...changes }) => (
    <GestureHandlerRootView>
      <NavigationContainer>
        <LockerContext value={{ db }}>
          <QueryClientProvider client={client}>
            <VisibleContext value={visible}>
              <PinMap {...props} {...changes} />
            </VisibleContext>
          </QueryClientProvider>
        </LockerContext>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
  render(app({}));
  const frame = screen.queryByLabelText('Map');
  if (frame) fireEvent(frame, 'layout', { nativeEvent: { layout: VIEW } });
  await act(async () => undefined);
  return (changes) => screen.rerender(app(changes));
}

const appListeners = new Set();
const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    for (const listener of [...appListeners]) listener(state);
  });

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

test('without a key, the grid draws the pins and route, and Google’s map is never mounted', async () => {
  await show({ pins, route: ROUTE }, { key: '' });
  expect(googleMap()).toBeNull();
  expect(screen.getByLabelText('Route')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Score 8 · Dog' }));
  expect(await screen.findByText(/Settled in 12 min/)).toBeOnTheScreen();
});

test('with nothing to draw there is no map', async () => {
  await show({ pins: [], route: [] });
  expect(screen.queryByLabelText('Map')).toBeNull();
});

test('with a key, Google’s map opens on the streets around a lone pin', async () => {
  await show({ pins });
  expect(googleMap().props).toMatchObject({
    provider: 'google',
    initialCamera: cameraAt(ROUTE[0], STREET_ZOOM),
  });
});

test('it draws the route, and a pin that is pictured once and opens its card', async () => {
  await show({ pins, route: ROUTE });
  fireEvent(googleMap(), 'mapReady');
  expect(screen.getByTestId('line').props.coordinates).toEqual(
    ROUTE.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
  );
  const marker = () => screen.getByLabelText('Score 8 · Dog');
  expect(marker().props.tracksViewChanges).toBe(true);
  fireEvent(screen.getByText('8'), 'layout');
  expect(marker().props.tracksViewChanges).toBe(false);
  fireEvent.press(marker());
  expect(await screen.findByText(/Settled in 12 min/)).toBeOnTheScreen();
});

test('a pin whose score was edited is pictured again', async () => {
  const change = await show({ pins });
  fireEvent(googleMap(), 'mapReady');
  fireEvent(screen.getByText('8'), 'layout');
  change({ pins: [{ ...pins[0], score: 2 }] });
  expect(screen.getByLabelText('Score 2 · Dog').props.tracksViewChanges).toBe(true);
});

test('the grid takes over when the tiles do not load in time', async () => {
  await show({ pins, route: ROUTE });
  fireEvent(googleMap(), 'mapReady');
  act(() => jest.advanceTimersByTime(LOAD_LIMIT));
  expect(googleMap()).toBeNull();
  expect(screen.getByRole('button', { name: 'Score 8 · Dog' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Route')).toBeOnTheScreen();
});

test('a pocketed phone does not run out of time, and tiles that come late replace the grid', async () => {
  await show({ pins, route: ROUTE });
  setAppState('background');
  act(() => jest.advanceTimersByTime(10 * LOAD_LIMIT));
  setAppState('active');
  expect(googleMap()).not.toBeNull();

  act(() => jest.advanceTimersByTime(LOAD_LIMIT));
  const covered = () => screen.getByTestId('google-map', { includeHiddenElements: true });
  const first = covered();
  setAppState('background');
  setAppState('active');
  expect(covered() === first).toBe(false);

  fireEvent(covered(), 'mapLoaded');
  expect(googleMap()).not.toBeNull();
  expect(screen.queryByLabelText('Route')).toBeNull();
});

test('pins that come, go and change places, and a route that starts late, leave no ghosts', async () => {
  const [a, b, c] = pinsOf(ROUTE.map((place) => aReaction(place)));
  const change = await show({ pins: [a, b] });
  fireEvent(googleMap(), 'mapReady');
  change({ pins: [c, a, b] });
  change({ pins: [b, { ...c, score: 2 }, a], route: ROUTE.slice(0, 1) });
  change({ pins: [b], route: ROUTE });
  expect(nativeMap.ghosts).toEqual([]);
  expect(screen.getAllByTestId('marker')).toHaveLength(2);
});

test('as a backdrop, it keeps its middle and Google’s logo clear of what covers it', async () => {
  await show({ pins, inset: { top: 60, bottom: 200 } });
  fireEvent(googleMap(), 'mapReady');
  expect(googleMap().props.mapPadding).toMatchObject({ top: 60, bottom: 200 });
});

test('a map that has loaded stays', async () => {
  await show({ pins });
  fireEvent(googleMap(), 'mapLoaded');
  act(() => jest.advanceTimersByTime(2 * LOAD_LIMIT));
  expect(googleMap()).not.toBeNull();
});

test('a hidden screen holds no map, and shows it again where the owner left it', async () => {
  const change = await show({ pins });
  fireEvent(googleMap(), 'mapReady');
  fireEvent(googleMap(), 'regionChangeComplete', regionAt(ROUTE[2], 15), { isGesture: true });
  change({ visible: false });
  expect(googleMap()).toBeNull();
  change({ visible: true });
  expect(googleMap().props.initialCamera).toEqual(cameraAt(ROUTE[2], 15));
});

test('a live map follows the walk, but not from the owner’s drag until "Recentre"', async () => {
  const change = await show({ pins: [], route: ROUTE.slice(0, 1), follows: true });
  change({ route: ROUTE.slice(0, 2) });
  fireEvent(googleMap(), 'mapReady');
  expect(nativeMap.cameras).toEqual([cameraAt(ROUTE[1], STREET_ZOOM)]);

  fireEvent(googleMap(), 'regionChangeComplete', regionAt(ROUTE[1], 17), { isGesture: false });
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  change({ route: ROUTE });
  expect(nativeMap.cameras.at(-1)).toEqual(cameraAt(ROUTE[2], STREET_ZOOM - 1));

  nativeMap.cameras = [];
  fireEvent(googleMap(), 'regionChangeStart', regionAt(ROUTE[2], 16), { isGesture: true });
  change({ route: [...ROUTE, ROUTE[1]] });
  fireEvent(googleMap(), 'regionChangeComplete', regionAt(ROUTE[0], 14), { isGesture: true });
  expect(nativeMap.cameras).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Recentre' }));
  expect(nativeMap.cameras).toEqual([cameraAt(ROUTE[1], STREET_ZOOM)]);
});

test('pins part as the owner pinches in', async () => {
  const near = pinsOf([reaction, aReaction({ ...ROUTE[1], score: 2 })]);
  await show({ pins: near });
  fireEvent(googleMap(), 'mapReady');
  fireEvent(googleMap(), 'regionChangeComplete', regionAt(ROUTE[0], 12), { isGesture: true });
  expect(screen.getByLabelText('2 logs here: 1 high, 1 calm')).toBeOnTheScreen();
  fireEvent(googleMap(), 'regionChangeComplete', regionAt(ROUTE[0], 17), { isGesture: true });
  expect(screen.getAllByLabelText(/^Score/)).toHaveLength(2);
});
