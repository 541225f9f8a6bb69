import { feedClientEvents } from '@pet-friends/contracts/feed';
import type { Context } from '@/services/context';
import { watchPosts } from '@/services/feed/announce';
import type { BindEvent } from './bind-events';

export function bindFeedEvents(bind: BindEvent, context: Context): void {
  bind(feedClientEvents.watch, async ({ caller, input }) => {
    watchPosts(context, caller.sessionId, input.ids);
    return {};
  });
}
