import type { LatLon } from '@pet-friends/core/distance';
import type { Outline } from '@pet-friends/core/outline';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { EMERGENCY_PHONE_KEYS, PHONE_KEYS, readDetails, WEBSITE_KEYS } from './details';
import type { Entry } from './entry';
import { CHECK_DATE_KEYS, dateOf } from './facts';
import { formerKindOfTags, kindOfCategory, kindOfTags, whyShut } from './kinds';
import { measurePolygons } from './outlines';
import { isOnEarth } from './readers/geometry';
import type { SkipReason, Warning } from './report';
import { AREA_KEYS, statedAreaOf } from './stated-area';
import { numberOf, textOf, type Tags } from './tags';

const MAX_NAME_LENGTH = 255;
const MAX_TEXT_LENGTH = 2000;

/** A problem, with the value at fault where there is one. */
export interface Problem<Cause> {
  cause: Cause;
  value?: string;
}

export type Reading =
  | { details: VenueDetails; outline?: Outline; warnings: Problem<Warning>[] }
  | { skipped: Problem<SkipReason> };

export function positionOf({ position, tags }: Entry): LatLon | undefined {
  const { lat = NaN, lon = NaN } = position ?? {
    lat: numberOf(tags, 'lat'),
    lon: numberOf(tags, 'lon'),
  };
  // Geocoders and exports write 0, 0 for a position that they lack.
  if (!isOnEarth({ lat, lon }) || (lat === 0 && lon === 0)) return undefined;
  // OpenStreetMap's precision, about a centimetre, so that every format gives the same number.
  return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}

function positionAsGiven({ position, tags }: Entry): string {
  const { lat, lon } = position ?? tags;
  return [lat, lon].filter(Boolean).join(' ') || (tags.geometry ?? '');
}

function isTooLong(details: VenueDetails): boolean {
  return (
    [details.name, ...details.otherNames].some((text) => text.length > MAX_NAME_LENGTH) ||
    Object.values(details).some((text) => typeof text === 'string' && text.length > MAX_TEXT_LENGTH)
  );
}

type Check = [Warning, keys: string[], isRead: (details: VenueDetails, tags: Tags) => unknown];

/** The tags that deserve a warning when they hold something and none of it was understood. */
const CHECKS: Check[] = [
  ['rating', ['rating'], ({ rating }) => rating],
  ['dog', ['dog', 'dogs'], ({ facts }) => facts.policy],
  ['season', ['dog:conditional'], ({ dogSeasons }) => dogSeasons.length],
  ['fact', ['fenced'], ({ facts }) => facts.fenced],
  ['fact', ['leash', 'off_leash'], ({ facts }) => facts.leash],
  ['fact', ['dog:size'], ({ facts }) => facts.sizeLimit],
  ['fact', ['water_bowl'], ({ facts }) => facts.waterBowl],
  ['fact', ['outdoor_seating'], ({ facts }) => facts.outdoorSeating],
  ['contact', PHONE_KEYS, ({ phone }) => phone],
  ['contact', EMERGENCY_PHONE_KEYS, ({ emergencyPhone }) => emergencyPhone],
  ['contact', WEBSITE_KEYS, ({ website }) => website],
  ['date', CHECK_DATE_KEYS, (_details, tags) => dateOf(tags, ...CHECK_DATE_KEYS)],
  ['area', AREA_KEYS, (_details, tags) => statedAreaOf(tags)],
];

function warningsOn(tags: Tags, details: VenueDetails): Problem<Warning>[] {
  return CHECKS.flatMap(([cause, keys, isRead]) => {
    const value = textOf(tags, ...keys);
    return !value || isRead(details, tags) || /^unknown$/i.test(value) ? [] : { cause, value };
  });
}

/** The venue that an entry describes, or why it describes none. */
export function readEntry(entry: Entry): Reading {
  const { tags } = entry;
  const kind = kindOfTags(tags) ?? kindOfCategory(tags);
  if (!kind && !formerKindOfTags(tags)) {
    return { skipped: { cause: 'category', value: textOf(tags, 'category', 'amenity', 'shop') } };
  }
  const shut = whyShut(tags);
  if (!kind) return { skipped: { cause: 'closed' } };
  if (shut) return { skipped: { cause: shut } };
  const position = positionOf(entry);
  if (!position) return { skipped: { cause: 'position', value: positionAsGiven(entry) } };
  const shape = entry.outline && measurePolygons(entry.outline);
  const details = readDetails(tags, kind, position, shape);
  if (!details) return { skipped: { cause: 'unnamed' } };
  if (isTooLong(details)) return { skipped: { cause: 'tooLong' } };
  return { details, outline: shape?.outline, warnings: warningsOn(tags, details) };
}
