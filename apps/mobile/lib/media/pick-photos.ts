import { LIMITS } from '@pet-friends/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { CallFailure } from '@/lib/failure';
import { chooseImages, type ChosenImage, type PhotoSource } from './choose-images';

const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

export async function requireCamera(): Promise<void> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CallFailure('forbidden', t('common.photos.cameraRefused'));
}

/** A photo that fits the size limit, in a format that the server reads: it has no HEIC. */
async function shrink({ uri, mimeType = '' }: ChosenImage): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  let image = await edit.renderAsync();
  if (Math.max(image.width, image.height) > LIMITS.photoEdgePx) {
    image = await edit
      .resize({ [image.width > image.height ? 'width' : 'height']: LIMITS.photoEdgePx })
      .renderAsync();
  }
  // A JPEG made here would turn transparency black. The server lays it on white.
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: 0.85 })).uri;
}

/**
 * Lets the member choose photos, and hands each over, ready to upload. One that cannot be read
 * does not stop the others: it is named in a failure at the end.
 */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
  take: (uri: string) => unknown,
): Promise<void> {
  if (source === 'camera') await requireCamera();
  const images = await chooseImages(source, limit);
  // The browser's chooser knows no limit.
  if (images.length > limit)
    throw new CallFailure('invalid', t('common.photos.tooMany', { count: limit }));
  const unreadable: string[] = [];
  for (const [index, image] of images.entries()) {
    const uri = await shrink(image).catch(() => undefined);
    if (uri) await take(uri);
    else unreadable.push(image.fileName || t('common.photos.unnamed', { number: index + 1 }));
  }
  if (unreadable.length > 0) {
    const names = unreadable.join(', ');
    throw new CallFailure('unsupported_media', t('common.photos.unreadable', { names }));
  }
}
