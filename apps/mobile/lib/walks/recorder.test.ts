import { METRES_PER_DEGREE } from '@pet-friends/core/distance';
import { HOUR_MS, MINUTE_MS } from '@pet-friends/core/time';
import { measureWalk } from '@pet-friends/core/walk-measure';
import type * as Recorder from './recorder';

// Stand-ins for the phone's side. What they hold outlives the app, as it does on a phone.
const mockDisk = new Map<string, string>();
const mockPhone = {
  permission: 'always' as 'always' | 'whileInUse' | 'never',
  isSwitchedOn: true,
  isApproximate: false,
  isTaskFed: false,
  dialogs: 0,
  tasks: new Map<string, (body: unknown) => Promise<void>>(),
  runningTask: undefined as string | undefined,
  watcher: undefined as ((reading: unknown) => Promise<void>) | undefined,
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockDisk.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockDisk.set(key, value),
  getAllKeys: async () => [...mockDisk.keys()],
  multiRemove: async (keys: string[]) => keys.forEach((key) => mockDisk.delete(key)),
}));
jest.mock('@/lib/media/cached-media', () => ({ dropCachedMedia: async () => {} }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('crypto').randomBytes }));
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: never) => mockPhone.tasks.set(name, task),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: async () => ({
    granted: mockPhone.permission !== 'never',
    android: { accuracy: mockPhone.isApproximate ? 'coarse' : 'fine' },
  }),
  getBackgroundPermissionsAsync: async () => ({ granted: mockPhone.permission === 'always' }),
  hasStartedLocationUpdatesAsync: async (name: string) => mockPhone.runningTask === name,
  startLocationUpdatesAsync: async (name: string) => {
    // As on Android: a task that starts with location off is registered, but gets nothing.
    Object.assign(mockPhone, { runningTask: name, isTaskFed: mockPhone.isSwitchedOn });
  },
  stopLocationUpdatesAsync: async () => void (mockPhone.runningTask = undefined),
  hasServicesEnabledAsync: async () => mockPhone.isSwitchedOn,
  watchPositionAsync: async ({ mayShowUserSettingsDialog = true }, watcher: never) => {
    if (mayShowUserSettingsDialog && !mockPhone.isSwitchedOn) mockPhone.dialogs += 1;
    mockPhone.watcher = watcher;
    return { remove: () => (mockPhone.watcher = undefined) };
  },
}));

const START = Date.parse('2027-03-10T08:00:00Z');

/** A new process, with no screen yet: all that was in memory is gone. */
function launch() {
  const now = Date.now();
  jest.clearAllTimers(); // This winds the clock back, too.
  jest.setSystemTime(now);
  jest.resetModules();
  mockPhone.tasks.clear();
  mockPhone.watcher = undefined;
  jest.requireActual('./background-task');
  return jest.requireActual<typeof Recorder>('./recorder');
}

async function openApp(onBackFromPause = () => {}) {
  const recorder = launch();
  jest.requireActual('./supervisor').superviseRecording(onBackFromPause);
  await jest.advanceTimersByTimeAsync(0);
  return recorder;
}

async function moveApp(state: 'background' | 'active') {
  jest.requireActual('react-native').AppState.addEventListener.mock.lastCall[1](state);
  await jest.advanceTimersByTimeAsync(0);
}

/** Walks north at 75 m a minute. The system hands its task a batch of fixes each minute. */
async function stroll(minutes: number) {
  for (let minute = 0; minute < minutes; minute += 1) {
    const locations = [0, 20_000, 40_000, 60_000].map((offset) => {
      const timestamp = Date.now() + offset;
      const latitude = (timestamp - START) / 800 / METRES_PER_DEGREE;
      return { timestamp, coords: { latitude, longitude: 0, accuracy: 6 } };
    });
    jest.setSystemTime(Date.now() + MINUTE_MS);
    if (mockPhone.isTaskFed)
      await mockPhone.tasks.get(mockPhone.runningTask!)?.({ data: { locations } });
    for (const location of locations) await mockPhone.watcher?.(location);
  }
}

const onDisk = () => JSON.parse(mockDisk.get('live-walk')!).state;
const queuedWalks = () =>
  [...mockDisk]
    .filter(([key]) => key.startsWith('outbox:'))
    .map(([, write]) => measureWalk(JSON.parse(write).input.stretches));
const isLocating = () => Boolean(mockPhone.runningTask ?? mockPhone.watcher);

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  mockDisk.clear();
  Object.assign(mockPhone, {
    permission: 'always',
    runningTask: undefined,
    isSwitchedOn: true,
    isApproximate: false,
    dialogs: 0,
  });
});
afterEach(() => jest.useRealTimers());

test('with "always", the background task records the walk, and stops with it', async () => {
  const recorder = await openApp();
  await recorder.beginRecording([]);
  await moveApp('background');
  await stroll(20);
  await moveApp('active');

  expect(await recorder.endRecording()).toBe('saved');
  expect(queuedWalks()).toMatchObject([{ durationSec: 1200, distanceM: 1500 }]);
  expect([onDisk().walk, isLocating()]).toEqual([null, false]);
});

test('the task carries on when the system restarts the app with no screen', async () => {
  await (await openApp()).beginRecording([]);
  await stroll(5);
  launch();
  await stroll(7);
  expect(onDisk().walk.pausedBy).toBeNull();
  expect(measureWalk(onDisk().walk.stretches)).toMatchObject({ durationSec: 720, distanceM: 900 });
});

test.each(['always', 'whileInUse'] as const)(
  'killed 12 minutes and 900 m in, with permission %s, the walk is kept and can go on',
  async (permission) => {
    mockPhone.permission = permission;
    await (await openApp()).beginRecording([]);
    await stroll(12);
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS);

    const recorder = await openApp();
    expect([onDisk().walk.pausedBy, isLocating()]).toEqual(['interrupted', false]);
    await recorder.resumeRecording();
    await stroll(4);
    await recorder.endRecording();
    expect(queuedWalks()).toMatchObject([{ durationSec: 960, distanceM: 1200 }]);
  },
);

test('without "always", the walk pauses in the background, and the member is told', async () => {
  mockPhone.permission = 'whileInUse';
  const tell = jest.fn();
  const recorder = await openApp(tell);
  await recorder.beginRecording([]);
  await stroll(4);
  await moveApp('background');
  expect([onDisk().walk.pausedBy, isLocating()]).toEqual(['background', false]);
  await stroll(10);
  await moveApp('active');
  await stroll(4);

  await recorder.endRecording();
  expect(tell).toHaveBeenCalledTimes(1);
  expect(queuedWalks()).toMatchObject([{ durationSec: 480, distanceM: 600 }]);
});

test("the member's own pause outlasts a trip to the background", async () => {
  const recorder = await openApp();
  await recorder.beginRecording([]);
  await recorder.pauseRecording();
  await moveApp('background');
  await moveApp('active');
  expect([onDisk().walk.pausedBy, isLocating()]).toEqual(['member', false]);
});

test('the task finishes the walk at 4 h', async () => {
  await (await openApp()).beginRecording([]);
  await moveApp('background');
  await stroll(250);
  expect(queuedWalks()).toMatchObject([{ durationSec: 14_400, distanceM: 18_000 }]);
  expect([onDisk().overdue, isLocating()]).toEqual(['saved', false]);
});

test('a walk found the next day is finished at its last point', async () => {
  await (await openApp()).beginRecording([]);
  await stroll(12);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);
  await openApp();
  expect(queuedWalks()).toMatchObject([{ durationSec: 720, distanceM: 900 }]);
  expect(onDisk()).toMatchObject({ walk: null, overdue: 'saved' });
});

test('59 unpaused seconds are discarded, however long the pause', async () => {
  const recorder = await openApp();
  await recorder.beginRecording([]);
  await jest.advanceTimersByTimeAsync(59_000);
  await recorder.pauseRecording();
  await stroll(10);
  expect(await recorder.endRecording()).toBe('discarded');
  expect(queuedWalks()).toEqual([]);
});

test('without location the walk is timed, and a double tap on Finish saves it once', async () => {
  mockPhone.permission = 'never';
  const recorder = await openApp();
  await recorder.beginRecording([]);
  await stroll(5);
  expect(onDisk().hasPositions).toBe(false);
  await Promise.all([recorder.endRecording(), recorder.endRecording()]);
  expect(queuedWalks()).toMatchObject([{ durationSec: 300, distanceM: 0 }]);
});

test('with location switched off the walk shows no dialog, and takes up positions when they come', async () => {
  Object.assign(mockPhone, { permission: 'whileInUse', isSwitchedOn: false });
  await (await openApp()).beginRecording([]);
  await moveApp('background');
  await moveApp('active');
  expect([mockPhone.dialogs, onDisk().hasPositions]).toEqual([0, false]);
  await stroll(2);
  expect(onDisk().hasPositions).toBe(true);
});

test('switching location on during a walk starts the background feed', async () => {
  mockPhone.isSwitchedOn = false;
  await (await openApp()).beginRecording([]);
  mockPhone.isSwitchedOn = true;
  await jest.advanceTimersByTimeAsync(5000);
  await stroll(4);
  expect(measureWalk(onDisk().walk.stretches).distanceM).toBe(300);
});

test('a permission for approximate location only is noticed before any position comes', async () => {
  mockPhone.isApproximate = true;
  await (await openApp()).beginRecording([]);
  expect(onDisk().isApproximate).toBe(true);
});

test('a walk without location that is left on past 4 h is saved with its time', async () => {
  mockPhone.permission = 'never';
  await (await openApp()).beginRecording([]);
  await moveApp('background');
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await moveApp('active');
  await jest.advanceTimersByTimeAsync(5000);
  expect(queuedWalks()).toMatchObject([{ durationSec: 14_400, distanceM: 0 }]);
});

test('signing out stops the task and leaves no route on the device', async () => {
  await (await openApp()).beginRecording([]);
  await stroll(3);
  await jest.requireActual('@/lib/storage/forget-member').forgetMember();
  expect([mockDisk.size, isLocating()]).toEqual([0, false]);
});
