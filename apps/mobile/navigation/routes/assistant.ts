import { LoadingView } from '@/components/ui/StatusViews';
import type { StackRoutes } from '@/navigation/route';

export type AssistantParams = { Assistant: undefined };

export const assistantRoutes: StackRoutes<AssistantParams> = {
  Assistant: { path: 'assistant', title: 'common.appName', screen: LoadingView },
};
