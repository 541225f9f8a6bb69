import { createWriteStream } from 'node:fs';
import { Transform, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { isDiskFull, requireRoom } from '@/disk-space';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { Inflow } from './inflow';
import { readQuotas } from './quotas';
import { brokenUpload } from './refusals';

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
  const inflow = Inflow.join(memberId);
  let received = 0;
  const meter = new Transform({
    transform(chunk: Buffer, _encoding, pass) {
      received += chunk.length;
      const waitMs = inflow.take(chunk.length, performance.now());
      try {
        requireQuota(inflow.bytes);
        // Its cleaned copy will need as much again.
        requireRoom(settings, received);
      } catch (error) {
        return pass(error as Error);
      }
      if (waitMs > 0) setTimeout(pass, waitMs, null, chunk);
      else pass(null, chunk);
    },
  });
  try {
    await pipeline(content, meter, createWriteStream(path)).catch((error: unknown) => {
      const isFromDisk = isDiskFull(error) || (error instanceof Error && 'syscall' in error);
      throw error instanceof AppError || isFromDisk ? error : brokenUpload();
    });
    return await store();
  } finally {
    inflow.leave(received);
  }
}
