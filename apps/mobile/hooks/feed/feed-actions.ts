import { feedEndpoints, type Comment } from '@pet-friends/contracts/feed';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { changeCachedPost, dropCachedPost, feedKeys } from '@/lib/feed/feed-cache';
import { dropKeptFiles, keepFile } from '@/lib/feed/post-files';
import type { QueuedPost } from '@/lib/feed/send-post';
import { newId } from '@/lib/new-id';
import { discardWrite, queueWrite } from '@/lib/outbox/queue';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { commentWrite, postWrite } from '@/lib/outbox/writes/feed';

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

export async function discardQueuedPost({ id, input }: QueuedWrite<QueuedPost>): Promise<void> {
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

export async function deleteOwnComment({ id, postId }: Comment): Promise<void> {
  await callApi(feedEndpoints.removeComment, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: feedKeys.comments(postId) });
  const post = await callApi(feedEndpoints.read, { params: { id: postId } });
  changeCachedPost(postId, () => post);
}
