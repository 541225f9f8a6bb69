import { dogEndpoints, type DogChanges, type DogFields } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { refreshOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';
import { editedFields, mergePhotos } from '@/lib/dogs/dog-changes';

export async function changeOwnDog(id: string, body: DogChanges): Promise<void> {
  await callApi(dogEndpoints.update, { params: { id }, body });
  await refreshOwnProfile();
}

export async function saveEditedDog(
  id: string,
  opened: DogFields,
  saved: DogFields,
): Promise<void> {
  const changes = editedFields(opened, saved);
  if (changes.photoKeys) {
    const { dogs } = await callApi(memberEndpoints.readOwn, {});
    const current = dogs.find((dog) => dog.id === id) ?? opened;
    changes.photoKeys = mergePhotos(opened.photoKeys, changes.photoKeys, current.photoKeys);
  }
  await changeOwnDog(id, changes);
}

export async function removeOwnDog(id: string): Promise<void> {
  await callApi(dogEndpoints.remove, { params: { id } });
  await refreshOwnProfile();
}
