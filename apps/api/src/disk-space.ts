import { statfsSync } from 'node:fs';
import { codeOf, ExplainedError } from './system-error';

const LARGEST_DEFAULT_RESERVE_BYTES = 512 * 2 ** 20;

export interface DataDisk {
  dataDir: string;
  /** Kept free for signing in, chatting and deleting. Unset, a tenth of the disk, up to 512 MB. */
  diskReserveBytes?: number;
}

class DiskFull extends ExplainedError {
  readonly code = 'ENOSPC';
}

export function measureDisk({ dataDir, diskReserveBytes }: DataDisk): {
  freeBytes: number;
  reserveBytes: number;
} {
  const { bavail, blocks, bsize } = statfsSync(dataDir);
  return {
    freeBytes: bavail * bsize,
    reserveBytes:
      diskReserveBytes ?? Math.min((blocks * bsize) / 10, LARGEST_DEFAULT_RESERVE_BYTES),
  };
}

/** Bulky work calls this as it goes, and so stops before it has eaten into the reserve. */
export function requireRoom(disk: DataDisk, neededBytes = 0): void {
  const { freeBytes, reserveBytes } = measureDisk(disk);
  if (freeBytes - neededBytes >= reserveBytes) return;
  const [free, needed, reserve] = [freeBytes, neededBytes, reserveBytes].map((bytes) =>
    Math.round(bytes / 2 ** 20),
  );
  throw new DiskFull(
    `The disk is full: ${disk.dataDir} has ${free} MB free, ${needed} MB are needed, and ${reserve} MB are kept in reserve`,
  );
}

/** Whether a write failed for want of space: in `requireRoom`, in a file or in either database. */
export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'].includes(
    codeOf(error),
  );
}

/** With the figures where the reserve was the cause, since such a disk does not look full. */
export function describeFullDisk(error: unknown): string {
  return error instanceof DiskFull ? error.message : 'The disk is full';
}
