import type { OpenStatus } from '@pet-friends/core/hours';
import { MINUTE_MS } from '@pet-friends/core/time';
import { localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { clockText, dayText } from '@/lib/format';
import type { Tone } from '@/theme/tokens';

const OPEN_TONES = { open: 'green', closed: 'red', unknown: 'secondary' } as const;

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
