import { launchCameraAsync, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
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
