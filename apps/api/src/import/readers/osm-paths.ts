import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { toUnits, UNITS_PER_DEGREE, type Point } from '@/city-map/geometry';
import type { Path } from './osm-element';

/** Where a file's nodes or ways are, by id. It spills to disk, so that a file of any size fits. */
export interface PathStore {
  put(id: number, path: Path): void;
  get(id: number): Path | undefined;
  /** The same for a node, whose path is one point. */
  pointOf(id: number): Point | undefined;
}

/** Elements with rising ids, which is how most files list them all. One buffer holds the three lists. */
interface Page {
  ids: Float64Array;
  /** Where each element's coordinates start, and where the last one's end. */
  starts: Int32Array;
  coordinates: Int32Array;
}

const PAGE_SIZE = 512;
const STARTS_OFFSET = 8 * PAGE_SIZE;
const COORDINATES_OFFSET = STARTS_OFFSET + 4 * (PAGE_SIZE + 1);
const GAP = -(2 ** 31);
/** It equals no id, and a search takes it for higher than any. */
const VACANT = NaN;

/** The last position whose value is not above the one sought, or -1. */
function floorIndex(sorted: ArrayLike<number>, sought: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] as number) <= sought) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

function pageOn(buffer: ArrayBufferLike): Page {
  return {
    ids: new Float64Array(buffer, 0, PAGE_SIZE),
    starts: new Int32Array(buffer, STARTS_OFFSET, PAGE_SIZE + 1),
    coordinates: new Int32Array(buffer, COORDINATES_OFFSET),
  };
}

function enlarged({ ids }: Page, coordinateCount: number): Page {
  const bytes = new Uint8Array(COORDINATES_OFFSET + 4 * coordinateCount);
  bytes.set(new Uint8Array(ids.buffer));
  return pageOn(bytes.buffer);
}

function pointIn({ coordinates }: Page, at: number): Point | undefined {
  const x = coordinates[at] as number;
  if (x === GAP) return undefined;
  return [x / UNITS_PER_DEGREE, (coordinates[at + 1] as number) / UNITS_PER_DEGREE];
}

export function createPathStore(
  scratch: Sqlite.Database,
  table: string,
  cacheBytes: number,
): PathStore {
  scratch.exec(`
    create table ${table}_pages (number integer primary key, page);
    create table ${table}_strays (id primary key, path) without rowid;
  `);
  const insertPage = scratch.prepare(`insert or ignore into ${table}_pages values (?, ?)`);
  const selectPage = scratch.prepare(`select page from ${table}_pages where number = ?`).pluck();
  const insertStray = scratch.prepare(`insert or replace into ${table}_strays values (?, ?)`);
  const selectStray = scratch.prepare(`select path from ${table}_strays where id = ?`).pluck();
  const cache = new LRUCache<number, Page>({
    maxSize: cacheBytes,
    // The cache would drop a page that is larger than itself, and never save it.
    sizeCalculation: ({ ids }) => Math.min(ids.buffer.byteLength, cacheBytes),
    dispose: ({ ids }, number) => void insertPage.run(number, Buffer.from(ids.buffer)),
    // The driver gives each blob a buffer of its own.
    memoMethod: (number) => pageOn((selectPage.get(number) as Buffer).buffer),
  });
  const firstIds: number[] = [];
  // The page being filled is reused, since every few megabytes of new buffers set off a full collection.
  let open = pageOn(new ArrayBuffer(COORDINATES_OFFSET));
  open.ids.fill(VACANT);
  let openCount = 0;
  let highestId = -Infinity;
  let hasStrays = false;
  /** Where the last search ended. A way's next node is often the next there, or on the same page. */
  let page = open;
  let index = 0;

  function seek(id: number): boolean {
    if (index < PAGE_SIZE - 1 && page.ids[++index] === id) return true;
    if (page === open || id < (page.ids[0] as number) || id > (page.ids[PAGE_SIZE - 1] as number)) {
      const number = id >= (open.ids[0] as number) ? -1 : floorIndex(firstIds, id);
      page = number < 0 ? open : (cache.get(number) ?? cache.memo(number));
    }
    index = floorIndex(page.ids, id);
    return index >= 0 && page.ids[index] === id;
  }

  function append(id: number, path: Path): void {
    let at = open.starts[openCount] as number;
    const end = at + 2 * path.length;
    if (end > open.coordinates.length) page = open = enlarged(open, 2 * end);
    const { ids, starts, coordinates } = open;
    for (const point of path) {
      coordinates[at++] = point ? toUnits(point[0]) : GAP;
      coordinates[at++] = point ? toUnits(point[1]) : GAP;
    }
    ids[openCount++] = id;
    starts[openCount] = end;
    if (openCount < PAGE_SIZE) return;
    cache.set(firstIds.length, pageOn(ids.buffer.slice(0, COORDINATES_OFFSET + 4 * end)));
    firstIds.push(ids[0] as number);
    ids.fill(VACANT);
    openCount = 0;
  }

  function strayOf(id: number): Path | undefined {
    const json = hasStrays && (selectStray.get(id) as string | undefined);
    return json ? (JSON.parse(json) as Path).map((point) => point ?? undefined) : undefined;
  }

  return {
    put(id, path) {
      if (id > highestId) append((highestId = id), path);
      else if (!Number.isNaN(id)) {
        hasStrays = true;
        insertStray.run(id, JSON.stringify(path));
      }
    },
    get(id) {
      if (!seek(id)) return strayOf(id);
      const path: Path = [];
      const end = page.starts[index + 1] as number;
      for (let at = page.starts[index] as number; at < end; at += 2) path.push(pointIn(page, at));
      return path;
    },
    pointOf: (id) => (seek(id) ? pointIn(page, page.starts[index] as number) : strayOf(id)?.[0]),
  };
}
