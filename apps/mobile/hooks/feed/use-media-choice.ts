import type { MediaType } from '@pet-friends/contracts/media';
import { LIMITS } from '@pet-friends/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeFailure } from '@/lib/failure';
import { pickVideo } from '@/lib/feed/pick-video';
import type { PhotoSource } from '@/lib/media/choose-images';
import { pickPhotos } from '@/lib/media/pick-photos';

export interface MediaChoice {
  mediaType: MediaType;
  uris: string[];
  isPicking: boolean;
  problem: string | undefined;
  canAdd(type: MediaType): boolean;
  add(type: MediaType, source: PhotoSource): void;
  remove(index: number): void;
}

/** What a new post will show: up to ten photos, or one video. */
export function useMediaChoice(): MediaChoice {
  const [mediaType, setMediaType] = useState<MediaType>('photo');
  const [uris, setUris] = useState<string[]>([]);
  const room = LIMITS.postPhotos - uris.length;
  const picker = useMutation({
    async mutationFn({ type, source }: { type: MediaType; source: PhotoSource }) {
      function take(uri: string): void {
        setMediaType(type);
        setUris((earlier) => [...earlier, uri]);
      }
      if (type === 'photo') await pickPhotos(source, room, take);
      else for (const uri of await pickVideo(source)) take(uri);
    },
  });
  return {
    mediaType,
    uris,
    isPicking: picker.isPending,
    problem: picker.error ? describeFailure(picker.error) : undefined,
    canAdd: (type) => uris.length === 0 || (type === 'photo' && mediaType === 'photo' && room > 0),
    add: (type, source) => picker.mutate({ type, source }),
    remove: (index) => setUris(uris.filter((_uri, at) => at !== index)),
  };
}
