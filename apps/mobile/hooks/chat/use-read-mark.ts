import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useCatchUp } from '@/hooks/use-server-event';
import { markChatRead } from './chat-actions';

function useIsAppInFront(): boolean {
  return useSyncExternalStore(
    (notify) => focusManager.subscribe(notify),
    () => focusManager.isFocused(),
  );
}

/** Marks a chat read up to `seq`, but only while the member can see it. */
export function useReadMark(friendshipId: string, seq: number): void {
  const isScreenInFront = useIsFocused();
  const isSeen = useIsAppInFront() && isScreenInFront;
  useEffect(() => {
    if (isSeen) markChatRead(friendshipId, seq);
  }, [friendshipId, seq, isSeen]);
  useCatchUp(() => isSeen && markChatRead(friendshipId, seq));
}
