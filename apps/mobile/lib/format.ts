import { METRES_IN, spellDistance, type KmOrMiles } from '@pet-friends/core/distance-text';
import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import { getCalendars, getLocales } from 'expo-localization';
import { usePreferences } from '@/stores/preference-store';

// Every distance, date and time on a screen is written here, as the member's locale writes it.
// Screens are drawn afresh when the unit changes, so these need not be hooks.

const [{ languageCode, regionCode, measurementSystem }] = getLocales();
const [{ uses24hourClock }] = getCalendars();

/** The app speaks English, with the date order and the clock of the member's region. */
export const LOCALE = regionCode ? `en-${regionCode}` : 'en';
const usesMiles = measurementSystem
  ? measurementSystem !== 'metric'
  : ['US', 'GB'].includes(regionCode ?? '');

/** The member's own language, such as `de`, in which they may search. */
export const DEVICE_LANGUAGE = languageCode ?? 'en';

export function distanceUnit(): KmOrMiles {
  return usePreferences.getState().unit ?? (usesMiles ? 'mi' : 'km');
}

export function distanceText(metres: number): string {
  return spellDistance(metres, distanceUnit());
}

/** "2.35": a walk's length, to stand beside `distanceUnit()`. */
export function distanceFigure(metres: number): string {
  return (metres / METRES_IN[distanceUnit()]).toFixed(2);
}

/** "850 m²", "2.4 ha"; or "0.2 acres". */
export function areaText(squareMetres: number): string {
  const rounded = (amount: number): number => Number(amount.toPrecision(2));
  if (distanceUnit() === 'mi') {
    const acres = rounded(squareMetres / 4046.86);
    return `${acres} ${acres === 1 ? 'acre' : 'acres'}`;
  }
  return squareMetres < 9950
    ? `${rounded(squareMetres)} m²`
    : `${rounded(squareMetres / 10_000)} ha`;
}

// Making a formatter takes longer than drawing a card.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** An instant on the device's clock, or in `options.timeZone`. By default, "6 Jan 2027". */
export function dateText(
  instant: number | string | Date,
  options: Intl.DateTimeFormatOptions = { dateStyle: 'medium' },
): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(LOCALE, options);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

const isClock24 = uses24hourClock ?? !/[ap]m/i.test(dateText(0, { hour: 'numeric' }));
const CLOCK: Intl.DateTimeFormatOptions = isClock24
  ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
  : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

/** For texts that the server writes. */
export const LOCALE_WITH_CLOCK = `${LOCALE}-u-hc-${CLOCK.hourCycle}`;

/** "18:30" or "6:30 PM". */
export function timeText(instant: number | string | Date): string {
  return dateText(instant, CLOCK);
}

/** "6 Jan, 18:30", with the year where it is not this one. */
export function momentText(
  instant: number | string | Date,
  more?: Intl.DateTimeFormatOptions,
): string {
  const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  const year = isThisYear ? undefined : 'numeric';
  return dateText(instant, { day: 'numeric', month: 'short', year, ...CLOCK, ...more });
}

/** A time at a venue, given in minutes since its midnight. */
export function clockText(minute: number): string {
  if (isClock24 && minute * MINUTE_MS === DAY_MS) return '24:00';
  return dateText(minute * MINUTE_MS, { ...CLOCK, timeZone: 'UTC' });
}

/** A day at a venue, given in days since 1970: "Sat", or "Sat 9 Jan" with its date. */
export function dayText(day: number, withDate = false): string {
  const date = withDate ? ({ day: 'numeric', month: 'short' } as const) : {};
  return dateText(day * DAY_MS, { weekday: 'short', ...date, timeZone: 'UTC' });
}
