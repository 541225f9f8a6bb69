import { reportEndpoints, type SuggestionFields } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { callApi } from '@/lib/api/call-api';
import { queueWrite } from '@/lib/outbox/queue';
import { savingWrite, voiceWrite } from '@/lib/outbox/writes/venues';
import { lastingPartOf, type KnownVenue } from '@/lib/venues/known-venue';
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
  return queueWrite(savingWrite, { venue: lastingPartOf(known), isSaved });
}

export function answerFact(id: string, fact: DogFact, value: FactValue | null): Promise<void> {
  return queueWrite(voiceWrite, { id, fact, value });
}
