import type { OutputOf, ServerEvent } from '@pet-friends/contracts/declare';
import { useEffect, useEffectEvent } from 'react';
import { onServerEvent, onSocketConnect } from '@/lib/api/socket';

export function useServerEvent<E extends ServerEvent>(
  event: E,
  handle: (payload: OutputOf<E>) => void,
): void {
  const handleLatest = useEffectEvent(handle);
  useEffect(() => onServerEvent(event, (payload) => handleLatest(payload)), [event]);
}

/** Runs whenever the socket connects, since events from the time in between are lost. */
export function useCatchUp(catchUp: () => void): void {
  const catchUpLatest = useEffectEvent(catchUp);
  useEffect(() => onSocketConnect(() => catchUpLatest()), []);
}
