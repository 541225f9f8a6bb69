import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type FeedParams = { NewPost: undefined; Post: { id: string } };

export const feedRoutes: StackRoutes<FeedParams> = {
  NewPost: {
    path: 'new-post',
    title: 'feed.compose.title',
    screen: memberScreen('NewPostScreen'),
  },
  Post: {
    path: 'posts/:id',
    title: 'feed.post',
    screen: memberScreen('PostScreen'),
  },
};
