import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDiskFull, requireRoom } from '@/disk-space';
import { causeOf } from '@/system-error';
import { isPbf, readHead } from './readers/open-source';
import { readText } from './readers/text';
import { refusalOf, type Progress } from './run-import';

// The readers take a local UTF-8 file, and may read it more than once.

export interface LocalCopy {
  path: string;
  /** What to call it in messages. */
  name: string;
  fileName: string;
}

interface CopyOptions {
  /** Where copies go. The caller removes it. */
  folder: string;
  encoding?: string;
  progress?: Progress;
}

function megabytes(bytes: number): string {
  return (bytes / 1e6).toFixed(1);
}

async function download(url: URL, name: string, options: CopyOptions): Promise<string> {
  const { folder, progress = () => undefined } = options;
  const step = `Downloading ${name}`;
  progress(step);
  // Overpass and some other services turn down requests that do not say who is asking.
  const headers = { 'user-agent': 'pet-friends-map' };
  const response = await fetch(url, { headers }).catch((error: Error) => {
    throw new Error(`it cannot be fetched (${causeOf(error.cause ?? error)})`);
  });
  const { status, statusText, body } = response;
  if (status !== 200 || !body) {
    await body?.cancel();
    throw new Error(`the server answered ${status} ${statusText}`.trimEnd());
  }
  // A compressed answer states its compressed length.
  const stated = Number(response.headers.get('content-length'));
  const total = response.headers.has('content-encoding') ? 0 : stated;
  let received = 0;
  async function* chunks(from: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of from) {
      requireRoom({ dataDir: folder }, Math.max(total - received, chunk.length));
      received += chunk.length;
      progress(step, `${megabytes(received)}${total ? ` of ${megabytes(total)}` : ''} MB`);
      yield chunk;
    }
  }
  const path = join(folder, randomUUID());
  await pipeline(chunks(body), createWriteStream(path)).catch((cause: unknown) => {
    if (isDiskFull(cause)) throw cause;
    throw new Error(`the download broke off after ${megabytes(received)} MB`, { cause });
  });
  return path;
}

async function toUtf8(path: string, { folder, encoding }: CopyOptions): Promise<string> {
  if (encoding === undefined || isPbf(await readHead(path))) return path;
  const copy = join(folder, randomUUID());
  await pipeline(readText(path, encoding), createWriteStream(copy));
  return copy;
}

/** Fetches an http(s) address, and converts text that is in another encoding. */
export async function makeLocalCopy(given: string, options: CopyOptions): Promise<LocalCopy> {
  let name = given;
  try {
    const url = /^https?:\/\//i.test(given) ? new URL(given) : undefined;
    // The query may hold a key, and often changes from run to run.
    if (url) name = url.origin + url.pathname;
    const path = url ? await download(url, name, options) : given;
    return { name, fileName: basename(name), path: await toUtf8(path, options) };
  } catch (cause) {
    throw refusalOf(name, cause);
  }
}
