import { SERVER_URL } from '@/lib/server-address';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function venueLink(id: string): string {
  return `${SERVER_URL}/app/places/${encodeURIComponent(id)}`;
}

/** The host of an http or https address. Anything else has none, and must not be opened. */
export function websiteHost(website: string | null | undefined): string | undefined {
  return /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\\s]+)/i.exec(website ?? '')?.[1];
}
