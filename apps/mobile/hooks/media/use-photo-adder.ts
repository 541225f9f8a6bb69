import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { uploadFile } from '@/lib/api/upload-file';
import { pickPhotos } from '@/lib/media/pick-photos';

export const PHOTO_ADDER_KEY = ['add-photos'];

/** Picks up to a number of photos and uploads them, handing over each key as it arrives. */
export function usePhotoAdder(
  onUploaded: (key: string) => unknown,
): UseMutationResult<void, Error, number> {
  return useMutation({
    mutationKey: PHOTO_ADDER_KEY,
    mutationFn: (limit) =>
      pickPhotos('library', limit, async (uri) => onUploaded(await uploadFile(uri))),
  });
}
