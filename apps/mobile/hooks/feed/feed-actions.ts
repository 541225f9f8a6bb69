import { feedEndpoints, type Comment } from '@pet-friends/contracts/feed';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { failedWith } from '@/lib/failure';
import { dropCachedPost, feedKeys } from '@/lib/feed/feed-cache';
import { renewPost } from '@/lib/feed/feed-changes';
import { dropKeptFiles, keepFile } from '@/lib/feed/post-files';
import type { QueuedPost } from '@/lib/feed/send-post';
import { newId } from '@/lib/new-id';
import { discardWrite, queueWrite, useOutbox } from '@/lib/outbox/queue';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { commentWrite, postWrite, withdrawalWrite } from '@/lib/outbox/writes/feed';
import { useUploadProgress } from '@/stores/upload-progress-store';

type PostDraft = Pick<QueuedPost, 'caption' | 'dogId' | 'mediaType'> & { uris: string[] };

/** Resolves with the post's id once it and its files are safe on the device. */
export async function queuePost({ uris, ...fields }: PostDraft): Promise<string> {
  const post: QueuedPost = { ...fields, id: newId(), fileNames: [], mediaKeys: [] };
  try {
    for (const uri of uris) post.fileNames.push(await keepFile(uri));
    await queueWrite(postWrite, post);
    return post.id;
  } catch (error) {
    await dropKeptFiles(post.fileNames);
    throw error;
  }
}

/** The post may have arrived behind the question, or with its reply lost. Then it is taken back. */
export async function discardQueuedPost({ id, input }: QueuedWrite<QueuedPost>): Promise<void> {
  const latest = useOutbox.getState().writes.find((write) => write.id === id)?.input as
    QueuedPost | undefined;
  const isUnderWay = useUploadProgress.getState()[input.id] !== undefined;
  const isSurelyUnsent = latest && !isUnderWay && latest.mediaKeys.length < input.fileNames.length;
  if (!isSurelyUnsent) await queueWrite(withdrawalWrite, { id: input.id });
  await discardWrite(id);
  await dropKeptFiles(input.fileNames);
}

export function queueComment(postId: string, body: string): Promise<void> {
  return queueWrite(commentWrite, { id: newId(), postId, body });
}

export async function deleteOwnPost(id: string): Promise<void> {
  await callApi(feedEndpoints.remove, { params: { id } });
  dropCachedPost(id);
}

/** The member's own comment, or one on their post. */
export async function deleteComment({ id, postId }: Comment): Promise<void> {
  await callApi(feedEndpoints.removeComment, { params: { id } }).catch((error: unknown) => {
    // Its writer and the post's author may both have gone for it.
    if (!failedWith(error, 'not_found')) throw error;
  });
  await Promise.all([refresh(feedKeys.comments(postId)), renewPost(postId)]);
}
