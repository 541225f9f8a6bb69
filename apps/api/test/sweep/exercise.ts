import type { CallInput, ClientEvent, Endpoint, ServerEvent } from '@pet-friends/contracts/declare';
import type { z } from 'zod';
import type { Person, Role, World } from './world';

type MakeInput<Input> = (caller: Person) => Input | Promise<Input>;

interface Options {
  /** For whom the input is valid: the owner, unless the endpoint is for moderators. */
  by?: Role;
  /** The call ends a session or an account, so a new member of the same role makes it. */
  disposable?: boolean;
}

export type Exercise = Required<Options> &
  (
    | { endpoint: Endpoint; input: MakeInput<HttpInput> }
    | { event: ClientEvent; input: MakeInput<unknown> }
  );

export interface HttpInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  /** The content of an upload. */
  file?: Uint8Array;
}

/**
 * What each file in `features/` exports as `sweep`. It first stores something of the owner's in
 * each of the feature's tables, then returns at least one exercise for each endpoint and client
 * event. Between them, the two must cause each of the feature's server events.
 */
export type FeatureSweep = (world: World) => Exercise[] | Promise<Exercise[]>;

/**
 * A valid call. Every role sends it, aimed at the same things, and it must succeed for `by`.
 * `input` runs anew before each call, so it can make what the call uses up. Aim whatever lasts
 * (a block, an unfriending, a suspension) at someone from `world.join()`, not at the cast.
 */
export function exercise<E extends Endpoint>(
  endpoint: E,
  input: MakeInput<CallInput<E> & Pick<HttpInput, 'file'>> = () => ({}) as never,
  {
    by = endpoint.access === 'moderator' ? 'moderator' : 'owner',
    disposable = false,
  }: Options = {},
): Exercise {
  return { endpoint, input, by, disposable };
}

export function exerciseEvent<E extends ClientEvent>(
  event: E,
  input: MakeInput<z.input<E['input']>>,
  { by = 'owner', disposable = false }: Options = {},
): Exercise {
  return { event, input, by, disposable };
}

export function nameOf(declared: Endpoint | ServerEvent): string {
  return 'path' in declared ? `${declared.method} ${declared.path}` : declared.name;
}

export function declarationOf(exercised: Exercise): Endpoint | ClientEvent {
  return 'endpoint' in exercised ? exercised.endpoint : exercised.event;
}
