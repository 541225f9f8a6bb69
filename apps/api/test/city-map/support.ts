import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { METRES_PER_DEGREE } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { isInRing, toLatLon, type Line, type Point } from '@/city-map/geometry';
import type { OsmElement } from '@/import/readers/osm-element';
import type { Tags } from '@/import/tags';
import { toPbf, withNodes } from '../import/osm-files';
import { createImporter } from '../import/support';
import type { createClient } from '../support/client';
import { startTestServer } from '../support/test-server';
import { readTile, tileAt } from './towns';

/** Metres east and north of a spot on the equator, far from any listed city. */
export function at(east: number, north: number): Point {
  const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7;
  return [rounded(-20 + east / METRES_PER_DEGREE), rounded(0.005 + north / METRES_PER_DEGREE)];
}

export const spot = (east: number, north: number) => toLatLon(at(east, north));
export const square = (from: number, to: number): Bounds => [...at(from, from), ...at(to, to)];

let lastId = 0;

export function node(east: number, north: number, tags: Tags): OsmElement {
  return { type: 'node', id: ++lastId, ...spot(east, north), tags };
}

/** Its points are in metres: `'0 0, 100 0'`. */
export function way(points: string, tags?: Tags): OsmElement {
  const path = points.split(', ').map((pair) => at(...(pair.split(' ').map(Number) as Point)));
  return { type: 'way', id: ++lastId, path, tags };
}

export function box(west: number, south: number, size: number, tags?: Tags) {
  const [east, north] = [west + size, south + size];
  const corners = [`${west} ${south}`, `${east} ${south}`, `${east} ${north}`, `${west} ${north}`];
  return way([...corners, corners[0]].join(', '), tags);
}

export const street = (name: string, points: string) =>
  way(points, { highway: 'residential', name });

/** The relation, after its ways. */
export function multipolygon(tags: Tags, outer: OsmElement[], inner: OsmElement[] = []) {
  const members = Object.entries({ outer, inner }).flatMap(([role, ways]) =>
    ways.map(({ id }) => ({ type: 'way', ref: id, role })),
  );
  const relation = { type: 'relation', id: ++lastId, tags: { type: 'multipolygon', ...tags } };
  return [...outer, ...inner, { ...relation, members }];
}

export function extract(elements: OsmElement[], bounds?: Bounds) {
  return toPbf(withNodes(elements), { bounds, blockSize: 100 });
}

/** What a member sees of the map. */
export function viewMap(member: Pick<ReturnType<typeof createClient>, 'send' | 'call'>) {
  async function tile(point: Point, { z = 14, sample = true } = {}) {
    const params = tileAt(point, z);
    const { status, bytes } = await member.send(cityMapEndpoints.tile, {
      params,
      query: { sample },
    });
    if (status >= 300) throw new Error(`The tile gave ${status}`);
    return readTile(bytes, params);
  }

  /** The kinds of the areas that are painted at a point. */
  async function groundAt(point: Point, z?: number) {
    const covers = ([outer, ...holes]: number[][][]) =>
      isInRing(point, outer as Line) && !holes.some((hole) => isInRing(point, hole as Line));
    return (await tile(point, { z }))
      .filter(({ geometry }) =>
        geometry.type === 'Polygon'
          ? covers(geometry.coordinates)
          : geometry.type === 'MultiPolygon' && geometry.coordinates.some(covers),
      )
      .map(({ kind }) => kind);
  }

  async function streetsAt(...where: Parameters<typeof tile>) {
    const roads = (await tile(...where)).filter(({ layer }) => layer === 'roads');
    return [...new Set(roads.flatMap(({ name }) => name ?? []))].sort();
  }

  async function find(q: string, from = spot(0, 0)) {
    return (await member.call(cityMapEndpoints.locations, { query: { q, ...from } })).locations;
  }

  async function amenities(
    query: {
      lat?: number;
      lon?: number;
      radius?: number;
      kind?: string;
      limit?: number;
      sample?: boolean;
    } = {},
  ) {
    const input = { query: { ...spot(0, 0), ...query } };
    return (await member.call(cityMapEndpoints.amenities, input)).amenities;
  }

  const coverage = () => member.call(cityMapEndpoints.coverage);
  return { tile, groundAt, streetsAt, find, amenities, coverage };
}

/** A running server without a map, a way to import into it, and a member's view of it. */
export async function startCity() {
  const server = await startTestServer();
  const member = await server.member('ana');
  return { server, member, ...createImporter(server.db, server.dataDir), ...viewMap(member) };
}
