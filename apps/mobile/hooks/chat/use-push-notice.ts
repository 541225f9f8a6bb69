import { SECOND_MS } from '@pet-friends/core/time';
import { useEffect, useState } from 'react';
import type { Push, PushNotice } from '@/lib/push/push';
import { isMatching, navigationRef } from '@/navigation/navigation-ref';

const SHOWN_FOR_MS = 6 * SECOND_MS;

function isAlreadyInView({ kind, friendshipId }: PushNotice): boolean {
  if (kind === 'friendship' && isMatching()) return true;
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' && (route.params as { id: string }).id === friendshipId;
}

/** The latest notice, for a few seconds, unless the open screen shows the same news. */
export function usePushNotice(push: Push): { notice: PushNotice | undefined; dismiss: () => void } {
  const [notice, setNotice] = useState<PushNotice>();
  useEffect(() => {
    void push.register();
    return push.onMessage((arrived) => isAlreadyInView(arrived) || setNotice(arrived));
  }, [push]);
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(undefined), SHOWN_FOR_MS);
    const stopListening = navigationRef.addListener('state', () => {
      if (isAlreadyInView(notice)) setNotice(undefined);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [notice]);
  return { notice, dismiss: () => setNotice(undefined) };
}
