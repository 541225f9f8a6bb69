import { LIMITS } from '@pet-friends/core/limits';
import { AppError } from '@/services/app-error';

export function fileTooLarge(): AppError {
  return new AppError('too_large', `A file can be at most ${LIMITS.videoBytes / 2 ** 20} MB.`);
}

export function brokenUpload(): AppError {
  return new AppError('invalid', 'The upload did not arrive whole. Send it again.');
}
