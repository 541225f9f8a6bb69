import type { Bounds } from '@pet-friends/core/map-tiles';
import Flatbush from 'flatbush';
import {
  boundsAround,
  boundsOf,
  extentOf,
  isInRing,
  toLatLon,
  type Line,
  type Point,
} from './geometry';
import type { MapFile } from './map-file';

/** A town or a district. Many are mapped only as a point, and claim what is within their reach. */
export interface Region {
  name: string;
  tier: 'town' | 'district';
  seat: Point;
  reachM: number;
  rings?: Line[];
}

export type RegionsAt = (point: Point) => Partial<Record<Region['tier'], string>>;

/** A boundary beats any point, and a small boundary a large one. Lower is better. */
function claimsOf({ rings, seat }: Region, bounds: Bounds): (point: Point) => number {
  if (!rings) {
    const [across, up] = [bounds[2] - seat[0], bounds[3] - seat[1]];
    return (point) => {
      const east = (point[0] - seat[0]) / across;
      const north = (point[1] - seat[1]) / up;
      return east * east + north * north;
    };
  }
  const isInside = (point: Point): boolean =>
    rings.filter((ring) => isInRing(point, ring)).length % 2 === 1;
  return (point) => (isInside(point) ? -1 / extentOf(bounds) : Infinity);
}

export function readRegions(file: MapFile): RegionsAt {
  const rows = file.prepare<[], string>('select json from regions').pluck().all();
  if (rows.length === 0) return () => ({});
  const index = new Flatbush(rows.length);
  const regions = rows.map((json) => {
    const region = JSON.parse(json) as Region;
    const { rings, seat, reachM } = region;
    const bounds = rings ? boundsOf(rings) : boundsAround(toLatLon(seat), reachM);
    index.add(...bounds);
    return { name: region.name, tier: region.tier, claimAt: claimsOf(region, bounds) };
  });
  index.finish();

  return (point) => {
    const names: ReturnType<RegionsAt> = {};
    const best = { town: 1, district: 1 };
    for (const at of index.search(...point, ...point)) {
      const { name, tier, claimAt } = regions[at] as (typeof regions)[number];
      const claim = claimAt(point);
      if (claim >= best[tier]) continue;
      best[tier] = claim;
      names[tier] = name;
    }
    return names;
  };
}
