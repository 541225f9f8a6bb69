import type { LatLon } from '@pet-friends/core/distance';
import { SECOND_MS, toIso } from '@pet-friends/core/time';
import { instantAt, localTimeAt, type LocalTime } from '@pet-friends/core/zoned-time';
import { useEffect } from 'react';
import { useNow } from '@/hooks/use-now';
import { DEVICE_LANGUAGE } from '@/lib/format';
import {
  endPlan,
  useSearchText,
  useVenueSearchChoices,
  type SearchFilters,
} from '@/stores/venue-search-store';
import { useOrigin } from './use-origin';

export interface OutingTime {
  /** The instant that open states refer to. */
  at: number;
  /** The same instant, where it is not now. */
  plannedAt: string | undefined;
  when: LocalTime | null;
  /** What the clocks at the place show. */
  localNow: LocalTime;
}

/** Now, or the planned day and time at the place. A plan ends when its time has passed. */
export function useOutingTime(): OutingTime {
  const now = useNow(30 * SECOND_MS);
  const chosen = useVenueSearchChoices((choices) => choices.when);
  const { timeZone } = useOrigin();
  const planned = chosen && instantAt(chosen, timeZone);
  const hasPassed = planned !== null && planned < now;
  useEffect(() => {
    if (hasPassed) endPlan();
  }, [hasPassed]);
  const localNow = localTimeAt(now, timeZone);
  return planned === null || hasPassed
    ? { at: now, plannedAt: undefined, when: null, localNow }
    : { at: planned, plannedAt: toIso(planned), when: chosen, localNow };
}

export type AskedSearch = LatLon & SearchFilters & { q: string; lang: string; at?: string };

/** The shared search, as the server takes it. `asked` is `null` while there is no position. */
export function useSearchQuery(): OutingTime & { asked: AskedSearch | null } {
  const time = useOutingTime();
  const { position } = useOrigin();
  const filters = useVenueSearchChoices((choices) => choices.filters);
  const q = useSearchText(({ settled }) => settled);
  const { plannedAt } = time;
  const asked = position && { ...filters, ...position, q, lang: DEVICE_LANGUAGE, at: plannedAt };
  return { ...time, asked };
}
