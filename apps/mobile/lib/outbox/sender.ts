import { SECOND_MS } from '@pet-friends/core/time';
import { t } from 'i18next';
import { CallFailure, describeFailure, failedWith, isWorthRetrying } from '@/lib/failure';
import { showToast } from '@/stores/toast-store';
import { amendWrite, discardWrite, useOutbox } from './queue';
import type { Lane, QueuedWrite, WriteKind } from './write-kind';

const LANES: Lane[] = ['main', 'uploads'];
const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** A server that is up, and fails on one write so often in a row, will not take it later either. */
const MOST_SERVER_FAULTS = 5;

const sleepers = new Set<() => void>();

/** Cuts every backoff short: the link has returned, or the member asked. */
export function sendNow(): void {
  for (const wake of sleepers) wake();
}

export async function retryWrite(id: string): Promise<void> {
  await amendWrite(id, { isRefused: false, isSetAside: false, failure: undefined });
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

function failureOf(error: unknown): NonNullable<QueuedWrite['failure']> {
  const code = error instanceof CallFailure ? error.code : 'unknown';
  return { code, message: describeFailure(error) };
}

/** Takes a write out of the line, so that those behind it can go. */
async function giveUp(write: QueuedWrite, kind: WriteKind<unknown>, error: unknown): Promise<void> {
  const failure = failureOf(error);
  if (kind.keepIfRefused) await amendWrite(write.id, { failure, isRefused: true });
  else if (['internal', 'unknown'].includes(failure.code))
    return amendWrite(write.id, { failure, isRefused: true, isSetAside: true });
  else await discardWrite(write.id);
  return kind.onRefused ? kind.onRefused(error, write.input) : showToast(failure.message);
}

/** For a write that another release of the app has stored. */
function setAsideUnknown({ id }: QueuedWrite): Promise<void> {
  const failure = { code: 'unknown', message: t('outbox.unknownKind') } as const;
  return amendWrite(id, { failure, isRefused: true, isSetAside: true });
}

/** Tries one write until it is sent, refused or called off. */
async function deliver(
  write: QueuedWrite,
  kind: WriteKind<unknown>,
  signal: AbortSignal,
): Promise<void> {
  let serverFaults = 0;
  let { input } = write;
  const saveInput = (changed: unknown): Promise<void> =>
    amendWrite(write.id, { input: (input = changed) });
  for (let failures = 0; !signal.aborted; failures += 1) {
    try {
      await kind.send(input, { signal, saveInput });
      return await discardWrite(write.id);
    } catch (error) {
      if (signal.aborted) return;
      serverFaults = failedWith(error, 'internal') ? serverFaults + 1 : 0;
      const mayPass = isWorthRetrying(error) || failedWith(error, 'unauthenticated');
      if (!mayPass || serverFaults >= MOST_SERVER_FAULTS)
        return giveUp({ ...write, input }, kind, error);
      // An upload that hung has had its try, and its Retry button must be there to be seen.
      const hasHung = write.lane === 'uploads' && failedWith(error, 'timeout');
      // The wait is entered first, so that a `sendNow` during the storing is not missed.
      await Promise.allSettled([
        backOff(hasHung ? Infinity : failures, signal),
        amendWrite(write.id, { failure: failureOf(error) }),
      ]);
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
      .writes.filter(
        (write) => (LANES.includes(write.lane) ? write.lane : 'main') === lane && !write.isRefused,
      );
    const current = underWay.get(lane);
    if (current) {
      if (isStopped || !line.some(({ id }) => id === current.id)) current.stop.abort();
      return;
    }
    const [next] = line;
    if (isStopped || !next) return;
    const kind = kindsByName.get(next.kind);
    const stop = new AbortController();
    underWay.set(lane, { id: next.id, stop });
    void (kind ? deliver(next, kind, stop.signal) : setAsideUnknown(next))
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
