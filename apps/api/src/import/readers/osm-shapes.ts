import { setImmediate } from 'node:timers/promises';
import type { LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import type Sqlite from 'better-sqlite3';
import { isRing, type Line, type Point } from '@/city-map/geometry';
import type { Tags } from '../tags';
import { pointAt, type OsmBatch, type OsmElement, type Path } from './osm-element';
import { createPathStore } from './osm-paths';

/** A tagged element, with as much of its geometry as the file holds. */
export interface Shape {
  type: string;
  id: number;
  tags: Tags;
  /** A node's, or the centre that Overpass gave. It is not checked. */
  position?: LatLon;
  /** A way, in pieces where it is cut off, or a relation's outer ways. */
  lines: Line[];
  /** A relation's inner ways. */
  holes: Line[];
  /** A relation's nodes. */
  points: Point[];
  /** Whether a way ends where it starts, even beyond the extract's edge. */
  isClosed: boolean;
  /** Whether none of it is cut off. */
  isWhole: boolean;
}

export interface ShapeBatch {
  shapes: Shape[];
  bounds?: Bounds;
}

const NODE_CACHE_BYTES = 128 * 2 ** 20;
const WAY_CACHE_BYTES = 32 * 2 ** 20;
const WAITING_BATCH_SIZE = 100;
const NONE: never[] = [];

function piecesOf(path: Path): Line[] {
  if (path.length > 0 && !path.includes(undefined)) return [path as Line];
  const pieces: Line[] = [[]];
  for (const point of path) {
    if (point) pieces.at(-1)?.push(point);
    else pieces.push([]);
  }
  return pieces.filter((piece) => piece.length > 0);
}

function shapeOf({ type, id, tags = {}, lat, lon, refs = NONE }: OsmElement, path: Path): Shape {
  const lines = path.length > 0 ? piecesOf(path) : NONE;
  return {
    type,
    id,
    tags,
    position: lat === undefined || lon === undefined ? undefined : { lat, lon },
    lines,
    holes: NONE,
    points: NONE,
    isClosed: refs.length > 3 ? refs[0] === refs.at(-1) : lines.some(isRing),
    isWhole: !path.includes(undefined),
  };
}

/** A row of another format, as if it were a node. */
export function shapeAt(position: LatLon, tags: Tags): Shape {
  return shapeOf({ type: 'node', id: 0, tags, ...position }, NONE);
}

/**
 * Gives ways and relations their geometry, in one reading. Elements may come in any order, so a way
 * whose nodes have not all come yet, and every wanted relation, waits for the file's end.
 */
export async function* readShapes(
  batches: AsyncIterable<OsmBatch> | Iterable<OsmBatch>,
  scratch: Sqlite.Database,
  wantsRelation: (tags: Tags) => boolean,
): AsyncGenerator<ShapeBatch> {
  const nodes = createPathStore(scratch, 'nodes', NODE_CACHE_BYTES);
  const ways = createPathStore(scratch, 'ways', WAY_CACHE_BYTES);
  scratch.exec('create table waiting_way (element); create table waiting_relation (element)');
  const holdWay = scratch.prepare('insert into waiting_way values (?)');
  const holdRelation = scratch.prepare('insert into waiting_relation values (?)');

  function pathOf({ path, refs = NONE }: OsmElement): Path {
    return path?.length ? path : refs.map(nodes.pointOf);
  }

  function placeWay(way: OsmElement, path: Path): Shape | undefined {
    if (path.length > 0) ways.put(way.id, path);
    return way.tags && shapeOf(way, path);
  }

  function placeRelation(relation: OsmElement): Shape {
    const shape: Shape = { ...shapeOf(relation, NONE), lines: [], holes: [], points: [] };
    for (const { type, ref, role, path: given } of relation.members ?? NONE) {
      if (type === 'node') {
        const point = given?.[0] ?? nodes.pointOf(ref);
        if (point) shape.points.push(point);
      } else if (type === 'way') {
        const path = given?.length ? given.map((point) => point ?? undefined) : ways.get(ref);
        if (!path || path.includes(undefined)) shape.isWhole = false;
        (role === 'inner' ? shape.holes : shape.lines).push(...piecesOf(path ?? NONE));
      }
    }
    return shape;
  }

  function take(element: OsmElement): Shape | undefined {
    const { type, tags } = element;
    if (type === 'node') {
      nodes.put(element.id, [pointAt(element.lon, element.lat)]);
      return tags && shapeOf(element, NONE);
    }
    if (type === 'way') {
      const path = pathOf(element);
      if (path === element.path || !path.includes(undefined)) return placeWay(element, path);
      holdWay.run(JSON.stringify(element));
    } else if (tags && wantsRelation(tags)) holdRelation.run(JSON.stringify(element));
    return undefined;
  }

  async function* release(
    table: string,
    place: (element: OsmElement) => Shape | undefined,
  ): AsyncGenerator<ShapeBatch> {
    const select = scratch.prepare(`select element from ${table} where rowid > ? limit ?`).pluck();
    for (let done = 0; ; done += WAITING_BATCH_SIZE) {
      const rows = select.all(done, WAITING_BATCH_SIZE) as string[];
      if (rows.length === 0) return;
      yield { shapes: rows.flatMap((row) => place(JSON.parse(row) as OsmElement) ?? []) };
      // The lease's heartbeat needs the event loop.
      await setImmediate();
    }
  }

  for await (const { elements, bounds } of batches) {
    const shapes: Shape[] = [];
    for (const element of elements) {
      const shape = take(element);
      if (shape) shapes.push(shape);
    }
    yield { shapes, bounds };
  }
  yield* release('waiting_way', (way) => placeWay(way, pathOf(way)));
  yield* release('waiting_relation', placeRelation);
}
