import {
  HOURS_UNKNOWN,
  judgeHours,
  type OpenStatus,
  type WeekHours,
} from '@pet-friends/core/hours';
import { DAY_MS } from '@pet-friends/core/time';
import { dateOfDay, localTimeAt } from '@pet-friends/core/zoned-time';
import { LRUCache } from 'lru-cache';
import { fieldError } from '@/services/app-error';
import { readSchedule, type HoursSource, type Schedule } from './schedule';

const YEAR_DAYS = 366;
/** Yesterday, for spans past midnight; today; and a week that still lies ahead tomorrow. */
const WEEK_HOURS_DAYS = 10;
const SAME_EVERYWHERE = /^(?:[\d :,;/+-]|Mo|Tu|We|Th|Fr|Sa|Su|off)*$/;
const FOLLOWS_SUN = /sun(?!day|\b)|dawn|dusk|sonnen/i;

const schedules = new LRUCache<string, Schedule | false>({ max: 10_000 });

/** Only what the hours depend on, so that venues with the same hours can share the work. */
export function hoursSourceOf({
  openingHours,
  timeZone,
  country,
  lat,
  lon,
}: HoursSource): HoursSource {
  if (!openingHours || SAME_EVERYWHERE.test(openingHours)) {
    return { openingHours, timeZone, country: null, lat: 0, lon: 0 };
  }
  // A tenth of a degree moves the sun by less than a minute.
  const coarse = (degrees: number): number =>
    FOLLOWS_SUN.test(openingHours) ? Math.round(degrees * 10) / 10 : 0;
  return { openingHours, timeZone, country, lat: coarse(lat), lon: coarse(lon) };
}

/** Sources from `hoursSourceOf` with one key have the same spans on their own clocks. */
export function scheduleKeyOf({ openingHours, timeZone, country, lat, lon }: HoursSource): string {
  if (lat !== 0 || lon !== 0) return `${openingHours}\0${country} ${timeZone} ${lat} ${lon}`;
  return country ? `${openingHours}\0${country}` : (openingHours ?? '');
}

function scheduleOf(venue: HoursSource): Schedule | false {
  if (!venue.openingHours) return false;
  const source = hoursSourceOf(venue);
  const key = scheduleKeyOf(source);
  const schedule = schedules.get(key) ?? readSchedule(source) ?? false;
  schedules.set(key, schedule);
  return schedule;
}

/** Open or closed at an instant, and the next change within a year. */
export function openStatusOf(venue: HoursSource, at: number): OpenStatus {
  const schedule = scheduleOf(venue);
  if (!schedule) return HOURS_UNKNOWN;
  const { timeZone } = venue;
  const lastDay = localTimeAt(at, timeZone).day + YEAR_DAYS;
  return judgeHours({ timeZone, lastDay, spansOn: schedule.spansOn }, at);
}

/** The plain intervals around an instant, or null for unknown hours. */
export function weekHoursOf(venue: HoursSource, at: number): WeekHours | null {
  const schedule = scheduleOf(venue);
  if (!schedule) return null;
  const firstDay = localTimeAt(at, venue.timeZone).day - 1;
  return {
    firstDate: dateOfDay(firstDay),
    days: Array.from({ length: WEEK_HOURS_DAYS }, (_, index) => schedule.spansOn(firstDay + index)),
    holidaysMayDiffer: schedule.holidaysMayDiffer,
  };
}

/** The instant that a request's `at` names, which must be within a year of now. */
export function askedInstant(at: string | undefined, now: number): number {
  const instant = at === undefined ? now : Date.parse(at);
  if (Math.abs(instant - now) <= YEAR_DAYS * DAY_MS) return instant;
  throw fieldError('at', 'Choose a time within a year of now.');
}
