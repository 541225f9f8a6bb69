import { LIMITS } from '@pet-friends/core/limits';
import { launchCameraAsync, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickVideo } from './pick-video';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test.each([
  ['library', jest.mocked(launchImageLibraryAsync)],
  ['camera', jest.mocked(launchCameraAsync)],
] as const)('a video from the %s is asked for as H.264 at 720p', async (source, launch) => {
  const video = { uri: 'file:///clip.mp4', width: 1280, height: 720, duration: 60_000 };
  launch.mockResolvedValue({ canceled: false, assets: [video] });
  expect(await pickVideo(source)).toEqual([video.uri]);
  expect(launch.mock.lastCall![0]!.videoExportPreset).toBe(VideoExportPreset.H264_1280x720);
});

test("Android's camera stops before a clip at 20 Mbit/s passes the size limit", async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  await pickVideo('camera');
  const seconds = jest.mocked(launchCameraAsync).mock.lastCall![0]!.videoMaxDuration!;
  if (Platform.OS === 'android') expect((seconds * 20e6) / 8).toBeLessThan(LIMITS.videoBytes);
  else expect(seconds).toBe(60);
});
