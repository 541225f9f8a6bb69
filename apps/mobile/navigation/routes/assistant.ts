import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type AssistantParams = { Assistant: undefined };

export const assistantRoutes: StackRoutes<AssistantParams> = {
  Assistant: {
    path: 'assistant',
    title: 'common.assistant',
    screen: memberScreen('AssistantScreen'),
  },
};
