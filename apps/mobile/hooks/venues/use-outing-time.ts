import { SECOND_MS, toIso } from '@pet-friends/core/time';
import { instantAt, localTimeAt, type LocalTime } from '@pet-friends/core/zoned-time';
import { useNow } from '@/hooks/use-now';
import { deviceTimeZone } from '@/lib/device/time-zone';
import { useVenueSearchChoices } from '@/stores/venue-search-store';
import { useOrigin } from './use-origin';

export interface OutingTime {
  /** The instant that open states refer to. */
  at: number;
  /** The same instant, where it is not now. */
  plannedAt: string | undefined;
  when: LocalTime | null;
  today: number;
}

/** Now, or the chosen day and time at the place. A choice lapses with its day. */
export function useOutingTime(): OutingTime {
  const now = useNow(30 * SECOND_MS);
  const chosen = useVenueSearchChoices((choices) => choices.when);
  const timeZone = useOrigin().city?.timeZone ?? deviceTimeZone();
  const today = localTimeAt(now, timeZone).day;
  const when = chosen && chosen.day >= today ? chosen : null;
  const at = when ? instantAt(when, timeZone) : now;
  return { at, plannedAt: when ? toIso(at) : undefined, when, today };
}
