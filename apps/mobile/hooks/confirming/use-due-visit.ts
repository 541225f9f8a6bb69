import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { stopsOf, venueAt } from '@/lib/confirming/stops';
import { walkUpload } from '@/lib/outbox/writes/walks';
import { searchableAround } from '@/lib/venues/device-venues';
import { useVenueStore } from '@/stores/venue-store';
import { dropOldVisits, noteVisit, useVisits, type Visit } from '@/stores/visit-store';

/** A finished walk's stops are matched with the venues on the device, so no position is sent. */
function useWalkStops(): void {
  const walk = useQueuedWrites(walkUpload).at(-1)?.input;
  useEffect(() => {
    for (const stop of stopsOf(walk?.stretches ?? [])) {
      const venue = venueAt(
        stop,
        searchableAround(useVenueStore.getState(), [], stop)?.venues ?? [],
      );
      if (venue) noteVisit(venue, 'walk');
    }
  }, [walk]);
}

/** The visit to ask about: a walk's stop at once, and Directions' goal once the member is back. */
export function useDueVisit(): Visit | undefined {
  useWalkStops();
  const [cameBackAt, setCameBackAt] = useState(Date.now);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') setCameBackAt(Date.now());
    });
    return () => watch.remove();
  }, []);
  useEffect(dropOldVisits, [cameBackAt]);
  return useVisits(({ toAsk }) =>
    toAsk.find(({ cause, at }) => cause === 'walk' || at < cameBackAt),
  );
}
