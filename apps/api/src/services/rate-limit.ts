import { MINUTE_MS } from '@pet-friends/core/time';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '@/settings';
import { tooManyRequests } from './app-error';

export type RateLimit = (who: string) => Promise<unknown>;

/** Counts one route's or event's calls in this process. There is none where limits are off. */
export function createRateLimit(
  { rateLimits }: Settings,
  perMinute: number,
): RateLimit | undefined {
  if (!rateLimits) return undefined;
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (who) =>
    limiter.consume(who).catch((spent: RateLimiterRes) => {
      // A timer ends the minute, but the library reckons what is left of it by the system's clock.
      throw tooManyRequests(Math.min(spent.msBeforeNext, MINUTE_MS));
    });
}
