import { feedEndpoints } from '@pet-friends/contracts/feed';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { describeFailure, failedWith } from '@/lib/failure';
import { addCachedComment, changeCachedPost, dropCachedPost } from '@/lib/feed/feed-cache';
import { renewPost } from '@/lib/feed/feed-changes';
import { dropAllKeptFiles } from '@/lib/feed/post-files';
import { sendPost, type QueuedPost } from '@/lib/feed/send-post';
import type { WriteKind } from '@/lib/outbox/write-kind';
import { onForgetMember } from '@/lib/storage/forget-member';
import { restoreDraft } from '@/stores/draft-store';
import { showToast } from '@/stores/toast-store';

export const postWrite: WriteKind<QueuedPost> = {
  name: 'post',
  lane: 'uploads',
  keepIfRefused: true,
  send: sendPost,
  onRefused: () => showToast(t('feed.upload.refused')),
};

export const withdrawalWrite: WriteKind<{ id: string }> = {
  name: 'post-withdrawal',
  async send(params, { signal }) {
    await callApi(feedEndpoints.withdraw, { params, signal });
    dropCachedPost(params.id);
    showToast(t('feed.upload.withdrawn'));
  },
};

export const postLikeWrite: WriteKind<{ postId: string; liked: boolean }> = {
  name: 'post-like',
  async send({ postId, liked }, { signal }) {
    const endpoint = liked ? feedEndpoints.like : feedEndpoints.unlike;
    const state = await callApi(endpoint, { params: { id: postId }, signal });
    changeCachedPost(postId, (post) => ({ ...post, ...state }));
  },
};

export const commentWrite: WriteKind<{ id: string; postId: string; body: string }> = {
  name: 'comment',
  textOf: ({ body }) => body,
  async send({ postId, ...body }, { signal }) {
    addCachedComment(
      await callApi(feedEndpoints.comment, { params: { id: postId }, body, signal }),
    );
    void renewPost(postId);
  },
  onRefused(error, { postId, body }) {
    // A post that is gone has no comment field, so there the text can only be copied.
    if (!failedWith(error, 'not_found')) void restoreDraft(postId, body);
    showToast(t('feed.comments.refused', { cause: describeFailure(error) }), {
      label: t('feed.comments.copy'),
      onPress: () => void setStringAsync(body),
    });
  },
};

export const feedWrites: WriteKind[] = [postWrite, withdrawalWrite, postLikeWrite, commentWrite];

onForgetMember(dropAllKeptFiles);
