import { reportEndpoints, type SuggestionFields } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { callApi } from '@/lib/api/call-api';
import { queueWrite } from '@/lib/outbox/queue';
import { savingWrite, voiceWrite } from '@/lib/outbox/writes/venues';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { refreshVenue } from '@/lib/venues/queries';

export async function addVenuePhoto(id: string, key: string): Promise<void> {
  await callApi(venueEndpoints.addPhoto, { params: { id }, body: { key } });
  await refreshVenue(id);
}

export async function deleteVenuePhoto(venueId: string, id: string): Promise<void> {
  await callApi(venueEndpoints.removePhoto, { params: { id } });
  await refreshVenue(venueId);
}

export async function suggestVenue(body: SuggestionFields): Promise<void> {
  await callApi(reportEndpoints.suggestVenue, { body });
}

export function setSaved(known: KnownVenue, isSaved: boolean): Promise<void> {
  // Only the place itself is kept: not an open state that goes stale, nor others' tips and photos.
  const { open, tips, tipsCursor, photos, photosCursor, ownRating, saved, ...venue } = known;
  return queueWrite(savingWrite, { venue, isSaved });
}

export function answerFact(id: string, fact: DogFact, value: FactValue | null): Promise<void> {
  return queueWrite(voiceWrite, { id, fact, value });
}
