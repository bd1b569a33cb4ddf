import '@/testing/phone-modules';

import { readStamp, walkSchema } from '@rdt/core';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { EdgeSwipe } from '@/components/shell/EdgeSwipe';
import { authApi } from '@/lib/auth/auth-api';
import { unlockWithCode } from '@/lib/auth/session';
import { saveDog } from '@/lib/db/dogs';
import { saveEvent } from '@/lib/db/events';
import { addReaction } from '@/lib/db/reactions';
import { walkRow } from '@/lib/db/rows';
import { walks } from '@/lib/db/tables';
import { button, PATIENT, pocketUntil, pressBack, shows, tap, type } from '@/testing/app';
import { RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, anEvent, aReaction, NOW, OWNER } from '@/testing/records';

import { App } from './App';

const TODAY = readStamp(NOW).day;
const WALK = walkSchema.parse({
  id: 'walk',
  dogId: 'dog',
  startedAt: '2026-06-15T08:00:00+02:00',
  endedAt: '2026-06-15T08:30:00+02:00',
  state: 'completed',
  isWin: false,
  updatedAt: NOW,
});

/** How to open each screen other than Home. */
const VISITS = {
  History: { day: TODAY },
  Insights: undefined,
  Category: { category: 'dog' },
  TriggerDetail: { category: 'dog', detail: 'Off lead' },
  Breakdown: { topic: 'change' },
  Drilldown: { title: 'Today', selection: { kind: 'days', from: TODAY, to: TODAY } },
  Map: undefined,
  Dogs: undefined,
  DogForm: { dogId: 'dog' },
  Trainers: undefined,
  Settings: undefined,
  ReactionDetail: { reactionId: 'reaction' },
  ReactionForm: { reactionId: 'reaction' },
  Walk: { walkId: 'walk' },
  WalkForm: { walkId: 'walk' },
  Unfinished: undefined,
  PastWalk: undefined,
  EventForm: { eventId: 'event' },
  Summary: undefined,
  Privacy: undefined,
};

const drawer = () => screen.UNSAFE_getByType(DrawerMenu).props;
const current = () => drawer().state.routeNames[drawer().state.index];

async function visit(name) {
  await act(async () => drawer().navigation.navigate(name, VISITS[name]));
  await button(/^(Back|Open menu)$/);
  expect(current()).toBe(name);
}

beforeEach(async () => {
  jest.setSystemTime(new Date(NOW));
  const { db } = await unlockWithCode(authApi, OWNER.email, RIGHT_CODE);
  await saveDog(db, aDog());
  await db.write((tx) => tx.insert(walks).values(walkRow(WALK)));
  const occurredAt = '2026-06-15T08:10:00+02:00';
  await addReaction(db, aReaction({ id: 'reaction', occurredAt, recoveryMinutes: 5 }));
  await saveEvent(db, anEvent(), NOW);
  render(<App />);
  await waitFor(drawer, PATIENT);
}, 180_000);

test('Back leads from every screen to where the owner came from, and out of the app from Home', async () => {
  expect(drawer().state.routeNames).toEqual(['Home', ...Object.keys(VISITS)]);
  for (const name of Object.keys(VISITS)) {
    await visit(name);
    expect([name, await pressBack(), current()]).toEqual([name, 'stayed', 'Home']);
  }
  expect(await pressBack()).toBe('left the app');
}, 180_000);

test('choosing a screen in the drawer starts afresh', async () => {
  await tap('Open menu', 'Dogs', 'Open menu', 'Trainers');
  await pressBack();
  expect(current()).toBe('Home');

  await tap('Open menu', 'Dogs', 'Open menu', 'Home');
  expect(await pressBack()).toBe('left the app');
});

test('Back closes the drawer before it leaves the screen', async () => {
  await tap('Open menu', 'Dogs', 'Open menu');
  await pressBack();
  expect(current()).toBe('Dogs');
  await pressBack();
  expect(current()).toBe('Home');
});

const edgeGesture = () =>
  screen
    .UNSAFE_getAllByType(EdgeSwipe)
    .find(({ props }) => props.onSwipe)
    .findAllByType(GestureDetector)[0].props.gesture;

const swipeFromEdge = () =>
  act(async () =>
    fireGestureHandler(edgeGesture(), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 40 },
      { state: State.END, translationX: 150, velocityX: 0 },
    ]),
  );

const WAYS_BACK = {
  'the arrow': () => tap('Back'),
  ...(Platform.OS === 'ios' ? { 'a swipe from the edge': swipeFromEdge } : { Back: pressBack }),
};

test.each(Object.entries(WAYS_BACK))(
  '%s asks before any form loses input',
  async (_, goBack) => {
    for (const form of ['DogForm', 'ReactionForm', 'WalkForm', 'PastWalk', 'EventForm']) {
      await visit(form);
      await type(form === 'DogForm' ? 'Breed' : 'Note', 'Unsaved');
      await goBack();
      await tap('Keep editing');
      expect([current(), screen.queryByDisplayValue('Unsaved')]).toEqual([form, expect.anything()]);

      await goBack();
      await tap('Discard');
      expect(current()).toBe('Home');
    }
    expect(screen.queryByText('Not saved yet')).toBeNull();
  },
  180_000,
);

test('a return from the background keeps the screen and its input, and moves the day on', async () => {
  await tap('Open menu', 'History');
  await shows('Today');
  await visit('ReactionForm');
  await type('Note', 'Half a thought');

  await pocketUntil('2026-06-16T00:02:00+02:00');

  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
  await pressBack();
  await tap('Discard');
  expect(current()).toBe('History');
  await shows('Yesterday');
  expect(screen.queryByText('Today')).toBeNull();
});

test('a notice comes along with the press that made it, and is left behind at the next move', async () => {
  await visit('EventForm');
  await tap('Delete');
  await shows('Event deleted');
  expect(current()).toBe('Home');

  await tap('Open menu', 'Dogs');
  expect(screen.queryByText('Event deleted')).toBeNull();
});
