import { chatEndpoints } from '@pet-friends/contracts/chat';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { chatKeys, heldMessages, keepMessages } from '@/lib/chat/chat-cache';
import { caughtUpTo, withLatestHistory, type Transcript } from '@/lib/chat/transcript';

/** How much of a closed chat stays on the phone. */
const MESSAGES_KEPT = 100;

async function catchUp(id: string, signal: AbortSignal): Promise<Transcript> {
  const query = { after: caughtUpTo(heldMessages(id)) };
  const page = await callApi(chatEndpoints.history, { params: { id }, query, signal });
  // Read again, since live messages may have come in the meantime.
  return withLatestHistory(heldMessages(id), page);
}

export function useTranscript(id: string): UseQueryResult<Transcript> {
  useEffect(
    () => () =>
      void queryClient.setQueryData<Transcript>(chatKeys.transcript(id), (held) =>
        held?.slice(0, MESSAGES_KEPT),
      ),
    [id],
  );
  return useQuery({
    queryKey: chatKeys.transcript(id),
    queryFn: ({ signal }) => catchUp(id, signal),
    staleTime: 0,
    meta: { keepOffline: true },
  });
}

/** Loads the page before a sequence number. */
export function useOlderMessages(id: string): UseMutationResult<unknown, Error, number> {
  return useMutation({
    mutationFn: (before: number) =>
      callApi(chatEndpoints.history, { params: { id }, query: { before } }),
    onSuccess: ({ messages }) => keepMessages(id, messages),
  });
}
