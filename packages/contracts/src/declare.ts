import type { z } from 'zod';

/**
 * Who may call.
 * - `public`: anyone.
 * - `signedIn`: any member. The handler is not told who, so the reply is the same for all.
 * - `member`: any member, suspended ones too.
 * - `active`: a member who is not suspended.
 * - `moderator`: an active moderator.
 */
export type Access = 'public' | 'signedIn' | 'member' | 'active' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes one multipart part, named `file`, in place of a JSON body. */
  upload?: true;
  /** The reply's allow-list: a field that is not named here never leaves the server. */
  output: z.ZodType | 'file';
  /** The media type of a `file` output that is no photo or video. */
  fileType?: string;
  /** Calls a minute for one member, or one client where nobody is signed in. */
  ratePerMinute?: number;
  maxBodyBytes?: number;
}

/** A socket event that the phone sends. */
export interface ClientEvent {
  name: string;
  access: 'member' | 'active';
  input: z.ZodType;
  /** The allow-list of the ack. A refusal is acknowledged with `{error}` instead. */
  output: z.ZodType;
  ratePerMinute?: number;
}

/** A socket event that the server sends. */
export interface ServerEvent {
  name: string;
  output: z.ZodType;
}

export const DEFAULT_READS_PER_MINUTE = 3000;
export const DEFAULT_WRITES_PER_MINUTE = 600;
export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type CallInput<E extends Endpoint> = { [P in keyof E & Part]: z.input<E[P]> };

/** What the handler receives, once checked. */
export type CheckedInput<E extends Endpoint> = { [P in keyof E & Part]: z.output<E[P]> };

export type OutputOf<Declared extends { output: unknown }> = z.output<Declared['output']>;
