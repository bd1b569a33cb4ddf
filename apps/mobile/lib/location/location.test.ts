import './route-task';

import { HOUR, SECOND } from '@rdt/core';
import { isRunningInExpoGo } from 'expo';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { gps, receive } from '@/testing/doubles/expo-location';
import { fakeAuthApi, RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog, NOW, OWNER } from '@/testing/records';

import { closeLocker } from '../auth/locker';
import { lockAccount, resumeSession, unlockWithCode } from '../auth/session';
import { saveDog } from '../db/dogs';
import { readRoute } from '../db/routes';
import { updateSettings } from '../db/users';
import { endWalk, readWalk, startWalk } from '../db/walks';
import { positionAtPress } from './position-at-press';
import { locationSource } from './source';
import { stopTracking, syncTracking } from './tracking';
import { useTracking } from './tracking-state';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const START = Date.parse(NOW);
const [[, runTask]] = defineTask.mock.calls;

const location = (seconds, latitude = 51.5, longitude = -0.12, accuracy = 5) => ({
  // iOS reports fractions of a millisecond.
  timestamp: START + seconds * SECOND + 0.25,
  coords: { latitude, longitude, accuracy },
});
async function report(fix) {
  const locations = receive(fix);
  if (locations) await runTask({ data: { locations } });
}

/** Walks north at 1 m a second, with a fix every 2 seconds. */
async function stroll(from, to) {
  for (let second = from; second <= to; second += 2) {
    jest.setSystemTime(START + second * SECOND);
    await report(location(second, 51.5 + second / 111_195));
  }
}
const metresNorth = ({ lat }) => Math.round((lat - 51.5) * 111_195);

let db, walk;

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  isRunningInExpoGo.mockReturnValue(false);
  AppState.currentState = 'active';
  gps.status = 'granted';
  ({ db } = await unlockWithCode(fakeAuthApi().api, OWNER.email, RIGHT_CODE));
  await saveDog(db, aDog());
  walk = await startWalk(db, { id: 'walk', dogId: 'dog', now: NOW });
});

afterEach(async () => {
  await stopTracking();
  await closeLocker(OWNER.email);
  jest.useRealTimers();
});

describe('recording', () => {
  test('asks for unfiltered fixes that survive the screen going off', async () => {
    await syncTracking(db);
    expect(gps.task).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
    expect(gps.timesAsked).toBe(0);
  });

  test('stores points with no screen mounted, without stale fixes or (0, 0)', async () => {
    await syncTracking(db);
    await closeLocker(OWNER.email);

    const locations = [location(10, 51.5002), location(-600, 40), location(0), location(5, 0, 0)];
    await runTask({ data: { locations }, error: null });

    expect(await readRoute((await resumeSession()).db, 'walk')).toEqual([
      { lat: 51.5, lng: -0.12 },
      { lat: 51.5002, lng: -0.12 },
    ]);
  });

  test('in a pocket, takes one transaction a minute and loses no point', async () => {
    await syncTracking(db);
    AppState.currentState = 'background';
    const write = jest.spyOn(db, 'write');
    await stroll(0, 600);

    expect(write).toHaveBeenCalledTimes(10);
    expect(await readRoute(db, 'walk')).toHaveLength(61);
  });

  test('is up to date for a press straight out of the pocket, and on the map from then on', async () => {
    await syncTracking(db);
    AppState.currentState = 'background';
    await stroll(0, 88);
    AppState.currentState = 'active';

    expect(metresNorth(await positionAtPress(db, Date.now()))).toBe(88);
    await stroll(90, 90);
    expect(metresNorth((await readRoute(db, 'walk')).at(-1))).toBe(90);
  });

  test('gives a wild fix no point and no pin, and follows a real move', async () => {
    await syncTracking(db);
    async function pinAfter(second, latitude) {
      jest.setSystemTime(START + second * SECOND);
      await report(location(second, latitude, -0.12, 20));
      return (await positionAtPress(db, Date.now())).lat;
    }
    const pins = [];
    for (const [index, lat] of [48.1001, 48.1003, 48.12, 48.1005, 48.2, 48.2, 48.2].entries()) {
      pins.push(await pinAfter(index * 2, lat));
    }

    expect(pins).toEqual([48.1001, 48.1003, 48.1003, 48.1005, 48.1005, 48.1005, 48.2]);
    const route = (await readRoute(db, 'walk')).map(({ lat }) => lat);
    expect(route).toEqual([48.1001, 48.1003, 48.1005, 48.2]);
  });

  test('goes on when the clock is set back and the receiver keeps the true time', async () => {
    await syncTracking(db);
    await stroll(0, 20);
    for (const second of [22, 40]) {
      jest.setSystemTime(START + second * SECOND - HOUR);
      await report(location(second, 51.5 + second / 111_195));
    }
    expect((await readRoute(db, 'walk')).map(metresNorth)).toEqual([0, 10, 20, 40]);
  });

  test.each([90, 180])('leaves the start alone on a phone that runs %i s slow', async (slow) => {
    await syncTracking(db);
    AppState.currentState = 'background';
    for (let second = 0; second <= 300; second += 2) {
      jest.setSystemTime(START + second * SECOND);
      await report(location(second + slow, 51.5 + second / 111_195));
    }
    expect((await readWalk(db, 'walk')).startedAt).toBe(NOW);
    const everyTenMetres = Array.from({ length: 31 }, (_, index) => index * 10);
    expect((await readRoute(db, 'walk')).map(metresNorth)).toEqual(everyTenMetres);
  });

  test('goes on after a batch with only an error, and stops itself after 6 hours', async () => {
    await syncTracking(db);
    await runTask({ data: null, error: { message: 'No signal' } });
    expect(gps.task).not.toBeNull();

    jest.setSystemTime(START + 6 * HOUR + SECOND);
    await runTask({ data: { locations: [location(6 * 3600 + 1)] } });
    expect(gps.task).toBeNull();
    expect(await readRoute(db, 'walk')).toEqual([]);
  });

  test('runs until the last of two walks ends', async () => {
    await saveDog(db, aDog({ id: 'other' }));
    const theirs = await startWalk(db, { id: 'theirs', dogId: 'other', now: NOW });
    await endWalk(db, walk, NOW);
    await syncTracking(db);
    expect(gps.task).not.toBeNull();

    await endWalk(db, theirs, NOW);
    await syncTracking(db);
    expect(gps.task).toBeNull();
  });

  test('a registration left from before is stopped at launch, or when it wakes to no account', async () => {
    await updateSettings(db, { recordRoutes: false });
    gps.task = {};
    await syncTracking(db);
    expect(gps.task).toBeNull();

    await lockAccount(OWNER.email);
    gps.task = {};
    await runTask({ data: { locations: [location(1)] } });
    expect(gps.task).toBeNull();
  });

  test('a stop that follows a start wins', async () => {
    await Promise.all([syncTracking(db), stopTracking()]);
    expect(gps.task).toBeNull();
  });

  test('starts only once the app is in front and location is on', async () => {
    AppState.currentState = 'background';
    await syncTracking(db);
    expect(gps.task).toBeNull();

    AppState.currentState = 'active';
    gps.servicesOn = false;
    await syncTracking(db);
    expect(useTracking.getState().recording).toBe('failed');

    gps.servicesOn = true;
    await syncTracking(db);
    expect(useTracking.getState().recording).toBe('background');
  });

  test('falls back to a foreground watcher in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    await syncTracking(db);
    await report(location(1));
    await syncTracking(db);

    expect(await readRoute(db, 'walk')).toHaveLength(1);
    expect([gps.task, useTracking.getState().recording]).toEqual([null, 'foreground']);
    await stopTracking();
    expect(gps.watchers.size).toBe(0);
  });
});

describe('the permission', () => {
  test.each([
    ['undetermined', true, 1],
    ['denied', true, 1],
    ['denied', false, 0],
    ['granted', true, 0],
  ])('when %s, with canAskAgain %s, is asked for %i times', async (status, canAskAgain, times) => {
    Object.assign(gps, { status, canAskAgain });
    await locationSource.requestPermission();
    expect(gps.timesAsked).toBe(times);
  });

  test('for approximate location is told apart, and records nothing', async () => {
    gps.precise = false;
    await syncTracking(db);
    expect([useTracking.getState().permission, gps.task]).toEqual(['approximate', null]);
  });
});

describe('the position at a press', () => {
  test('is the walk’s latest fix, or a recent one that the phone has', async () => {
    gps.lastKnown = location(-29, 51.501);
    expect(await positionAtPress(db, START)).toEqual({ lat: 51.501, lng: -0.12 });

    await runTask({ data: { locations: [location(0)] } });
    expect(await positionAtPress(db, START)).toEqual({ lat: 51.5, lng: -0.12 });
  });

  test('can be the walk’s only fix, though that is too early for the route', async () => {
    await runTask({ data: { locations: [location(-5)] } });
    expect(await positionAtPress(db, START)).toEqual({ lat: 51.5, lng: -0.12 });
    expect(await readRoute(db, 'walk')).toEqual([]);
  });

  test('waits for a fix that is accurate enough, then stops looking', async () => {
    const position = positionAtPress(db, START);
    await jest.advanceTimersByTimeAsync(20 * SECOND);
    await report(location(19, 50, -0.12, 2000));
    await report(location(20));

    expect(await position).toEqual({ lat: 51.5, lng: -0.12 });
    expect(gps.watchers.size).toBe(0);
  });

  test('is null after 30 seconds with only an old fix', async () => {
    gps.lastKnown = location(-600);
    const position = positionAtPress(db, START);
    await jest.advanceTimersByTimeAsync(SECOND);
    await report(location(-600));
    await jest.advanceTimersByTimeAsync(29 * SECOND);

    expect(await position).toBeNull();
    expect(gps.watchers.size).toBe(0);
  });

  test('is null when it comes after Location was switched off', async () => {
    const position = positionAtPress(db, START);
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    await updateSettings(db, { locationEnabled: false });
    await report(location(5));
    expect(await position).toBeNull();
  });

  test.each([
    ['not asked for yet', () => (gps.status = 'undetermined')],
    ['denied', () => (gps.status = 'denied')],
    ['off for the phone', () => (gps.servicesOn = false)],
    ['off in Settings', () => updateSettings(db, { locationEnabled: false })],
  ])('is null, with no question, when location is %s', async (_, arrange) => {
    gps.lastKnown = location(0);
    await arrange();
    expect(await positionAtPress(db, START)).toBeNull();
    expect(gps.timesAsked).toBe(0);
  });
});
