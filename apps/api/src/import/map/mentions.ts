import type { LocationKind } from '@pet-friends/contracts/city-map';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@pet-friends/core/distance';
import type Sqlite from 'better-sqlite3';
import { firstOf, toUnits, UNITS_PER_DEGREE, type Point } from '@/city-map/geometry';
import { FAMILIES } from '@/city-map/location-index';

/** One element's use of a name. A street is mentioned by each of its ways, and by its houses. */
export interface Mention {
  name: string;
  kind: LocationKind;
  weight: number;
  /** Its middle, and then a line's ends. */
  points: Point[];
  otherNames?: string[];
  postcode?: string;
}

export const MENTIONS_SCHEMA = 'create table mentions (name text, json text)';

/** In whole numbers, which JSON writes and reads many times faster than fractions. */
type Packed = [
  kind: LocationKind,
  weight: number,
  points: Point[],
  otherNames: string[],
  postcode: string,
];

export function packMention({
  kind,
  weight,
  points,
  otherNames = [],
  postcode = '',
}: Mention): string {
  const whole = points.map((point): Point => [toUnits(point[0]), toUnits(point[1])]);
  return JSON.stringify([
    kind,
    Math.round(weight * 100),
    whole,
    otherNames,
    postcode,
  ] satisfies Packed);
}

function unpackMention(name: string, [kind, weight, whole, otherNames, postcode]: Packed): Mention {
  const points = whole.map((point): Point => [
    point[0] / UNITS_PER_DEGREE,
    point[1] / UNITS_PER_DEGREE,
  ]);
  return { name, kind, weight: weight / 100, points, otherNames, postcode };
}

/** Mentions this near each other are of one thing. Up to twice as far apart, they may be. */
const GAPS_M = { spot: 400, station: 400, region: 3000, postcode: 5000 };

/** Sorts mentions of one name into the things that they are of. */
function thingsAmong(mentions: Mention[]): Mention[][] {
  if (mentions.length === 1) return [mentions];
  const leaders = mentions.map((_, at) => at);
  function leaderOf(start: number): number {
    let at = start;
    while (leaders[at] !== at) at = leaders[at] = leaders[leaders[at] as number] as number;
    return at;
  }

  const claimants = new Map<string, Map<number, number>>();
  const squeeze = Math.cos(firstOf(mentions[0]?.points ?? [])[1] * RADIANS_PER_DEGREE);
  mentions.forEach(({ kind, weight, points }, at) => {
    // A tram stop is part of the street that it is named after.
    const family = kind === 'station' && weight < 1.5 ? 'spot' : FAMILIES[kind];
    const claimed = claimants.get(family) ?? new Map<number, number>();
    claimants.set(family, claimed);
    const cellsPerDegree = METRES_PER_DEGREE / GAPS_M[family];
    for (const [lon, lat] of points) {
      const cell =
        Math.floor(lon * squeeze * cellsPerDegree) * 1e6 + Math.floor(lat * cellsPerDegree);
      for (const near of [cell, cell + 1, cell + 1e6, cell + 1e6 + 1]) {
        const other = claimed.get(near);
        if (other === undefined) claimed.set(near, at);
        else leaders[leaderOf(at)] = leaderOf(other);
      }
    }
  });

  const things = new Map<number, Mention[]>();
  mentions.forEach((mention, at) => {
    const thing = things.get(leaderOf(at));
    if (thing) thing.push(mention);
    else things.set(leaderOf(at), [mention]);
  });
  return [...things.values()];
}

/** Each named thing as its mentions, with namesakes one after another. */
export function* readNamedThings(names: Sqlite.Database): Generator<Mention[]> {
  const byName = names
    .prepare<[], [string, string]>('select name, group_concat(json) from mentions group by name')
    .raw();
  for (const [name, list] of byName.iterate()) {
    const packed = JSON.parse(`[${list}]`) as Packed[];
    yield* thingsAmong(packed.map((one) => unpackMention(name, one)));
  }
}
