import type { OwnDog } from '@pet-friends/contracts/dogs';
import { useOwnProfile } from '@/hooks/members/use-own-profile';

/** The dogs of a walk, less any that have since been deleted. */
export function useWalkDogs(dogIds: string[]): OwnDog[] {
  return (useOwnProfile().data?.dogs ?? []).filter((dog) => dogIds.includes(dog.id));
}
