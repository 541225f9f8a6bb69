import { mediaEndpoints } from '@pet-friends/contracts/media';
import { SECOND_MS } from '@pet-friends/core/time';
import { CallFailure } from '@/lib/failure';
import { SERVER_URL } from '@/lib/server-address';
import { currentToken } from '@/stores/session-store';
import { postFile } from './post-file';
import { readReply } from './read-reply';

const STALL_MS = 30 * SECOND_MS;
/** Once it has all of a file, the server converts it, perhaps after other members' files. */
const REPLY_MS = 60 * SECOND_MS;

export interface UploadWatch {
  /** The share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Uploads a file on the device, and gives its media key. A slow one may take as long as it moves. */
export async function uploadFile(uri: string, watch: UploadWatch = {}): Promise<string> {
  const token = currentToken();
  const url = SERVER_URL + mediaEndpoints.upload.path;
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  let timer = setTimeout(abort, STALL_MS);
  if (watch.signal?.aborted) abort();
  watch.signal?.addEventListener('abort', abort);

  function onProgress(share: number): void {
    clearTimeout(timer);
    timer = setTimeout(abort, share < 1 ? STALL_MS : REPLY_MS);
    watch.onProgress?.(share);
  }

  const headers = { authorization: `Bearer ${token}` };
  const { status, body } = await postFile(url, uri, headers, { onProgress, signal: stop.signal })
    .catch(() => {
      throw new CallFailure(stop.signal.aborted ? 'timeout' : 'offline');
    })
    .finally(() => {
      clearTimeout(timer);
      watch.signal?.removeEventListener('abort', abort);
    });
  return readReply<{ key: string }>(status, body, token).key;
}
