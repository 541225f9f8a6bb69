import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

/** A chat goes by its friendship's id. */
export type ChatParams = { Friends: undefined; Chat: { id: string } };

export const chatRoutes: StackRoutes<ChatParams> = {
  Friends: {
    path: 'friends',
    title: 'chat.friends',
    screen: lazyScreen(
      async () => (await import('@/screens/chat/FriendListScreen')).FriendListScreen,
    ),
  },
  Chat: {
    path: 'friends/:id',
    title: 'chat.title',
    screen: lazyScreen(async () => (await import('@/screens/chat/ChatScreen')).ChatScreen),
  },
};
