import type { LatLon } from '@pet-friends/core/distance';
import { DAY_MINUTES, instantAt, localTimeAt } from '@pet-friends/core/zoned-time';
import { getTimes } from 'suncalc';
import type { SunEvent } from './rules';

/** When a sun event falls, in minutes on the venue's clock since the day's midnight. */
export function sunMinute(
  event: SunEvent,
  day: number,
  { lat, lon, timeZone }: LatLon & { timeZone: string },
): number {
  const times = getTimes(new Date(instantAt({ day, minute: DAY_MINUTES / 2 }, timeZone)), lat, lon);
  const time = times[event];
  if (!time && !times.alwaysDown) return event === 'dawn' || event === 'sunrise' ? 0 : DAY_MINUTES;
  // In the polar night the sun rises and sets at once, at noon.
  const local = localTimeAt((time ?? times.solarNoon).getTime(), timeZone);
  return (local.day - day) * DAY_MINUTES + local.minute;
}
