import { readingsOf } from '@pet-friends/core/search-words';
import { canForgive } from '@pet-friends/core/slips';
import { hoursPass, traitsPass, type VenueQuery } from '@pet-friends/core/venue-filters';
import { Counter, Nearest, type Hit, type Position } from './index/collectors';
import { NEEDS, scan, type Criteria } from './index/scan';
import { TextMatcher } from './index/text-matcher';
import type { VenueIndex } from './index/venue-index';

/** The query as typed and then, if it has a word long enough, with slips forgiven. */
function* attemptsAt(index: VenueIndex, query: VenueQuery): Generator<Criteria> {
  const readings = query.q ? readingsOf(query.q) : [];
  const criteriaFor = (isForgiving: boolean): Criteria => ({
    from: query,
    radius: query.radius,
    needs(traits) {
      if (!traitsPass(query, traits)) return NEEDS.never;
      return traits.dogPolicy === 'no' ? NEEDS.nameMatch : NEEDS.nothingMore;
    },
    passes: query.openNow ? (hours) => hoursPass(query, hours.at(query.at).state) : undefined,
    text:
      readings.length > 0 ? new TextMatcher(readings, isForgiving, index.pools.traits) : undefined,
  });
  yield criteriaFor(false);
  if (readings.some((terms) => terms.some(canForgive))) yield criteriaFor(true);
}

export function findVenues(
  index: VenueIndex,
  query: VenueQuery,
  limit: number,
  after?: Position,
): { hits: Hit[]; closeMatches: boolean } {
  let closeMatches = false;
  for (const criteria of attemptsAt(index, query)) {
    const { hits, hasSeenAny } = scan(index, criteria, new Nearest(limit, after));
    if (hasSeenAny) return { hits, closeMatches };
    closeMatches = true;
  }
  return { hits: [], closeMatches: false };
}

export function countVenues(index: VenueIndex, query: VenueQuery): number {
  for (const criteria of attemptsAt(index, query)) {
    const { count } = scan(index, criteria, new Counter());
    if (count > 0) return count;
  }
  return 0;
}
