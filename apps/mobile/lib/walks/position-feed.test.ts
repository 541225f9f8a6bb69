import { PermissionsAndroid, Platform } from 'react-native';
import { askToShowNotice } from './position-feed';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
}));

test('from Android 13, a background walk asks to show its notice', async () => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
  await askToShowNotice();
  version.mockReturnValue(33);
  await askToShowNotice();
  const expected = Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [];
  expect(request.mock.calls).toEqual(expected);
});
