import { feedEndpoints, type Post } from '@pet-friends/contracts/feed';
import type { MediaType } from '@pet-friends/contracts/media';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { uploadFile } from '@/lib/api/upload-file';
import { CallFailure, failedWith } from '@/lib/failure';
import type { Sending } from '@/lib/outbox/write-kind';
import { setUploadProgress } from '@/stores/upload-progress-store';
import { addCachedPost } from './feed-cache';
import { dropKeptFiles, findKeptFile } from './post-files';

/** A post that is still `uploading`. Only its author's device knows of it. */
export interface QueuedPost {
  id: string;
  caption: string;
  dogId: string | null;
  mediaType: MediaType;
  fileNames: string[];
  /** The keys of the files that the server has so far. */
  mediaKeys: string[];
}

async function uploadRest(post: QueuedPost, sending: Sending<QueuedPost>): Promise<string[]> {
  const { id, fileNames } = post;
  let { mediaKeys } = post;
  for (const name of fileNames.slice(mediaKeys.length)) {
    const uri = await findKeptFile(name);
    if (uri === null) throw new CallFailure('not_found', t('feed.upload.fileLost'));
    const onProgress = (share: number): void =>
      setUploadProgress(id, (mediaKeys.length + share) / fileNames.length);
    onProgress(0);
    mediaKeys = [...mediaKeys, await uploadFile(uri, { onProgress, signal: sending.signal })];
    await sending.saveInput({ ...post, mediaKeys });
  }
  return mediaKeys;
}

async function publish(post: QueuedPost, sending: Sending<QueuedPost>): Promise<Post> {
  const { fileNames, ...fields } = post;
  const mediaKeys = await uploadRest(post, sending);
  try {
    const body = { ...fields, mediaKeys };
    return await callApi(feedEndpoints.create, { body, signal: sending.signal });
  } catch (error) {
    // While a post waits, the server may sweep its files, and its dog may be deleted.
    if (failedWith(error, 'media_gone') && post.mediaKeys.length > 0) {
      return publish({ ...post, mediaKeys: [] }, sending);
    }
    if (failedWith(error, 'not_found') && error.fields.dogId) {
      return publish({ ...post, mediaKeys, dogId: null }, sending);
    }
    throw error;
  }
}

export async function sendPost(post: QueuedPost, sending: Sending<QueuedPost>): Promise<void> {
  try {
    addCachedPost(await publish(post, sending));
    await dropKeptFiles(post.fileNames);
  } finally {
    setUploadProgress(post.id, undefined);
  }
}
