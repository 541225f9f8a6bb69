import {
  assistantEndpoints,
  type AssistantHistoryPage,
  type AssistantReply,
} from '@pet-friends/contracts/assistant';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';

type History = InfiniteData<AssistantHistoryPage>;

const HISTORY_KEY = ['assistant'];

export function useAssistantHistory(): UseInfiniteQueryResult<History> {
  const { position, isLocating } = useWhereabouts();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam, signal }) =>
      callApi(assistantEndpoints.history, {
        query: { ...position, cursor: pageParam },
        signal,
      }),
    ...byCursor,
    // Cards need a position.
    enabled: !isLocating,
    meta: { keepOffline: true },
  });
}

function withReply(history: History, reply: AssistantReply): History {
  const { question, questionsLeft, ...answer } = reply;
  const pages = history.pages.map((page, index) => {
    // A refresh may have brought the two already.
    const others = page.messages.filter(({ id }) => id !== answer.id && id !== question.id);
    return {
      ...page,
      questionsLeft,
      messages: index === 0 ? [answer, question, ...others] : others,
    };
  });
  return { ...history, pages };
}

export function refreshHistory(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

export async function keepReply(reply: AssistantReply): Promise<void> {
  await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
  const history = queryClient.getQueryData<History>(HISTORY_KEY);
  if (history) queryClient.setQueryData(HISTORY_KEY, withReply(history, reply));
  else await refreshHistory();
}
