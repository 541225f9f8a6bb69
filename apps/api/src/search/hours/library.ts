import { DAY_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object as Region } from 'opening_hours';

// opening_hours mends spelling and knows the calendar: weekdays, seasons and holidays. It is never
// asked about times of day, which it judges in the process's time zone and cuts short after
// midnight, nor for a next change, which it can seek for ever.

/** Whether a rule speaks of a day, given as days since 1970. */
export type DayTest = (day: number) => boolean;

/** For an area from `holidayAreaOf`. */
function regionOf(area: string): Region {
  const address = {
    country_code: area.slice(0, 2).toLowerCase(),
    state: '',
    'ISO3166-2-lvl4': area,
  };
  return { lat: 0, lon: 0, address };
}

/** Undefined where the library refuses. It would also print each refusal as a bug to report. */
function attempt<Result>(call: () => Result): Result | undefined {
  const { error, warn } = console;
  console.error = console.warn = () => undefined;
  try {
    return call();
  } catch {
    return undefined;
  } finally {
    Object.assign(console, { error, warn });
  }
}

/** Any region that has both public and school holidays lets every value be read. */
const SPELLING_REGION = regionOf('DE-be');

/** "mo - fr 9-18h" as "Mo-Fr 09:00-18:00", or undefined for text that is not opening hours. */
export function standardSpelling(text: string): string | undefined {
  return attempt(() => new OpeningHours(text, SPELLING_REGION).prettifyValue());
}

/** The library reads a Date's local fields, and noon is on the same date in every time zone. */
function localNoon(day: number): Date {
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

function compile(selector: string, area: string): DayTest | false {
  const calendar = attempt(() => new OpeningHours(selector, regionOf(area)));
  if (!calendar) return false;
  const answers = new Map<number, boolean>();
  return (day) => {
    const answer = answers.get(day) ?? attempt(() => calendar.getState(localNoon(day))) ?? false;
    answers.set(day, answer);
    return answer;
  };
}

export const NAMES_HOLIDAYS = /[PS]H/;

// Many thousands of opening hours share a few hundred selectors, at 28 KB each.
const tests = new LRUCache<string, DayTest | false>({ max: 1000 });

const WEEKDAYS = 'MoTuWeThFrSaSu';
const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const LIST_OF_WEEKDAYS = new RegExp(`^(?:${WEEKDAY}(?:-${WEEKDAY})?(?:,|$))*$`);
/** Of day 0, counted from Monday. */
const THURSDAY = 3;

/** Whether a selector speaks of the same days in every week. */
export function isWeekly(selector: string): boolean {
  return LIST_OF_WEEKDAYS.test(selector);
}

function weeklyTest(selector: string): DayTest {
  let weekdays = 0;
  for (const range of (selector || 'Mo-Su').split(',').filter(Boolean)) {
    const [first = 0, last = first] = range.split('-').map((name) => WEEKDAYS.indexOf(name) / 2);
    for (let day = first; day <= (last < first ? last + 7 : last); day += 1)
      weekdays |= 1 << (day % 7);
  }
  return (day) => (weekdays & (1 << ((day + THURSDAY) % 7))) !== 0;
}

/** The test for a selector such as "Sa,Su,PH", or undefined if the library cannot apply it. */
export function dayTestFor(selector: string, holidayArea: string): DayTest | undefined {
  const area = NAMES_HOLIDAYS.test(selector) ? holidayArea : '';
  const key = `${area}:${selector}`;
  const test =
    tests.get(key) ?? (isWeekly(selector) ? weeklyTest(selector) : compile(selector, area));
  tests.set(key, test);
  return test || undefined;
}
