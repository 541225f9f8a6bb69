import { metresBetween } from '@pet-friends/core/distance';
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
function claimOf({ rings, seat, reachM }: Region, extent: number, point: Point): number {
  if (!rings) return metresBetween(toLatLon(seat), toLatLon(point)) / reachM;
  const isInside = rings.filter((ring) => isInRing(point, ring)).length % 2 === 1;
  return isInside ? -1 / extent : Infinity;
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
    return { region, extent: extentOf(bounds) };
  });
  index.finish();

  return (point) => {
    const names: ReturnType<RegionsAt> = {};
    const best = { town: 1, district: 1 };
    for (const at of index.search(...point, ...point)) {
      const { region, extent } = regions[at] as (typeof regions)[number];
      const claim = claimOf(region, extent, point);
      if (claim >= best[region.tier]) continue;
      best[region.tier] = claim;
      names[region.tier] = region.name;
    }
    return names;
  };
}
