import { DAY_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object as Region } from 'opening_hours';

// opening_hours mends spelling and knows the calendar: weekdays, seasons and holidays. It is never
// asked about times of day, which it judges in the process's time zone and cuts short after
// midnight, nor for a next change, which it can seek for ever.

/** Whether a rule speaks of a day, given as days since 1970. */
export type DayTest = (day: number) => boolean;

function regionOf(country: string, state = ''): Region {
  return { lat: 0, lon: 0, address: { country_code: country.toLowerCase(), state } };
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
const SPELLING_REGION = regionOf('de', 'Berlin');

/** "mo - fr 9-18h" as "Mo-Fr 09:00-18:00", or undefined for text that is not opening hours. */
export function standardSpelling(text: string): string | undefined {
  return attempt(() => new OpeningHours(text, SPELLING_REGION).prettifyValue());
}

/** The library reads a Date's local fields, and noon is on the same date in every time zone. */
function localNoon(day: number): Date {
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

function compile(selector: string, country: string): DayTest | false {
  const calendar = attempt(() => new OpeningHours(selector, regionOf(country)));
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

/** The test for a selector such as "Sa,Su,PH", or undefined if the library cannot apply it. */
export function dayTestFor(selector: string, country: string | null): DayTest | undefined {
  const region = (NAMES_HOLIDAYS.test(selector) && country) || '';
  const key = `${region}:${selector}`;
  const test = tests.get(key) ?? compile(selector, region);
  tests.set(key, test);
  return test || undefined;
}
