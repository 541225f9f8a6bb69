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
>(
  venues: readonly Venue[],
  from: LatLon,
  at: number,
): (Sighted<Venue> & { usualPhone?: string | null })[] {
  const finder = finderOf(venues);
  return emergencyGroups(from, at).flatMap((group) => {
    const vets = finder
      .nearest(group, Infinity)
      .map((vet) =>
        vet.emergencyPhone ? { ...vet, phone: vet.emergencyPhone, usualPhone: vet.phone } : vet,
      );
    return [...vets.filter(({ phone }) => phone), ...vets.filter(({ phone }) => !phone)];
  });
}

const anyOf = (...patterns: string[]): string => `(${patterns.join('|')})`;

// As `foldedForms` spells them: no accents, and Cyrillic in Latin letters.
const URGENT = anyOf(
  'emergency|emergencies|urgent|24 ?(h|hr|hours?|7)|out of hours|after hours|night',
  'not(dienst|fall|arzt)|24 stunden|urgences?|garde|urgencias?|emergencias?|guardia',
  'emergenza|pronto soccorso|spoed(dienst)?|paivyst[a-z]+|akut|jour|calodobow[ya]|kruglosutochn[a-z]+',
);
const VET = anyOf(
  'vets?|vete[a-z]*|(animal|pet) (hospital|clinic|care)',
  'tier(a|ae)rzt[a-z]*|tierklinik|dieren(arts|kliniek)|elainlaakari[a-z]*|djursjukhus|weterynarz',
);
const WHOLE_TEXT = anyOf('((dog|pet|animal) )?emergency( ve?)?', 'notdienst|notfall|paivystys');
const EMERGENCY_SEARCH = new RegExp(
  anyOf(
    `^${WHOLE_TEXT}$`,
    `\\b${URGENT} ?${VET}\\b`,
    `\\b${VET} ?(d[ei]? ?)?${URGENT}\\b`,
    '\\b(tiernot(dienst|arzt|fall)|nottierarzt)\\b',
    '(救急|夜間|緊急|24時間).*(動物病院|獣医)|(動物病院|獣医).*(救急|夜間|緊急|24時間)',
  ),
);

/** Whether typed text asks for an emergency vet: "emergency", "24h vet", "Tierarzt Notdienst". */
export function isEmergencySearch(typed: string): boolean {
  return foldedForms(typed).some((form) => EMERGENCY_SEARCH.test(form));
}
