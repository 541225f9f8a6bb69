import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import type { OpenStatus } from '@pet-friends/core/hours';
import { MINUTE_MS } from '@pet-friends/core/time';
import { localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { areaText, clockText, dayText } from '@/lib/format';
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
    text: joined(t(`venues.open.${state}`), next, !isOutdated && open.comment),
  };
}

/** The same, where a park that posts no hours is told from a venue whose hours are unknown. */
export function describeOpenOf(
  venue: VenueSummary,
  open: OpenStatus,
  at: number,
): { tone: Tone; text: string } {
  return venue.noPostedHours
    ? { tone: 'secondary', text: t('venues.open.notPosted') }
    : describeOpen(open, venue.timeZone, at);
}

export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function kindText({ kind }: Pick<VenueSummary, 'kind'>): string {
  return t(`venues.kinds.${kind}`);
}

/** A venue without a name is called by its kind, which need not be said twice. */
export function kindBesideName(venue: VenueSummary): string | undefined {
  return venue.name === kindText(venue) ? undefined : kindText(venue);
}

/** A list is of one town, so the street is enough. Geocoders put the name or a number before it. */
function streetIn(address: string, venueName: string): string | undefined {
  return address
    .split(',')
    .map((part) => part.trim())
    .find((part) => part !== venueName && !/^[\d\s/-]*[a-z]?$/i.test(part));
}

/** "Dog park · 2.4 ha · near Torstraße". */
export function describePlace(venue: VenueSummary): string {
  const { name, areaM2, address, near } = venue;
  const nearStreet = near && streetIn(near, name);
  const street =
    streetIn(address, name) ?? (nearStreet && t('venues.near', { street: nearStreet }));
  return joined(kindBesideName(venue), areaM2 ? areaText(areaM2) : null, street);
}
