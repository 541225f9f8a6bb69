import {
  assistantEndpoints,
  type AssistantHistoryPage,
  type AssistantReply,
} from '@pet-friends/contracts/assistant';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { callApi } from '@/lib/api/call-api';

type History = InfiniteData<AssistantHistoryPage>;

const HISTORY_KEY = ['assistant'];

export function useAssistantHistory(): UseInfiniteQueryResult<History> {
  const { position, isLocating } = useWhereabouts();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(assistantEndpoints.history, { query: { ...position, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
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

export function useAskAssistant(): UseMutationResult<AssistantReply, Error, string> {
  const { position } = useWhereabouts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text) => callApi(assistantEndpoints.ask, { body: { text, ...position } }),
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
      const history = queryClient.getQueryData<History>(HISTORY_KEY);
      if (history) queryClient.setQueryData(HISTORY_KEY, withReply(history, reply));
      else await queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
    // The allowance may have run out, or an answer may have been lost on its way.
    onError: () => void queryClient.invalidateQueries({ queryKey: HISTORY_KEY }),
  });
}
