import { ERROR_STATUS } from '@pet-friends/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { AppError, notFound } from '@/services/app-error';
import { invalidInput, toAppError, toErrorReply } from '@/services/error-reply';

/** Fastify's own messages can quote the request, so they are replaced by ours. */
function refusalByFastify(error: FastifyError): AppError | undefined {
  if (error.validation) {
    return invalidInput(
      error.validation.map(({ instancePath, message = '' }) => ({
        field: instancePath.split('/')[1] ?? '',
        message,
      })),
    );
  }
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
    .type('application/json')
    .send(toErrorReply(refusal));
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    sendRefusal(reply, toAppError(refusalByFastify(error) ?? error, log, route));
  };
}
