import { metresTo, nearestPointOf } from '@pet-friends/core/outline';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { openDirections } from '@/lib/venues/contact';
import { isGone, type KnownVenue } from '@/lib/venues/known-venue';
import { noteVisit } from '@/stores/visit-store';

/** Opens the way on foot: to a park's nearest edge or, from inside it, to its middle. */
export function useDirections(venue: KnownVenue): () => Promise<void> {
  const { position, city } = useWhereabouts();
  const isOutside = position && !city && metresTo(venue, position) > 0;
  return () => {
    if (!isGone(venue)) noteVisit(venue, 'directions');
    return openDirections(isOutside ? nearestPointOf(venue, position) : venue);
  };
}
