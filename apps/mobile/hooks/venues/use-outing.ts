import type { OwnDog as Dog } from '@pet-friends/contracts/dogs';
import { DOG_SIZES } from '@pet-friends/core/venue-filters';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import type { Outing } from '@/lib/venues/filter-choices';
import { useVenueSearchChoices } from '@/stores/venue-search-store';

const NO_DOGS: Dog[] = [];

/** What the filters' names depend on. */
export function useOuting(): Outing {
  const dogs = useOwnProfile().data?.dogs ?? NO_DOGS;
  return { dogs, isPlanned: useVenueSearchChoices(({ when }) => when !== null) };
}

/** The dog that a filter names, or else the largest: where that one is let in, all are. */
export function useOutingDog(): Dog | undefined {
  const dogs = useOwnProfile().data?.dogs ?? NO_DOGS;
  const chosenSize = useVenueSearchChoices(({ filters }) => filters.dogSize);
  return [chosenSize, ...[...DOG_SIZES].reverse()]
    .map((size) => dogs.find((dog) => dog.size === size))
    .find(Boolean);
}
