import { nearestFirst, sight, type SearchablePlace, type Sighted } from './cached-places';
import type { LatLon } from './distance';
import type { OpenState } from './hours';

export const EMERGENCY_RADIUS_M = 50_000;

const RANKS: Record<OpenState, number> = { open: 0, unknown: 1, closed: 2 };

/** A vet on call ranks with the open ones at any hour. */
export function emergencyRank(state: OpenState, callFirst: boolean): number {
  return callFirst ? RANKS.open : RANKS[state];
}

/** Real vets within 50 km: open first, then unknown hours, then closed, each by distance. */
export function rankEmergencyVets<
  Place extends SearchablePlace & { sample: boolean; callFirst: boolean },
>(places: readonly Place[], from: LatLon, at: number): Sighted<Place>[] {
  const vets = places.filter(({ category, sample }) => category === 'vet' && !sample);
  const sighted = nearestFirst(vets, from, EMERGENCY_RADIUS_M).map((vet) => sight(vet, from, at));
  return Object.values(RANKS).flatMap((rank) =>
    sighted.filter(({ open, callFirst }) => emergencyRank(open.state, callFirst) === rank),
  );
}
