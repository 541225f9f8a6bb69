import type { PhotoSize } from '@pet-friends/contracts/media';
import { create } from 'zustand';
import { mediaUrl } from '@/lib/media/media-url';
import { onForgetMember } from '@/lib/storage/forget-member';

/** By media key, for the files that the server shows only to their owner and to moderators. */
const usePasses = create<Record<string, string>>(() => ({}));

export function showWithPass(keys: string[], pass: string): void {
  usePasses.setState(Object.fromEntries(keys.map((key) => [key, pass])));
}

export function useMediaUrl(key: string, size?: PhotoSize): string {
  return mediaUrl(
    key,
    size,
    usePasses((passes) => passes[key]),
  );
}

onForgetMember(() => usePasses.setState({}, true));
