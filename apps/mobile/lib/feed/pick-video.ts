import { LIMITS } from '@pet-friends/core/limits';
import { SECOND_MS } from '@pet-friends/core/time';
import { launchCameraAsync, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { CallFailure } from '@/lib/failure';
import type { PhotoSource } from '@/lib/media/choose-images';
import { requireCamera } from '@/lib/media/pick-photos';

/**
 * Android's camera can be given a length, but no size or quality. At 20 Mbit/s, a high rate for
 * Full HD, 40 s just fit the size limit.
 */
export const RECORDING_SECONDS = Platform.OS === 'android' ? 40 : LIMITS.videoSeconds;

/** The address on the device of one video within the limits; none if the member backed out. */
export async function pickVideo(source: PhotoSource): Promise<string[]> {
  if (source === 'camera') await requireCamera();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: 'videos',
    videoMaxDuration: RECORDING_SECONDS,
    // An iPhone records HEVC, which many devices cannot play, and in 4K a minute is past the size limit.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  const [video] = assets ?? [];
  if (!video) return [];

  // The browser's picker counts in seconds, and gives Infinity where a file does not say.
  const seconds = (video.duration ?? 0) / (Platform.OS === 'web' ? 1 : SECOND_MS);
  if (Number.isFinite(seconds) && Math.round(seconds) > LIMITS.videoSeconds) {
    throw new CallFailure('too_large', t('feed.video.tooLong', { seconds: LIMITS.videoSeconds }));
  }
  if ((video.fileSize ?? 0) > LIMITS.videoBytes) {
    const megabytes = LIMITS.videoBytes / 2 ** 20;
    throw new CallFailure('too_large', t('feed.video.tooLarge', { megabytes }));
  }
  return [video.uri];
}
