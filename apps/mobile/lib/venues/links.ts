import { DAY_MS, toIso } from '@pet-friends/core/time';
import { SERVER_URL } from '@/lib/server-address';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const VENUE_PAGES = `${SERVER_URL}/app/places/`;
/** The server judges hours no further ahead. */
const FURTHEST_PLAN_MS = 365 * DAY_MS;

/** A venue's page. `at` is the ISO instant of a planned outing. */
export interface VenueLink {
  id: string;
  at?: string;
}

export function venueAddress(id: string, plannedAt: number | undefined): string {
  const plan = plannedAt === undefined ? '' : `?at=${toIso(plannedAt)}`;
  return `${VENUE_PAGES}${encodeURIComponent(id)}${plan}`;
}

/** The first link to a venue of this server in a text, and what the text says beside it. */
export function findVenueLink(text: string): (VenueLink & { rest: string }) | undefined {
  const [before = '', ...after] = text.split(VENUE_PAGES);
  const found = /^(\w+)(?:\?at=([\w:.%-]+Z))?(?![\w/]|\?\w)(.*)/s.exec(after.join(VENUE_PAGES));
  if (!found) return undefined;
  const [, id = '', at, tail = ''] = found;
  return { id, at: at?.replace(/%3A/gi, ':'), rest: `${before.trimEnd()}${tail}`.trim() };
}

/** A link outlives its plan: one that has passed, or that is no time at all, means now. */
export function plannedInstant(at: string | undefined, now: number): number | undefined {
  const instant = Date.parse(at ?? '');
  return instant > now && instant < now + FURTHEST_PLAN_MS ? instant : undefined;
}

/** The host of an http or https address. Anything else has none, and must not be opened. */
export function websiteHost(website: string | null | undefined): string | undefined {
  return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\\s]+)/i.exec(website ?? '')?.[1];
}
