import type { OpenStatus } from '@pet-friends/core/hours';
import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import { localTimeAt } from '@pet-friends/core/zoned-time';
import i18next, { t } from 'i18next';
import type { Tone } from '@/theme/tokens';

const OPEN_TONES = { open: 'green', closed: 'red', unknown: 'secondary' } as const;

export function clockText(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

// Making a formatter takes longer than drawing a card.
let weekdays: Intl.DateTimeFormat | undefined;

/** "Sat", or "Sat 9" with its date. */
export function dayText(day: number, withDate = false): string {
  const date = new Date(day * DAY_MS);
  weekdays ??= new Intl.DateTimeFormat(i18next.language, { weekday: 'short', timeZone: 'UTC' });
  const weekday = weekdays.format(date);
  return withDate ? `${weekday} ${date.getUTCDate()}` : weekday;
}

export function momentText(epochMs: number): string {
  return new Date(epochMs).toLocaleString(i18next.language, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

export function distanceText(metres: number): string {
  if (metres < 995) return t('venues.metres', { value: Math.round(metres / 10) * 10 });
  return t('venues.kilometres', {
    value: Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)),
  });
}

function describeChange(
  { state, until, late }: OpenStatus,
  timeZone: string,
  at: number,
): string | undefined {
  if (late) return t('venues.open.late');
  if (!until || state === 'unknown') return undefined;
  const minutes = Math.ceil((Date.parse(until) - at) / MINUTE_MS);
  if (state === 'open' && minutes <= 60) return t('venues.open.closesIn', { minutes });
  const { day, minute } = localTimeAt(Date.parse(until), timeZone);
  const daysAway = day - localTimeAt(at, timeZone).day;
  const isPlain = daysAway === 0 || (state === 'open' && minutes < 18 * 60);
  const time = isPlain ? clockText(minute) : `${dayText(day, daysAway > 6)} ${clockText(minute)}`;
  return t(state === 'open' ? 'venues.open.closes' : 'venues.open.opens', { time });
}

/** "Open · closes in 20 min". A state whose end has passed is no longer vouched for. */
export function describeOpen(
  open: OpenStatus,
  timeZone: string,
  at: number,
): { tone: Tone; next?: string; text: string } {
  const isOutdated = open.until !== null && Date.parse(open.until) <= at;
  const state = isOutdated ? 'unknown' : open.state;
  const next = isOutdated ? undefined : describeChange(open, timeZone, at);
  return {
    tone: OPEN_TONES[state],
    next,
    text: [t(`venues.open.${state}`), next].filter(Boolean).join(' · '),
  };
}
