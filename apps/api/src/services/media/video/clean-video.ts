import { execFile, type ExecFileException } from 'node:child_process';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@pet-friends/core/limits';
import { MINUTE_MS } from '@pet-friends/core/time';
import { AppError, storageFull } from '@/services/app-error';
import type { CleanedMedia } from '../file-types';
import { FairQueue, type Requester } from '../fair-queue';
import type { CopyOutcome, VideoProblem } from './outcome';

// The build puts this module and the program side by side, as they are in the source.
const EXTENSION = extname(import.meta.filename);
const PROGRAM = [
  '--max-old-space-size=256',
  ...(EXTENSION === '.ts' ? ['--import', 'tsx'] : []),
  join(import.meta.dirname, `video-copier${EXTENSION}`),
];

const REFUSALS: Record<VideoProblem, () => AppError> = {
  damaged: () => new AppError('unsupported_media', 'This video is damaged or incomplete.'),
  unknown_codec: () =>
    new AppError('unsupported_media', 'This file holds no video in a format that we can play.'),
  too_long: () =>
    new AppError('too_large', `A video can be at most ${LIMITS.videoSeconds} seconds long.`),
  disk_full: storageFull,
};

export const videoQueue = new FairQueue(2);

/** In a process of its own, no file can stall the server or exhaust its memory. */
async function runCopier(
  source: string,
  target: string,
  signal: AbortSignal,
): Promise<CopyOutcome> {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [...PROGRAM, source, target], {
      cwd: import.meta.dirname,
      timeout: MINUTE_MS,
      signal,
    });
    return JSON.parse(stdout) as CopyOutcome;
  } catch (error) {
    const { killed: outOfTime, signal: endedBy } = error as ExecFileException;
    if (outOfTime || endedBy === 'SIGABRT') return { problem: 'damaged' };
    throw error;
  }
}

/** Writes the video beside the upload, as an MP4. */
export async function cleanVideo(upload: string, requester: Requester): Promise<CleanedMedia> {
  const path = `${upload}-full`;
  const outcome = await videoQueue.run(requester, () => runCopier(upload, path, requester.signal));
  if ('problem' in outcome) throw REFUSALS[outcome.problem]();
  return { aspectRatio: outcome.aspectRatio, files: [{ path }] };
}
