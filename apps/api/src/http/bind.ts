import type { Readable } from 'node:stream';
import {
  DEFAULT_MAX_BODY_BYTES,
  type CheckedInput,
  type Endpoint,
  type OutputOf,
} from '@pet-friends/contracts/declare';
import type { FastifyInstance } from 'fastify';
import { bearerToken, type Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { createGate } from './gate';
import { GzippedReply } from './gzipped-reply';
import { routeSchema } from './openapi';
import { PreparedJson, StreamedFile, type FileReply } from './replies';
import { receiveUpload, whenAbandoned } from './upload';

interface Upload {
  content: Readable;
  /** Aborts if the connection closes before the reply. */
  signal: AbortSignal;
}

type Call<E extends Endpoint> = CheckedInput<E> &
  (E['access'] extends 'public' | 'signedIn' ? unknown : { caller: Caller }) &
  (E extends { upload: true } ? Upload : unknown) & {
    /** The client's IP address. */
    client: string;
    userAgent: string | undefined;
    /** Unchecked, for a public endpoint that gives some members more. */
    token: string | undefined;
  };

type Answer<E extends Endpoint> = E['output'] extends 'file'
  ? FileReply | StreamedFile | GzippedReply
  : OutputOf<E> extends Record<string, never>
    ? void
    : OutputOf<E> | (E['access'] extends 'signedIn' ? PreparedJson : never);

export type Bind = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
) => void;

/** Serves declared endpoints: access, rate and input are checked before, and the allow-list after. */
export function createBinder(app: FastifyInstance, context: Context): Bind {
  return <E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
  ): void => {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(endpoint),
      bodyLimit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
      onRequest: createGate(context, endpoint),
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        const signal = endpoint.upload && whenAbandoned(reply);
        const content = endpoint.upload && (await receiveUpload(request));
        const answer = await handle({
          params,
          query,
          body,
          caller,
          content,
          signal,
          client: request.ip,
          userAgent: request.headers['user-agent'],
          token:
            endpoint.access === 'public' ? bearerToken(request.headers.authorization) : undefined,
        } as unknown as Call<E>);
        if (answer instanceof PreparedJson)
          return reply.type('application/json; charset=utf-8').send(answer.body);
        if (answer instanceof StreamedFile) {
          return reply
            .type(endpoint.fileType ?? 'application/octet-stream')
            .header('content-disposition', `attachment; filename="${answer.name}"`)
            .send(answer.content);
        }
        if (answer instanceof GzippedReply) return answer.sendTo(reply);
        if (endpoint.output !== 'file') return answer ?? {};
        const { name, folder, isRestricted } = answer as FileReply;
        return reply
          .header('cache-control', isRestricted ? 'private, no-store' : 'private, max-age=3600')
          .sendFile(name, folder, { cacheControl: false });
      },
    });
  };
}
