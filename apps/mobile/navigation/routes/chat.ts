import { LoadingView } from '@/components/ui/StatusViews';
import type { StackRoutes } from '@/navigation/route';

export type ChatParams = { Friends: undefined };

export const chatRoutes: StackRoutes<ChatParams> = {
  Friends: { path: 'friends', title: 'common.appName', screen: LoadingView },
};
