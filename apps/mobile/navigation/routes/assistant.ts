import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type AssistantParams = { Assistant: undefined };

export const assistantRoutes: StackRoutes<AssistantParams> = {
  Assistant: {
    path: 'assistant',
    title: 'common.assistant',
    screen: lazyScreen(
      async () => (await import('@/screens/assistant/AssistantScreen')).AssistantScreen,
    ),
  },
};
