import { feedServerEvents, type FeedChange } from '@pet-friends/contracts/feed';
import type { Context } from '@/services/context';

// Posts come and go for everyone, but likes and comments go only to those who have the post open.
// Announce a change after its commit.

function topicOf(postId: string): string {
  return `post:${postId}`;
}

export function watchPosts({ live }: Context, sessionId: string, ids: string[]): void {
  live.watch(sessionId, ids.map(topicOf));
}

export function announcePostChange({ live }: Context, id: string): void {
  live.sendToWatchers(topicOf(id), feedServerEvents.postChanged, { id });
}

export function announceFeedChange({ live }: Context, change: FeedChange = {}): void {
  live.sendToAll(feedServerEvents.changed, change);
}
