import type { Bounds } from '@pet-friends/core/map-tiles';
import Flatbush from 'flatbush';
import {
  boundsAround,
  boundsOf,
  extentOf,
  passesEastOf,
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

type Edge = [Point, Point];

const EDGES_PER_BAND = 8;

/** A boundary has thousands of edges, of which only the few at a point's latitude matter. */
function insideTestOf(rings: Line[], [, south, , north]: Bounds): (point: Point) => boolean {
  const edges = rings.flatMap((ring) => ring.slice(1).map((to, at) => [ring[at], to] as Edge));
  const bandOf = ([, lat]: Point): number =>
    Math.floor(((lat - south) / (north - south)) * (edges.length / EDGES_PER_BAND));
  const bands: Edge[][] = [];
  for (const edge of edges) {
    const ends = edge.map(bandOf);
    for (let band = Math.min(...ends); band <= Math.max(...ends); band++) {
      (bands[band] ??= []).push(edge);
    }
  }
  return (point) =>
    (bands[bandOf(point)] ?? []).filter((edge) => passesEastOf(point, ...edge)).length % 2 === 1;
}

/** A boundary beats any point, and a small boundary a large one. Lower is better. */
function claimsOf({ rings, seat }: Region, bounds: Bounds): (point: Point) => number {
  if (!rings) {
    const [across, up] = [bounds[2] - seat[0], bounds[3] - seat[1]];
    return ([lon, lat]) => ((lon - seat[0]) / across) ** 2 + ((lat - seat[1]) / up) ** 2;
  }
  const isInside = insideTestOf(rings, bounds);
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
    return { region, claimAt: claimsOf(region, bounds) };
  });
  index.finish();

  return (point) => {
    const names: ReturnType<RegionsAt> = {};
    const best = { town: 1, district: 1 };
    for (const at of index.search(...point, ...point)) {
      const { region, claimAt } = regions[at] as (typeof regions)[number];
      const claim = claimAt(point);
      if (claim >= best[region.tier]) continue;
      best[region.tier] = claim;
      names[region.tier] = region.name;
    }
    return names;
  };
}
