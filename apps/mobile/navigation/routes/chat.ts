import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

/** A chat goes by its friendship's id. */
export type ChatParams = { Friends: undefined; Chat: { id: string } };

export const chatRoutes: StackRoutes<ChatParams> = {
  Friends: {
    path: 'friends',
    title: 'chat.friends',
    screen: memberScreen('FriendListScreen'),
  },
  Chat: {
    path: 'friends/:id',
    title: 'chat.title',
    screen: memberScreen('ChatScreen'),
  },
};
