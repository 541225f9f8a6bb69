import { PassThrough, type Readable } from 'node:stream';
import { LIMITS } from '@pet-friends/core/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AppError, fieldError } from '@/services/app-error';
import { brokenUpload, fileTooLarge } from '@/services/media/refusals';

/** Room for the multipart framing around a file of the largest size. */
const FRAMING_BYTES = 64 * 1024;
const PART_LIMITS = { fileSize: LIMITS.videoBytes, files: 1, fields: 10, fieldSize: 1024 };

/** The parser both destroys and ends a part that is cut off, on which `pipeline` waits forever. */
function contentOf(file: Readable): Readable {
  // Whoever reads it later still finds the error.
  const content = new PassThrough().on('error', () => undefined);
  const failIfCutOff = (): unknown => file.readableEnded || content.destroy(brokenUpload());
  if (file.destroyed) failIfCutOff();
  file.once('close', failIfCutOff).once('limit', () => content.destroy(fileTooLarge()));
  return file.pipe(content);
}

/** The content of the part named `file`. Its name and its claimed type go no further. */
export async function receiveUpload(request: FastifyRequest): Promise<Readable> {
  if (!request.isMultipart()) {
    throw new AppError('unsupported_media', 'Send the file as multipart/form-data.');
  }
  if (Number(request.headers['content-length']) > LIMITS.videoBytes + FRAMING_BYTES) {
    throw fileTooLarge();
  }
  // Most clients read the reply only once they have sent everything, so the rest is let through.
  const discardRest = (): unknown => request.raw.unpipe().resume();

  const part = await request.file({ limits: PART_LIMITS }).catch(() => undefined);
  if (part?.fieldname !== 'file') {
    discardRest();
    throw fieldError('file', 'Send one multipart part named "file".');
  }
  return contentOf(part.file).once('close', discardRest);
}

/** Fastify's own `request.signal` would abort as soon as the body has been read. */
export function whenAbandoned({ raw }: FastifyReply): AbortSignal {
  const abandoned = new AbortController();
  if (raw.destroyed) abandoned.abort();
  raw.once('close', () => raw.writableEnded || abandoned.abort());
  return abandoned.signal;
}
