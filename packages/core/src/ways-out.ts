import { MAX_RADIUS_M, type VenueFilters, type VenueQuery } from './venue-filters';

export const WAYS_OUT = [
  'wider',
  'unknownHours',
  'anyTime',
  'anyRating',
  'anyDogPolicy',
  'anyPark',
  'anyCategory',
  'anyText',
  'noFilters',
] as const;
export type WayOutKind = (typeof WAYS_OUT)[number];

/** One change that turns an empty list into `count` places within `radius` metres. */
export interface WayOut {
  kind: WayOutKind;
  count: number;
  radius: number;
}

type Search = VenueFilters & { q?: string; radius: number };

const WIDER_RADII_M = [3000, 5000, 10_000, 25_000, MAX_RADIUS_M];

const ANY_TIME = { openNow: false, unknownHours: false };
const ANY_PARK = { fenced: false, offLeash: false };
const CHANGES: Record<WayOutKind, Partial<Search>> = {
  wider: {},
  unknownHours: { unknownHours: true },
  anyTime: ANY_TIME,
  anyRating: { minRating: undefined },
  anyDogPolicy: { dogs: undefined },
  anyPark: ANY_PARK,
  anyCategory: { category: [] },
  anyText: { q: '' },
  noFilters: { ...ANY_TIME, ...ANY_PARK, minRating: undefined, dogs: undefined, category: [] },
};

/** The search as it is after one tap on a way out. */
export function takeWayOut<S extends Search>(search: S, way: Omit<WayOut, 'count'>): S {
  return { ...search, ...CHANGES[way.kind], radius: way.radius };
}

/** `count` tells how many places a query lists. `noFilters` is the last resort. */
export function findWaysOut(query: VenueQuery, count: (query: VenueQuery) => number): WayOut[] {
  const present = count(query);
  const wider = WIDER_RADII_M.filter((radius) => radius > query.radius);
  const firstThatHelps = (kind: WayOutKind, radii: number[]): WayOut[] => {
    for (const radius of radii) {
      const found = count(takeWayOut(query, { kind, radius }));
      if (found > present) return [{ kind, count: found, radius }];
    }
    return [];
  };
  const ways = WAYS_OUT.filter((kind) => kind !== 'noFilters').flatMap((kind) =>
    firstThatHelps(kind, kind === 'wider' ? wider : [query.radius]),
  );
  return ways.some(({ kind }) => kind !== 'anyText')
    ? ways
    : [...firstThatHelps('noFilters', [query.radius, ...wider]), ...ways];
}
