import { venueEndpoints as endpoints, type RatingFields } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { callApi } from '@/lib/api/call-api';
import type { WriteKind } from '@/lib/outbox/write-kind';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { refreshSavedPlaces, refreshVenue } from '@/lib/venues/queries';
import { useSavedStore } from '@/stores/saved-places-store';

/** It carries the venue, so that one saved offline can be read at once. */
interface Saving {
  venue: KnownVenue;
  isSaved: boolean;
}

export function withSaving(saved: KnownVenue[], { venue, isSaved }: Saving): KnownVenue[] {
  const others = saved.filter(({ id }) => id !== venue.id);
  return isSaved ? [venue, ...others] : others;
}

export const savingWrite: WriteKind<Saving> = {
  name: 'venue-saving',
  async send(saving, { signal }) {
    const params = { id: saving.venue.id };
    await callApi(saving.isSaved ? endpoints.save : endpoints.unsave, { params, signal });
    await useSavedStore.loaded;
    if (signal.aborted) return;
    void refreshSavedPlaces();
    useSavedStore.setState(({ venues }) => ({ venues: withSaving(venues, saving) }));
  },
};

export const voiceWrite: WriteKind<{ id: string; fact: DogFact; value: FactValue | null }> = {
  name: 'venue-voice',
  async send({ value, ...params }, { signal }) {
    if (value) await callApi(endpoints.setFact, { params, body: { value }, signal });
    else await callApi(endpoints.withdrawFact, { params, signal });
    await refreshVenue(params.id);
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
