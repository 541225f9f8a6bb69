import type { PhotoSize } from '@pet-friends/contracts/media';
import { SERVER_URL } from '@/lib/server-address';

export function mediaUrl(key: string, size?: PhotoSize, pass?: string): string {
  const query = [size && `size=${size}`, pass && `pass=${pass}`].filter(Boolean).join('&');
  return `${SERVER_URL}/media/${key}${query && `?${query}`}`;
}
