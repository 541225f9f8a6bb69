import { createWriteStream } from 'node:fs';
import { Transform, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { isDiskFull, requireRoom } from '@/disk-space';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { readQuotas } from './quotas';
import { brokenUpload } from './refusals';

/** By member: what has arrived of the uploads that are not yet stored. */
const bytesInProgress = new Map<string, number>();

function addInProgress(memberId: string, bytes: number): number {
  const total = (bytesInProgress.get(memberId) ?? 0) + bytes;
  if (total > 0) bytesInProgress.set(memberId, total);
  else bytesInProgress.delete(memberId);
  return total;
}

/**
 * Writes an upload to `path`, and then runs `store`. The member's quotas and the disk's reserve are
 * checked as the bytes arrive, so that many uploads at once get no further than one after another.
 */
export async function receiveThen<Result>(
  { db, settings }: Context,
  { memberId, content, path }: { memberId: string; content: Readable; path: string },
  store: () => Promise<Result>,
): Promise<Result> {
  const requireQuota = await readQuotas(db, settings, memberId);
  let received = 0;
  const meter = new Transform({
    transform(chunk: Buffer, _encoding, pass) {
      received += chunk.length;
      try {
        requireQuota(addInProgress(memberId, chunk.length));
        // Its cleaned copy will need as much again.
        requireRoom(settings, received);
      } catch (error) {
        return pass(error as Error);
      }
      pass(null, chunk);
    },
  });
  try {
    await pipeline(content, meter, createWriteStream(path)).catch((error: unknown) => {
      const isFromDisk = isDiskFull(error) || (error instanceof Error && 'syscall' in error);
      throw error instanceof AppError || isFromDisk ? error : brokenUpload();
    });
    return await store();
  } finally {
    addInProgress(memberId, -received);
  }
}
