import { venueEndpoints as endpoints, type RatingFields } from '@pet-friends/contracts/venues';
import { callApi } from '@/lib/api/call-api';
import type { WriteKind } from '@/lib/outbox/write-kind';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { fetchVenue, refreshSavedVenues, refreshVenue } from '@/lib/venues/queries';
import type { Vote } from '@/lib/venues/unsent-votes';
import { keepVenues, useVenueStore } from '@/stores/venue-store';

/** It carries the venue, so that one saved offline can be read at once. */
interface Saving {
  venue: KnownVenue;
  isSaved: boolean;
}

export function withSaving(ids: string[], { venue, isSaved }: Saving): string[] {
  const others = ids.filter((id) => id !== venue.id);
  return isSaved ? [venue.id, ...others] : others;
}

export const savingWrite: WriteKind<Saving> = {
  name: 'venue-saving',
  async send(saving, { signal }) {
    const { id } = saving.venue;
    await callApi(saving.isSaved ? endpoints.save : endpoints.unsave, { params: { id }, signal });
    await useVenueStore.loaded;
    if (signal.aborted) return;
    void refreshSavedVenues();
    const { venues, lists } = useVenueStore.getState();
    keepVenues(venues[id] ? [] : [saving.venue], { saved: withSaving(lists.saved, saving) });
  },
};

export const voiceWrite: WriteKind<Vote> = {
  name: 'venue-voice',
  async send({ value, ...params }, { signal }) {
    if (value) await callApi(endpoints.setFact, { params, body: { value }, signal });
    else await callApi(endpoints.withdrawFact, { params, signal });
    // The vote leaves the outbox only once the device holds its result.
    await Promise.all([fetchVenue(params.id, undefined, signal), refreshVenue(params.id)]);
  },
};

export const ratingWrite: WriteKind<{ id: string; rating: RatingFields | null }> = {
  name: 'venue-rating',
  keepIfRefused: true,
  async send({ rating, ...params }, { signal }) {
    if (rating) await callApi(endpoints.rate, { params, body: rating, signal });
    else await callApi(endpoints.withdrawRating, { params, signal });
    await refreshVenue(params.id);
  },
};

export const venueWrites: WriteKind[] = [savingWrite, voiceWrite, ratingWrite];
