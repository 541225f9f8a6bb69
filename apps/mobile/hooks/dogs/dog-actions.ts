import { dogEndpoints, type DogChanges } from '@pet-friends/contracts/dogs';
import { refreshOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';

export async function changeOwnDog(id: string, body: DogChanges): Promise<void> {
  await callApi(dogEndpoints.update, { params: { id }, body });
  await refreshOwnProfile();
}

export async function removeOwnDog(id: string): Promise<void> {
  await callApi(dogEndpoints.remove, { params: { id } });
  await refreshOwnProfile();
}
