import type { z } from 'zod';
import type { Endpoint } from './declare';
import { fullVenue, venueEndpoints } from './venues';

/** Named one by one, so that nothing new of a member's ever becomes public unasked. */
const sharedVenue = fullVenue.pick({
  id: true,
  name: true,
  category: true,
  kind: true,
  cuisine: true,
  lat: true,
  lon: true,
  outline: true,
  areaM2: true,
  address: true,
  near: true,
  phone: true,
  website: true,
  rating: true,
  ratingCount: true,
  petFriendly: true,
  dogPolicy: true,
  dogFacts: true,
  dogSeasons: true,
  membersSayNo: true,
  timeZone: true,
  hours: true,
  hoursByModerator: true,
  noPostedHours: true,
  open: true,
  status: true,
  sample: true,
  source: true,
  fetchedAt: true,
});
export type SharedVenue = z.output<typeof sharedVenue>;

export const sharedVenueEndpoints = {
  read: {
    method: 'GET',
    path: '/venues/:id/public',
    summary: "What a shared link shows to anyone: a venue, with no member's name, tip or photo",
    access: 'public',
    params: venueEndpoints.read.params,
    query: venueEndpoints.read.query,
    ratePerMinute: 300,
    output: sharedVenue,
  },
} as const satisfies Record<string, Endpoint>;
