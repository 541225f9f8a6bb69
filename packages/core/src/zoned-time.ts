import { DAY_MS, MINUTE_MS, toIso } from './time';

/** A moment as the clocks of some time zone show it. */
export interface LocalTime {
  /** Days since 1 January 1970. */
  day: number;
  /** Minutes since that day's midnight. */
  minute: number;
}

export const DAY_MINUTES = 24 * 60;

interface Zone {
  clock: Intl.DateTimeFormat;
  offsetsByDay: Map<number, number>;
}

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      day: 'numeric',
      month: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, (zone = { clock, offsetsByDay: new Map() }));
  }
  return zone;
}

function readOffset({ clock }: Zone, instant: number): number {
  const [month = 1, day, year = 0, hour = 0, minute] = (
    clock.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

// Intl is slow, so it is asked once a day, and more only on the days when clocks change.
function offsetAsDayStarts(zone: Zone, day: number): number {
  let offset = zone.offsetsByDay.get(day);
  if (offset === undefined) zone.offsetsByDay.set(day, (offset = readOffset(zone, day * DAY_MS)));
  return offset;
}

function offsetAt(zone: Zone, instant: number): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAsDayStarts(zone, day);
  return offset === offsetAsDayStarts(zone, day + 1) ? offset : readOffset(zone, instant);
}

export function localTimeAt(instant: number, timeZone: string): LocalTime {
  const shown = instant + offsetAt(zoneNamed(timeZone), instant);
  const day = Math.floor(shown / DAY_MS);
  return { day, minute: Math.floor((shown - day * DAY_MS) / MINUTE_MS) };
}

/**
 * The instant at which a zone's clocks show a time; the minute may run past the day's end. A time
 * that they show twice is the first, and one that they skip moves on with them.
 */
export function instantAt({ day, minute }: LocalTime, timeZone: string): number {
  const zone = zoneNamed(timeZone);
  const shown = day * DAY_MS + minute * MINUTE_MS;
  const shownDay = Math.floor(shown / DAY_MS);
  const before = offsetAsDayStarts(zone, shownDay - 1);
  const after = offsetAsDayStarts(zone, shownDay + 2);
  const isAfterChange =
    before !== after &&
    offsetAt(zone, shown - before) !== before &&
    offsetAt(zone, shown - after) === after;
  return shown - (isAfterChange ? after : before);
}

/** `2027-01-06` */
export function dateOfDay(day: number): string {
  return toIso(day * DAY_MS).slice(0, 10);
}

export function dayOfDate(date: string): number {
  return Date.parse(date) / DAY_MS;
}
