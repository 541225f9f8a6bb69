import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type FeedParams = { NewPost: undefined; Post: { id: string } };

export const feedRoutes: StackRoutes<FeedParams> = {
  NewPost: {
    path: 'new-post',
    title: 'feed.compose.title',
    screen: lazyScreen(async () => (await import('@/screens/feed/NewPostScreen')).NewPostScreen),
  },
  Post: {
    path: 'posts/:id',
    title: 'feed.post',
    screen: lazyScreen(async () => (await import('@/screens/feed/PostScreen')).PostScreen),
  },
};
