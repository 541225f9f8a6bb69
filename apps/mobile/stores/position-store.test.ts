import { MINUTE_MS } from '@pet-friends/core/time';
import * as Location from 'expo-location';
import { forgetMember } from '@/lib/storage/forget-member';
import { locate, useDevicePosition } from './position-store';
import { useSession } from './session-store';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const PARK = { lat: 48.2, lon: 16.37 };
const AT_THE_PARK = { coords: { latitude: 48.2, longitude: 16.37 } } as Location.LocationObject;
const read = jest.mocked(Location.getCurrentPositionAsync);
const offerToSwitchOn = jest.mocked(Location.enableNetworkProviderAsync);

beforeEach(async () => {
  await forgetMember();
  jest.useFakeTimers();
  read.mockReset().mockRejectedValue(new Error('Location is switched off'));
  offerToSwitchOn.mockReset().mockRejectedValue(new Error('The member declined'));
});
afterEach(() => jest.useRealTimers());

test('the dialog that switches location on is shown only when the member asks', async () => {
  await locate('quiet');
  expect(offerToSwitchOn).not.toHaveBeenCalled();
  await locate('insist');
  expect(offerToSwitchOn).toHaveBeenCalledTimes(1);
  const dialogs = read.mock.calls.map(([options]) => options?.mayShowUserSettingsDialog);
  expect(dialogs).toEqual([false, false]);
  expect(useDevicePosition.getState().status).toBe('allowed');
});

test('a position that cannot be renewed is kept, and after a while marked as outdated', async () => {
  read.mockResolvedValueOnce(AT_THE_PARK);
  await locate('quiet');
  jest.advanceTimersByTime(9 * MINUTE_MS);
  expect(await locate('quiet')).toEqual(PARK);

  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(await locate('quiet')).toBeNull();
  expect(useDevicePosition.getState()).toMatchObject({ position: PARK, isOutdated: true });

  read.mockResolvedValueOnce(AT_THE_PARK);
  expect(await locate('quiet')).toEqual(PARK);
});

test('a fix that comes after sign-out is not stored', async () => {
  useSession.setState({ memberId: 'ada' });
  read.mockImplementation(() => forgetMember().then(() => AT_THE_PARK));
  await locate('quiet');
  expect(useDevicePosition.getState().position).toBeNull();
});
