import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import type { EmergencyVet } from '@pet-friends/contracts/venue-search';
import type { FullVenue } from '@pet-friends/contracts/venues';
import { HOURS_UNKNOWN, openStatusAt, type OpenStatus } from '@pet-friends/core/hours';
import { outOfSeason } from '@pet-friends/core/in-season';
import { dateOfDay, localTimeAt } from '@pet-friends/core/zoned-time';

/** As much of a venue as the phone knows: a card's worth, a cached or saved place, or all of it. */
export type KnownVenue = VenueSummary & Partial<FullVenue>;

/** The venue itself: not what held for one position, time or list, nor others' tips and photos. */
export function lastingPartOf(
  seen: KnownVenue & Partial<Pick<EmergencyVet, 'distanceM' | 'usualPhone'>>,
): KnownVenue {
  const { open, distanceM, usualPhone, ...rest } = outOfSeason(seen);
  const { tips, tipsCursor, photos, photosCursor, ownRating, saved, ...venue } = rest;
  return usualPhone === undefined ? venue : { ...venue, phone: usualPhone };
}

export function isGone({ status }: KnownVenue): boolean {
  return status === 'closed' || status === 'retired';
}

/** As `2027-07-10`. */
export function dateAtVenue({ timeZone }: KnownVenue, at: number): string {
  return dateOfDay(localTimeAt(at, timeZone).day);
}

/** What its listing lacks. Parks seldom have either. */
export function unknownDetails({ category, hours, address }: KnownVenue): ('hours' | 'address')[] {
  if (category === 'park') return [];
  return [...(hours === null ? ['hours' as const] : []), ...(address ? [] : ['address' as const])];
}

/** Worked out afresh from the hours, since a stored answer goes stale. */
export function openStatusOfKnown(venue: KnownVenue, at: number): OpenStatus {
  const { hours, timeZone, open } = venue;
  if (venue.status === 'closed') return { state: 'closed', until: null };
  const isCurrent = open !== undefined && (open.until === null || Date.parse(open.until) > at);
  const told = isCurrent ? open : HOURS_UNKNOWN;
  if (hours === undefined) return told;
  const judged = openStatusAt({ hours, timeZone }, at);
  // The server sees further than the week of hours that it sends.
  return judged.until === null && judged.state === told.state ? told : judged;
}
