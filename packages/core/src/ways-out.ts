import { MAX_RADIUS_M, type VenueFilters, type VenueQuery } from './venue-filters';

export const WAYS_OUT = [
  'wider',
  'unknownHours',
  'anyTime',
  'anyRating',
  'anyDogPolicy',
  'anyDogSize',
  'anyAmenity',
  'anyPark',
  'anyCategory',
  'anyText',
  'noFilters',
] as const;
export type WayOutKind = (typeof WAYS_OUT)[number];

/** One change that turns an empty list into `count` venues within `radius` metres. */
export interface WayOut {
  kind: WayOutKind;
  count: number;
  radius: number;
}

type Search = VenueFilters & { q?: string; radius: number };

const WIDER_RADII_M = [3000, 5000, 10_000, 25_000, MAX_RADIUS_M];

const WITHOUT_FILTER = {
  anyTime: { openNow: false, unknownHours: false },
  anyRating: { minRating: undefined },
  anyDogPolicy: { dogs: undefined },
  anyDogSize: { dogSize: undefined },
  anyAmenity: { outdoorSeating: false, waterBowl: false },
  anyPark: { fenced: false, offLeash: false },
  anyCategory: { category: [], kind: [] },
};
const CHANGES: Record<WayOutKind, Partial<Search>> = {
  ...WITHOUT_FILTER,
  wider: {},
  unknownHours: { unknownHours: true },
  anyText: { q: '' },
  noFilters: Object.assign({}, ...Object.values(WITHOUT_FILTER)),
};

/** The search as it is after one tap on a way out. */
export function takeWayOut<S extends Search>(search: S, way: Omit<WayOut, 'count'>): S {
  return { ...search, ...CHANGES[way.kind], radius: way.radius };
}

function changesAnything(search: Search, change: Partial<Search>): boolean {
  const isSet = (value: unknown): boolean => Boolean(Array.isArray(value) ? value.length : value);
  return Object.entries(change).some(
    ([name, value]) => isSet(value) !== isSet(search[name as keyof Search]),
  );
}

/** `count` tells how many venues a query lists. `noFilters` is the last resort. */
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
  const ways = WAYS_OUT.filter((kind) => kind !== 'noFilters').flatMap((kind) => {
    if (kind === 'wider') return firstThatHelps(kind, wider);
    return changesAnything(query, CHANGES[kind]) ? firstThatHelps(kind, [query.radius]) : [];
  });
  return ways.some(({ kind }) => kind !== 'anyText')
    ? ways
    : [...firstThatHelps('noFilters', [query.radius, ...wider]), ...ways];
}
