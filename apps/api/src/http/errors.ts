import type { Socket } from 'node:net';
import { ERROR_STATUS } from '@pet-friends/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { AppError, notFound } from '@/services/app-error';
import { toAppError, toErrorReply } from '@/services/error-reply';
import { API_HEADERS } from './headers';

/** Fastify's own messages can quote the request, so they are replaced by ours. */
function refusalByFastify(error: FastifyError): AppError | undefined {
  if (error instanceof AppError) return error;
  const status = error.statusCode ?? 500;
  if (status === 404) return notFound('address');
  if (status === 413)
    return new AppError('too_large', 'This request is larger than the route allows.');
  if (status === 415 || status === 406)
    return new AppError('unsupported_media', 'This route does not take this content type.');
  if (status === 416) return new AppError('bad_range', 'This range lies outside the file.');
  if (status < 500)
    return new AppError(
      'invalid',
      'This request could not be read. Check its address and its JSON.',
    );
  return undefined;
}

export function sendRefusal(reply: FastifyReply, refusal: AppError): FastifyReply {
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply
    .status(ERROR_STATUS[refusal.code])
    .headers(API_HEADERS)
    .type('application/json')
    .send(toErrorReply(refusal));
}

/** For what Node turns away before there is a request to reply to. */
export function refuseUnreadable({ code }: { code: string }, connection: Socket): void {
  const refusal =
    code === 'HPE_HEADER_OVERFLOW'
      ? new AppError('too_large', 'The address and the headers are over 16 KiB.')
      : new AppError('invalid', 'This request is not valid HTTP, or did not arrive in time.');
  const body = JSON.stringify(toErrorReply(refusal));
  const headers = { ...API_HEADERS, 'content-type': 'application/json', connection: 'close' };
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  if (connection.writable)
    connection.write([`HTTP/1.1 ${ERROR_STATUS[refusal.code]} `, ...lines, '', body].join('\r\n'));
  connection.destroy();
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    sendRefusal(reply, toAppError(refusalByFastify(error) ?? error, log, route));
  };
}
