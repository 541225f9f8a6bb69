import type { PhotoSize } from '@pet-friends/contracts/media';
import { SERVER_URL } from '@/lib/server-address';

export function mediaUrl(key: string, size?: PhotoSize): string {
  return `${SERVER_URL}/media/${key}${size ? `?size=${size}` : ''}`;
}
