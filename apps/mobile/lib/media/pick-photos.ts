import { LIMITS } from '@pet-friends/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from 'i18next';
import { CallFailure } from '@/lib/failure';

export type PhotoSource = 'library' | 'camera';

export async function requireCamera(): Promise<void> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CallFailure('forbidden', t('common.photos.cameraRefused'));
}

/** A JPEG that fits the size limit. The server cannot decode an iPhone's HEIC. */
async function toSmallJpeg(uri: string): Promise<string> {
  try {
    const edit = ImageManipulator.manipulate(uri);
    let image = await edit.renderAsync();
    if (Math.max(image.width, image.height) > LIMITS.photoEdgePx) {
      image = await edit
        .resize({ [image.width > image.height ? 'width' : 'height']: LIMITS.photoEdgePx })
        .renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch {
    throw new CallFailure('unsupported_media', t('common.photos.unreadable'));
  }
}

/** The addresses on the device of the chosen photos, ready to upload; none if the member backed out. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[]> {
  if (source === 'camera') await requireCamera();
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // The browser's picker ignores selectionLimit.
  if (assets && assets.length > limit)
    throw new CallFailure('invalid', t('common.photos.tooMany', { count: limit }));
  const photos: string[] = [];
  for (const { uri } of assets ?? []) photos.push(await toSmallJpeg(uri));
  return photos;
}
