import { SECOND_MS } from '@pet-friends/core/time';
import { CallFailure, describeFailure, failedWith, isWorthRetrying } from '@/lib/failure';
import { showToast } from '@/stores/toast-store';
import { amendWrite, discardWrite, useOutbox } from './queue';
import type { Lane, QueuedWrite, WriteKind } from './write-kind';

const LANES: Lane[] = ['main', 'uploads'];
const LONGEST_WAIT_MS = 30 * SECOND_MS;

const sleepers = new Set<() => void>();

/** Cuts every backoff short: the link has returned, or the member asked. */
export function sendNow(): void {
  for (const wake of sleepers) wake();
}

export async function retryWrite(id: string): Promise<void> {
  await amendWrite(id, { isRefused: false, failure: undefined });
  sendNow();
}

function backOff(failures: number, signal: AbortSignal): Promise<void> {
  const longest = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** failures);
  return new Promise((resolve) => {
    const wake = (): void => {
      clearTimeout(timer);
      sleepers.delete(wake);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    // Jitter keeps phones from returning to a restarted server all at once.
    const timer = setTimeout(wake, (longest * (1 + Math.random())) / 2);
    sleepers.add(wake);
    signal.addEventListener('abort', wake);
  });
}

/** Tries one write until it is sent, refused or called off. */
async function deliver(
  write: QueuedWrite,
  kind: WriteKind<unknown>,
  signal: AbortSignal,
): Promise<void> {
  let { input } = write;
  const saveInput = (changed: unknown): Promise<void> =>
    amendWrite(write.id, { input: (input = changed) });
  for (let failures = 0; !signal.aborted; failures += 1) {
    try {
      await kind.send(input, { signal, saveInput });
      return await discardWrite(write.id);
    } catch (error) {
      if (signal.aborted) return;
      const failure = {
        code: error instanceof CallFailure ? error.code : 'unknown',
        message: describeFailure(error),
      } as const;
      if (isWorthRetrying(error) || failedWith(error, 'unauthenticated')) {
        // The wait is entered first, so that a `sendNow` during the storing is not missed.
        await Promise.allSettled([backOff(failures, signal), amendWrite(write.id, { failure })]);
        continue;
      }
      await (kind.keepIfRefused
        ? amendWrite(write.id, { failure, isRefused: true })
        : discardWrite(write.id));
      return kind.onRefused ? kind.onRefused(error, input) : showToast(failure.message);
    }
  }
}

/** Sends the queue, one write at a time in each lane, until the returned function is called. */
export function startSending(kinds: WriteKind[]): () => void {
  const kindsByName = new Map(kinds.map((kind) => [kind.name, kind as WriteKind<unknown>]));
  const underWay = new Map<Lane, { id: string; stop: AbortController }>();
  let isStopped = false;

  function advance(lane: Lane): void {
    const line = useOutbox
      .getState()
      .writes.filter((write) => write.lane === lane && !write.isRefused);
    const current = underWay.get(lane);
    if (current) {
      if (isStopped || !line.some(({ id }) => id === current.id)) current.stop.abort();
      return;
    }
    const [next] = line;
    const kind = next && kindsByName.get(next.kind);
    if (isStopped || !next || !kind) return;
    const stop = new AbortController();
    underWay.set(lane, { id: next.id, stop });
    void deliver(next, kind, stop.signal)
      // The device's storage failed; the write is still queued.
      .catch(() => backOff(Infinity, stop.signal))
      .then(() => {
        underWay.delete(lane);
        advance(lane);
      });
  }

  const advanceAll = (): void => LANES.forEach(advance);
  const unsubscribe = useOutbox.subscribe(advanceAll);
  advanceAll();
  return () => {
    isStopped = true;
    unsubscribe();
    advanceAll();
  };
}
