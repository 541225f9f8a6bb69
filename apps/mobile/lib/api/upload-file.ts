import { mediaEndpoints } from '@pet-friends/contracts/media';
import { CallFailure } from '@/lib/failure';
import { SERVER_URL } from '@/lib/server-address';
import { currentToken } from '@/stores/session-store';
import { postFile } from './post-file';
import { readReply } from './read-reply';

export interface UploadWatch {
  /** The share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Uploads a file on the device, and gives its media key. */
export async function uploadFile(uri: string, watch: UploadWatch = {}): Promise<string> {
  const token = currentToken();
  const url = SERVER_URL + mediaEndpoints.upload.path;
  const { status, body } = await postFile(
    url,
    uri,
    { authorization: `Bearer ${token}` },
    watch,
  ).catch(() => {
    throw new CallFailure('offline');
  });
  return readReply<{ key: string }>(status, body, token).key;
}
