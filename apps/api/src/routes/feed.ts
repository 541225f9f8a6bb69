import { feedEndpoints } from '@pet-friends/contracts/feed';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { setLiked } from '@/services/feed/likes';
import { listComments } from '@/services/feed/read-comments';
import { listFeed, listOwnPosts, readPost } from '@/services/feed/read-posts';
import { addComment, deleteComment } from '@/services/feed/write-comments';
import { publishPost, removeOwnPost, withdrawPost } from '@/services/feed/write-posts';

export function feedRoutes(bind: Bind, context: Context): void {
  bind(feedEndpoints.list, ({ caller, query }) => listFeed(context, caller.id, query));
  bind(feedEndpoints.listOwn, ({ caller, query }) => listOwnPosts(context, caller.id, query));
  bind(feedEndpoints.read, ({ caller, params }) => readPost(context, caller.id, params.id));
  bind(feedEndpoints.create, ({ caller, body }) => publishPost(context, caller.id, body));
  bind(feedEndpoints.remove, ({ caller, params }) => removeOwnPost(context, caller.id, params.id));
  bind(feedEndpoints.withdraw, ({ caller, params }) => withdrawPost(context, caller.id, params.id));
  bind(feedEndpoints.like, ({ caller, params }) => setLiked(context, caller.id, params.id, true));
  bind(feedEndpoints.unlike, ({ caller, params }) =>
    setLiked(context, caller.id, params.id, false),
  );
  bind(feedEndpoints.listComments, ({ caller, params, query }) =>
    listComments(context, caller.id, params.id, query),
  );
  bind(feedEndpoints.comment, ({ caller, params, body }) =>
    addComment(context, caller.id, params.id, body),
  );
  bind(feedEndpoints.removeComment, ({ caller, params }) =>
    deleteComment(context, caller.id, params.id),
  );
}
