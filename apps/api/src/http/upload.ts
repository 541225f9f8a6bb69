import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { fieldError } from '@/services/app-error';

/** The content of the part named `file`. Its name and its claimed type go no further. */
export async function receiveUpload(request: FastifyRequest): Promise<Readable> {
  const part = await request.file();
  if (part?.fieldname !== 'file') throw fieldError('file', 'Send one multipart part named "file".');
  return part.file;
}
