import { stat, writeFile } from 'node:fs/promises';
import { PHOTO_SIZES } from '@pet-friends/contracts/media';
import { LIMITS } from '@pet-friends/core/limits';
import sharp, { type OutputInfo } from 'sharp';
import { AppError } from '@/services/app-error';
import type { CleanedMedia } from './file-types';
import { FairQueue, type Requester } from './fair-queue';
import { SMALLER_SIZES } from './paths';

const MAX_MEGAPIXELS = 70;
// sharp shares Node's four worker threads with file reads and password hashing.
export const photoQueue = new FairQueue(2);
// Its cache would keep uploads open after they are deleted.
sharp.cache(false);

/** An upright JPEG that fits the edge. sharp writes no metadata unless it is asked to. */
async function render(
  source: string | Buffer,
  edge: number,
): Promise<{ data: Buffer; info: OutputInfo }> {
  try {
    // Some phones write whole photos at which the decoder warns. One that is cut off is an error.
    return await sharp(source, { failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .timeout({ seconds: 30 })
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? new AppError('too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`)
      : new AppError('unsupported_media', 'This photo is damaged or incomplete.');
  }
}

/** Writes the photo and its smaller copies beside the upload. */
export async function cleanPhoto(upload: string, requester: Requester): Promise<CleanedMedia> {
  if ((await stat(upload)).size > LIMITS.photoBytes) {
    throw new AppError('too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
  }
  return photoQueue.run(requester, async () => {
    const { data, info } = await render(upload, LIMITS.photoEdgePx);
    const full = { path: `${upload}-full` };
    await writeFile(full.path, data, { flush: true });
    const copies = SMALLER_SIZES.map((size) => ({ size, path: `${upload}-${size}` }));
    for (const { size, path } of copies) {
      await writeFile(path, (await render(data, PHOTO_SIZES[size])).data, { flush: true });
    }
    return { aspectRatio: info.width / info.height, files: [full, ...copies] };
  });
}
