import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { toUnits, UNITS_PER_DEGREE, type Point } from '@/city-map/geometry';
import type { Path } from './osm-element';

/** Where a file's nodes or ways are, by id. It is on disk, so that a file of any size fits. */
export interface PathStore {
  put(id: number, path: Path): void;
  get(id: number): Path | undefined;
  /** The same for a node, whose path is one point. */
  pointOf(id: number): Point | undefined;
}

/** Elements with rising ids, which is how most files list them all. */
interface Page {
  ids: ArrayLike<number>;
  /** Where each element's coordinates start, and where the last one's end. */
  starts: ArrayLike<number>;
  coordinates: ArrayLike<number>;
}

const PAGE_SIZE = 512;
const GAP = -(2 ** 31);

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

function pack({ ids, starts, coordinates }: Page): Buffer {
  const arrays = [new Float64Array(ids), new Int32Array(starts), new Int32Array(coordinates)];
  return Buffer.concat(arrays.map(({ buffer }) => Buffer.from(buffer)));
}

function unpack(packed: Buffer): Page {
  const { buffer } = new Uint8Array(packed);
  const ids = new Float64Array(buffer, 0, PAGE_SIZE);
  const starts = new Int32Array(buffer, ids.byteLength, PAGE_SIZE + 1);
  return { ids, starts, coordinates: new Int32Array(buffer, ids.byteLength + starts.byteLength) };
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
  const insertPage = scratch.prepare(`insert into ${table}_pages values (?, ?)`);
  const selectPage = scratch.prepare(`select page from ${table}_pages where number = ?`).pluck();
  const insertStray = scratch.prepare(`insert or replace into ${table}_strays values (?, ?)`);
  const selectStray = scratch.prepare(`select path from ${table}_strays where id = ?`).pluck();
  const cache = new LRUCache<number, Page>({
    maxSize: cacheBytes,
    sizeCalculation: ({ ids, coordinates }) => 12 * ids.length + 4 * coordinates.length,
    memoMethod: (number) => unpack(selectPage.get(number) as Buffer),
  });
  const firstIds: number[] = [];
  let open = { ids: [] as number[], starts: [0], coordinates: [] as number[] };
  let highestId = -Infinity;
  let hasStrays = false;
  // Neighbouring nodes tend to share a page.
  let recent: Page = open;

  function pageOf(id: number): Page {
    const { ids } = recent;
    if (id >= (ids[0] as number) && id <= (ids[ids.length - 1] as number)) return recent;
    const number = floorIndex(firstIds, id);
    const isStored = number >= 0 && !(id >= (open.ids[0] as number));
    return (recent = isStored ? (cache.get(number) ?? cache.memo(number)) : open);
  }

  function strayOf(id: number): Path | undefined {
    const json = hasStrays && (selectStray.get(id) as string | undefined);
    return json ? (JSON.parse(json) as Path).map((point) => point ?? undefined) : undefined;
  }

  return {
    put(id, path) {
      if (!(id > highestId)) {
        if (Number.isNaN(id)) return;
        hasStrays = true;
        insertStray.run(id, JSON.stringify(path));
        return;
      }
      highestId = id;
      for (const point of path) {
        if (!point) open.coordinates.push(GAP, GAP);
        else open.coordinates.push(toUnits(point[0]), toUnits(point[1]));
      }
      open.starts.push(open.coordinates.length);
      if (open.ids.push(id) < PAGE_SIZE) return;
      insertPage.run(firstIds.length, pack(open));
      firstIds.push(open.ids[0] as number);
      open = { ids: [], starts: [0], coordinates: [] };
    },
    get(id) {
      const page = pageOf(id);
      const index = floorIndex(page.ids, id);
      if (page.ids[index] !== id) return strayOf(id);
      const path: Path = [];
      const end = page.starts[index + 1] as number;
      for (let at = page.starts[index] as number; at < end; at += 2) path.push(pointIn(page, at));
      return path;
    },
    pointOf(id) {
      const page = pageOf(id);
      const index = floorIndex(page.ids, id);
      return page.ids[index] === id
        ? pointIn(page, page.starts[index] as number)
        : strayOf(id)?.[0];
    },
  };
}
