import type { FailureCode } from '@/lib/failure';

export type Lane = 'main' | 'uploads';

export interface Sending<Input> {
  /** Aborted when the write is discarded or its member leaves. Pass it to every call. */
  signal: AbortSignal;
  /** Stores the headway of a write with several steps, so that a retry does not repeat them. */
  saveInput(input: Input): Promise<void>;
}

/** One kind of write that can wait for a connection. Sending it twice must change nothing. */
export interface WriteKind<Input = never> {
  /** Stored on devices, so it never changes. */
  name: string;
  /** Writes keep their order within a lane, and lanes do not wait for each other. */
  lane?: Lane;
  /** Sends the write and puts the result in the query cache; only then does it leave the queue. */
  send(input: Input, sending: Sending<Input>): Promise<unknown>;
  /** Keeps a refused write out of the line, for its own screen to offer Retry and Discard. */
  keepIfRefused?: boolean;
  /** What the member typed, to be shown if the write is set aside. */
  textOf?(input: Input): string;
  /** Replaces the usual toast that gives the cause. */
  onRefused?(error: unknown, input: Input): void;
}

export interface QueuedWrite<Input = unknown> {
  id: string;
  kind: string;
  lane: Lane;
  /** Epoch milliseconds, raised where needed so that it also gives the order. */
  queuedAt: number;
  input: Input;
  /** Why the last attempt failed. */
  failure?: { code: FailureCode | 'unknown'; message: string };
  /** Out of the line, until the member retries or discards it. */
  isRefused?: boolean;
  /** Out of the line too, but with no screen of its own: it is listed under "Set aside". */
  isSetAside?: boolean;
}
