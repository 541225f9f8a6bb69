import { venuesWhere, type Criteria } from './criteria';
import type { LatLon } from './distance';
import { foldedForms } from './fold-text';
import type { OpenState } from './hours';
import { finderOf, type SearchableVenue, type Sighted } from './kept-venues';

export const EMERGENCY_RADIUS_M = 50_000;

const RANKS: Record<OpenState, number> = { open: 0, unknown: 1, closed: 2 };

/** A vet on call ranks with the open ones at any hour. */
function emergencyRank(state: OpenState, callFirst: boolean): number {
  return callFirst ? RANKS.open : RANKS[state];
}

/** Real vets within 50 km: open, unknown hours and closed, as one pass each. */
export function emergencyGroups(from: LatLon, at: number): Criteria[] {
  const vets = venuesWhere(
    { from, radius: EMERGENCY_RADIUS_M, at },
    ({ category, sample }) => category === 'vet' && !sample,
  );
  return Object.values(RANKS).map((rank) => ({
    ...vets,
    hoursPass: (state, { callFirst }) => emergencyRank(state, callFirst) === rank,
  }));
}

/** Within each group, vets that can be called come first, with their emergency number if any. */
export function rankEmergencyVets<
  Venue extends SearchableVenue & { phone: string | null; emergencyPhone?: string },
>(venues: readonly Venue[], from: LatLon, at: number): Sighted<Venue>[] {
  const finder = finderOf(venues);
  return emergencyGroups(from, at).flatMap((group) => {
    const vets = finder
      .nearest(group, Infinity)
      .map((vet) => ({ ...vet, phone: vet.emergencyPhone ?? vet.phone }));
    return [...vets.filter(({ phone }) => phone), ...vets.filter(({ phone }) => !phone)];
  });
}

const URGENT = '(emergency|emergencies|urgent|24 ?(h|hr|hours?|7)|out of hours|after hours|night)';
const VET = '(vets?|vete[a-z]*|(animal|pet) (hospital|clinic|care))';
const EMERGENCY_SEARCH = new RegExp(
  `^((dog|pet|animal) )?emergency( ve?)?$|\\b${URGENT} ${VET}\\b|\\b${VET} ${URGENT}\\b`,
);

/** Whether typed text asks for an emergency vet: "emergency", "24h vet", "vet emergency". */
export function isEmergencySearch(typed: string): boolean {
  return foldedForms(typed).some((form) => EMERGENCY_SEARCH.test(form));
}
