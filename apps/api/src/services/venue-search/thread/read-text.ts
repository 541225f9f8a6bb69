import type { Criteria } from '@pet-friends/core/criteria';
import { parseSearch } from '@pet-friends/core/parse-search';
import {
  understand,
  type NamedSpot,
  type ReadText,
  type UnderstoodSearch,
} from '@pet-friends/core/run-search';
import { chooseLocation, parseAmong } from '@pet-friends/core/search-location';
import { MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import type { Query } from '../queries';
import type { SearchContext } from './context';
import { kindWordsFor } from './kind-words';

export const NO_TEXT: ReadText = { parsed: parseSearch('') };

/** Parses a query's text in the languages that apply, and looks up the location that it names. */
export async function readText({ index, server }: SearchContext, query: Query): Promise<ReadText> {
  if (!query.q) return NO_TEXT;
  const { lat, lon, lang } = query;
  const text = parseAmong(
    index,
    query,
    kindWordsFor(index.countryAround(query, MAX_RADIUS_M), lang),
  );
  const { location: q } = text.parsed;
  if (!q) return text;

  const suggested = await server.suggestLocations({ q, lat, lon });
  const nearest = (criteria: Criteria, limit: number): NamedSpot[] =>
    index.listed(index.nearest(criteria, limit), query.at);
  const location = chooseLocation({ nearest }, query, text, suggested);
  return {
    ...text,
    location: location && { ...location, timeZone: await server.timeZoneAt(location) },
  };
}

export async function readSearch(context: SearchContext, query: Query): Promise<UnderstoodSearch> {
  return understand(context.index, query, await readText(context, query));
}
