import type { LatLon } from '@pet-friends/core/distance';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { readDetails } from './details';
import type { Entry } from './entry';
import { formerKindOfTags, kindOfCategory, kindOfTags } from './kinds';
import { measurePolygons } from './outlines';
import type { SkipReason, Warning } from './report';
import { numberOf, textOf, wordOf, type Tags } from './tags';

const MAX_NAME_LENGTH = 255;
const MAX_TEXT_LENGTH = 2000;

/** A problem, with the value at fault where there is one. */
export interface Problem<Cause> {
  cause: Cause;
  value?: string;
}

export type Reading =
  { details: VenueDetails; warnings: Problem<Warning>[] } | { skipped: Problem<SkipReason> };

function positionOf({ position, tags }: Entry): LatLon | undefined {
  const { lat = NaN, lon = NaN } = position ?? {
    lat: numberOf(tags, 'lat'),
    lon: numberOf(tags, 'lon'),
  };
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return undefined;
  // OpenStreetMap's precision, about a centimetre, so that every format gives the same number.
  return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}

function positionAsGiven({ position, tags }: Entry): string {
  const { lat, lon } = position ?? tags;
  return [lat, lon].filter(Boolean).join(' ');
}

function isTooLong(details: VenueDetails): boolean {
  return (
    [details.name, ...details.otherNames].some((text) => text.length > MAX_NAME_LENGTH) ||
    Object.values(details).some((text) => typeof text === 'string' && text.length > MAX_TEXT_LENGTH)
  );
}

function warningsOn(tags: Tags, { rating, facts }: VenueDetails): Problem<Warning>[] {
  const warnings: Problem<Warning>[] = [];
  if (rating === null && textOf(tags, 'rating'))
    warnings.push({ cause: 'rating', value: tags.rating });
  if (!facts.policy && (wordOf(tags, 'dog') ?? 'unknown') !== 'unknown') {
    warnings.push({ cause: 'dog', value: tags.dog });
  }
  return warnings;
}

/** The place that an entry describes, or why it describes none. */
export function readEntry(entry: Entry): Reading {
  const { tags } = entry;
  const kind = kindOfTags(tags) ?? kindOfCategory(tags);
  if (!kind && !formerKindOfTags(tags)) {
    return { skipped: { cause: 'category', value: textOf(tags, 'category', 'amenity', 'shop') } };
  }
  if (!kind || wordOf(tags, 'disused') === 'yes' || wordOf(tags, 'abandoned') === 'yes') {
    return { skipped: { cause: 'closed' } };
  }
  const access = wordOf(tags, 'access');
  if (access === 'private' || access === 'no') return { skipped: { cause: 'private' } };
  const position = positionOf(entry);
  if (!position) return { skipped: { cause: 'position', value: positionAsGiven(entry) } };
  const shape = entry.outline && measurePolygons(entry.outline);
  const details = readDetails(tags, kind, position, shape);
  if (!details) return { skipped: { cause: 'unnamed' } };
  if (isTooLong(details)) return { skipped: { cause: 'tooLong' } };
  return { details, warnings: warningsOn(tags, details) };
}
