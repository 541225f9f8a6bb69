import type { EditableFields, SuggestedFields } from '@pet-friends/contracts/venue-edits';
import { readTypedHours } from '@pet-friends/core/typed-hours';
import type { DogFacts } from '@pet-friends/core/venue-kinds';
import { readRules } from '@/search/hours/rules';
import { fieldError } from '@/services/app-error';
import { standingFacts } from '@/services/venues/standing';
import type { StoredVenue } from '@/services/venues/stored-venue';
import type { VenueCorrection } from '@/services/venues/correct-venue';

// Between a venue and the flat fields that a moderator edits, in which nothing is null.

type FactFields = Pick<EditableFields, 'dogPolicy' | Exclude<keyof DogFacts, 'policy'>>;

const NOT_SUGGESTED = {
  cuisine: '',
  phone: '',
  emergencyPhone: '',
  takesEmergencies: 'no',
  website: '',
} as const;

function toFactFields(facts: DogFacts): FactFields {
  return {
    dogPolicy: facts.policy ?? 'unknown',
    leash: facts.leash ?? 'unknown',
    waterBowl: facts.waterBowl ?? 'unknown',
    sizeLimit: facts.sizeLimit ?? 'unknown',
    outdoorSeating: facts.outdoorSeating ?? 'unknown',
    fenced: facts.fenced ?? 'unknown',
  };
}

/** The facts are those that members see, with their votes counted in. */
export function toEditableFields(venue: StoredVenue): EditableFields {
  const { name, category, kind, lat, lon, address } = venue;
  return {
    name,
    category,
    kind,
    lat,
    lon,
    address,
    cuisine: venue.cuisine ?? '',
    phone: venue.phone ?? '',
    emergencyPhone: venue.emergencyPhone ?? '',
    takesEmergencies: venue.emergency ? 'yes' : 'no',
    website: venue.website ?? '',
    openingHours: venue.openingHours ?? '',
    ...toFactFields(standingFacts(venue)),
  };
}

export function fromSuggestion(suggested: SuggestedFields): EditableFields {
  return { ...toFactFields({}), ...NOT_SUGGESTED, kind: suggested.category, ...suggested };
}

/** Hours that search could not read would silently show as unknown. */
export function checkedHours(typed: string): string {
  const hours = readTypedHours(typed);
  if (hours && readRules(hours)) return hours;
  throw fieldError('openingHours', 'Write hours like Mon-Fri 9-5, Sat 10-2.');
}

function knownOrNull<Value extends string>(
  value: Value | undefined,
): Exclude<Value, 'unknown'> | null | undefined {
  return value === 'unknown' ? null : (value as Exclude<Value, 'unknown'> | undefined);
}

function textOrNull(text: string | undefined): string | null | undefined {
  return text === '' ? null : text;
}

/** What is not among the changes stays undefined. */
export function toCorrection(changes: Partial<EditableFields>): VenueCorrection {
  const { name, address, lat, lon, openingHours } = changes;
  if ((lat === undefined) !== (lon === undefined)) {
    throw fieldError('changes', 'Give lat and lon together.');
  }
  return {
    name,
    address,
    lat,
    lon,
    // Each category is also the name of its plainest kind.
    kind: changes.kind ?? changes.category,
    cuisine: textOrNull(changes.cuisine),
    emergencyPhone: textOrNull(changes.emergencyPhone),
    emergency: changes.takesEmergencies && changes.takesEmergencies === 'yes',
    phone: textOrNull(changes.phone),
    website: textOrNull(changes.website),
    openingHours: textOrNull(openingHours && checkedHours(openingHours)),
    facts: {
      policy: knownOrNull(changes.dogPolicy),
      leash: knownOrNull(changes.leash),
      waterBowl: knownOrNull(changes.waterBowl),
      sizeLimit: knownOrNull(changes.sizeLimit),
      outdoorSeating: knownOrNull(changes.outdoorSeating),
      fenced: knownOrNull(changes.fenced),
    },
  };
}
