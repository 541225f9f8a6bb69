import { reportEndpoints, type SuggestionFields } from '@pet-friends/contracts/reports';
import { venueDetailEndpoints } from '@pet-friends/contracts/venue-details';
import { callApi } from '@/lib/api/call-api';
import { refreshVenue } from '@/lib/venue-details/queries';

export async function addVenuePhoto(id: string, key: string): Promise<void> {
  await callApi(venueDetailEndpoints.addPhoto, { params: { id }, body: { key } });
  await refreshVenue(id);
}

export async function deleteVenuePhoto(venueId: string, id: string): Promise<void> {
  await callApi(venueDetailEndpoints.removePhoto, { params: { id } });
  await refreshVenue(venueId);
}

export async function suggestPlace(body: SuggestionFields): Promise<void> {
  await callApi(reportEndpoints.suggestPlace, { body });
}
