import type { LatLon } from '@pet-friends/core/distance';
import {
  HOURS_UNKNOWN,
  judgeHours,
  stateAt,
  type OpenState,
  type OpenStatus,
  type Span,
  type WeekHours,
} from '@pet-friends/core/hours';
import { dateOfDay, DAY_MINUTES, localTimeAt } from '@pet-friends/core/zoned-time';
import { LRUCache } from 'lru-cache';
import { holidayAreaOf } from './holiday-regions';
import { readSchedule, type Schedule, type ScheduleSource } from './schedule';

export const YEAR_DAYS = 366;
/** Yesterday, for spans past midnight; today; and a week that still lies ahead tomorrow. */
const WEEK_HOURS_DAYS = 10;
const SAME_EVERYWHERE = /^(?:[\d :,;/+-]|Mo|Tu|We|Th|Fr|Sa|Su|off)*$/;
const FOLLOWS_SUN = /sun(?!day|\b)|dawn|dusk|sonnen/i;
const UNKNOWN_DAY: Span[] = [{ from: 0, to: DAY_MINUTES, note: 'unknown' }];
const MOST_SHOWN_CHARACTERS = 255;

/** Enough for many large cities, so that searches do not push out what the next ones need. */
export const MOST_SCHEDULES = 30_000;
const schedules = new LRUCache<string, Schedule | false>({ max: MOST_SCHEDULES });

export interface HoursSource extends LatLon {
  openingHours: string | null;
  timeZone: string;
  country: string | null;
  /** GeoNames' code, such as `DE.02`. */
  region: string | null;
}

/** A venue's opening hours, which are read when they are first asked about. */
export class VenueHours {
  /** Hours with one key have the same spans on their own clocks. */
  readonly key: string;
  private readonly source: ScheduleSource;
  /** Once known. Most hours are a plain week, which is small enough to keep. */
  private week: Span[][] | undefined = undefined;

  constructor(venue: HoursSource) {
    const { openingHours, timeZone } = venue;
    const source = (this.source = { openingHours, timeZone, holidayArea: '', lat: 0, lon: 0 });
    this.key = openingHours ?? '';
    if (!openingHours || SAME_EVERYWHERE.test(openingHours)) return;
    source.holidayArea = holidayAreaOf(venue.country, venue.region);
    this.key += `\0${source.holidayArea}`;
    if (!FOLLOWS_SUN.test(openingHours)) return;
    // A tenth of a degree moves the sun by less than a minute.
    source.lat = Math.round(venue.lat * 10) / 10;
    source.lon = Math.round(venue.lon * 10) / 10;
    this.key += ` ${timeZone} ${source.lat} ${source.lon}`;
  }

  /** False for hours that are missing or cannot be read. */
  schedule(): Schedule | false {
    let schedule = schedules.get(this.key);
    if (schedule === undefined) {
      schedules.set(this.key, (schedule = readSchedule(this.source) ?? false));
    }
    return schedule;
  }

  spansOn(day: number): Span[] {
    if (this.week) return this.week[day % 7] as Span[];
    const schedule = this.schedule();
    if (!schedule) return UNKNOWN_DAY;
    this.week = schedule.week;
    return schedule.spansOn(day);
  }

  stateAt(at: number, timeZone: string): OpenState {
    return stateAt({ timeZone, spansOn: (day) => this.spansOn(day) }, at);
  }

  /** The state at an instant, and the next change within a year. */
  statusAt(at: number, timeZone: string): OpenStatus {
    const schedule = this.schedule();
    if (!schedule) return HOURS_UNKNOWN;
    const daysAhead = schedule.week ? WEEK_HOURS_DAYS : YEAR_DAYS;
    const lastDay = localTimeAt(at, timeZone).day + daysAhead;
    return judgeHours({ timeZone, lastDay, spansOn: schedule.spansOn }, at);
  }

  /** The plain intervals around an instant, or null for a venue that has no hours. */
  weekAround(at: number, timeZone: string): WeekHours | null {
    const { openingHours } = this.source;
    if (!openingHours) return null;
    const firstDay = localTimeAt(at, timeZone).day - 1;
    const firstDate = dateOfDay(firstDay);
    const schedule = this.schedule();
    if (!schedule) {
      const text = [...openingHours].slice(0, MOST_SHOWN_CHARACTERS).join('');
      return { firstDate, days: [], holidaysMayDiffer: false, comments: [{ when: '', text }] };
    }
    const { spansOn, holidaysMayDiffer, comments } = schedule;
    const days = Array.from({ length: WEEK_HOURS_DAYS }, (_, index) => spansOn(firstDay + index));
    return { firstDate, days, holidaysMayDiffer, ...(comments.length > 0 && { comments }) };
  }
}

export function openStatusOf(venue: HoursSource, at: number): OpenStatus {
  return new VenueHours(venue).statusAt(at, venue.timeZone);
}

export function weekHoursOf(venue: HoursSource, at: number): WeekHours | null {
  return new VenueHours(venue).weekAround(at, venue.timeZone);
}
