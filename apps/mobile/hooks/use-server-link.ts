import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { connectSocket, onSocketConnect, reconnectSocketNow } from '@/lib/api/socket';
import { ALL_WRITES } from '@/lib/outbox/all-writes';
import { sendNow, startSending } from '@/lib/outbox/sender';
import { useSession } from '@/stores/session-store';

function resume(isBack: boolean): void {
  if (!isBack) return;
  reconnectSocketNow();
  sendNow();
}

function recover(): void {
  sendNow();
  void queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}

/** Keeps the socket open and the outbox moving while there is a token. */
export function useServerLink(): void {
  const token = useSession((session) => session.token);
  useEffect(() => {
    if (!token) return undefined;
    const stops = [
      connectSocket(token),
      startSending(ALL_WRITES),
      onSocketConnect(recover),
      onlineManager.subscribe(resume),
      focusManager.subscribe(resume),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token]);
}
