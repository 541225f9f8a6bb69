import { PHOTO_SIZES, type PhotoSize } from '@pet-friends/contracts/media';
import { LIMITS } from '@pet-friends/core/limits';
import { AppError } from '@/services/app-error';

/** An upright JPEG that fits the size. sharp writes no metadata unless it is asked to. */
export async function renderPhoto(source: Buffer, size?: PhotoSize): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const edge = size ? PHOTO_SIZES[size] : LIMITS.photoEdgePx;
  try {
    return await sharp(source)
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new AppError('unsupported_media', 'This file is not a photo that we can read.');
  }
}
