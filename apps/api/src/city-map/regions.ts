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

interface PlacedRegion extends Region {
  bounds: Bounds;
}

/** A boundary beats any point, and a small boundary a large one. Lower is better. */
function claimOf({ rings, seat, bounds }: PlacedRegion, point: Point): number {
  if (rings) {
    const isInside = rings.reduce((isOdd, ring) => isOdd !== isInRing(point, ring), false);
    return isInside ? -1 / extentOf(bounds) : Infinity;
  }
  const east = (point[0] - seat[0]) / (bounds[2] - seat[0]);
  const north = (point[1] - seat[1]) / (bounds[3] - seat[1]);
  return east * east + north * north;
}

export function readRegions(file: MapFile): RegionsAt {
  const rows = file.prepare<[], string>('select json from regions').pluck().all();
  if (rows.length === 0) return () => ({});
  const index = new Flatbush(rows.length);
  const regions = rows.map((json): PlacedRegion => {
    const { name, tier, seat, reachM, rings } = JSON.parse(json) as Region;
    const bounds = rings ? boundsOf(rings) : boundsAround(toLatLon(seat), reachM);
    index.add(...bounds);
    return { name, tier, seat, reachM, rings, bounds };
  });
  index.finish();

  function bestOf(candidates: number[], tier: Region['tier'], point: Point): string | undefined {
    let name: string | undefined;
    let best = 1;
    for (const at of candidates) {
      const region = regions[at] as PlacedRegion;
      const claim = region.tier === tier ? claimOf(region, point) : Infinity;
      if (claim >= best) continue;
      best = claim;
      name = region.name;
    }
    return name;
  }

  return (point) => {
    const around = index.search(point[0], point[1], point[0], point[1]);
    return { town: bestOf(around, 'town', point), district: bestOf(around, 'district', point) };
  };
}
