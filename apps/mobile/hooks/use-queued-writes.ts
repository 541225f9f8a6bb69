import { useShallow } from 'zustand/react/shallow';
import { useOutbox } from '@/lib/outbox/queue';
import type { QueuedWrite, WriteKind } from '@/lib/outbox/write-kind';
import { useOnline } from './use-online';

/** The writes of one kind that have not been sent, oldest first, but for those set aside. */
export function useQueuedWrites<Input>(kind: WriteKind<Input>): QueuedWrite<Input>[] {
  return useOutbox(
    useShallow(
      ({ writes }) =>
        writes.filter(
          (write) => write.kind === kind.name && !write.isSetAside,
        ) as QueuedWrite<Input>[],
    ),
  );
}

export function useIsWaitingForConnection(): boolean {
  const isOnline = useOnline();
  return useOutbox(({ writes }) =>
    writes.some((write) => !write.isRefused && (!isOnline || write.failure !== undefined)),
  );
}

export function useSetAsideWrites(): QueuedWrite[] {
  return useOutbox(useShallow(({ writes }) => writes.filter((write) => write.isSetAside)));
}
