import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { MAX_TILE_ZOOM, type Bounds } from '@pet-friends/core/map-tiles';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import { boundsAround, overlaps, widened, type Point } from '@/city-map/geometry';
import { featuresIn, openMapFile, type Extract, type MapFile } from '@/city-map/map-file';
import { readRegions, type RegionsAt } from '@/city-map/regions';

export interface Surroundings {
  /** "Torstraße, Mitte", or as much of that as the map knows. */
  nearOf(position: LatLon): string | null;
  close(): void;
}

/** Points along the named streets of one square of the map, in metres. */
interface Streets {
  index?: Flatbush;
  names: string[];
  toMetres(point: Point): Point;
}

const NEAR_M = 300;
const STEP_M = 20;
const SQUARE_DEGREES = 0.02;
const MAX_KEPT_POINTS = 2_500_000;

function readStreets(files: MapFile[], square: Bounds): Streets {
  const across = METRES_PER_DEGREE * Math.cos(square[1] * RADIANS_PER_DEGREE);
  const toMetres = (point: Point): Point => [
    (point[0] - square[0]) * across,
    (point[1] - square[1]) * METRES_PER_DEGREE,
  ];
  const reach = widened(square, NEAR_M);
  const xs: number[] = [];
  const ys: number[] = [];
  const names: string[] = [];
  const roads = files.flatMap((file) =>
    featuresIn(file, 'roads', reach, MAX_TILE_ZOOM, { onlyNamed: true }),
  );
  for (const { name, kind, level, parts } of roads) {
    if (!name || kind === 'motorway' || kind === 'sidewalk' || level === 'tunnel') continue;
    for (const line of parts[0] ?? []) {
      let along = 0;
      line.map(toMetres).reduce(([x, y], to) => {
        const length = Math.sqrt((to[0] - x) ** 2 + (to[1] - y) ** 2);
        // A wrongly placed node can make a stretch as long as a continent.
        for (; along < length; along += Math.max(STEP_M, length / 200)) {
          xs.push(x + ((to[0] - x) * along) / length);
          ys.push(y + ((to[1] - y) * along) / length);
          names.push(name);
        }
        along -= length;
        return to;
      });
    }
  }
  const index = xs.length > 0 ? new Flatbush(xs.length, 16, Float32Array) : undefined;
  xs.forEach((x, at) => index?.add(x, ys[at] as number));
  index?.finish();
  return { index, names, toMetres };
}

export function openSurroundings(extracts: Extract[]): Surroundings {
  const opened = extracts.flatMap(({ path, streets, bounds }) => {
    if (!streets) return [];
    return { bounds, file: openMapFile(path), regionsAt: undefined as RegionsAt | undefined };
  });
  const squares = new LRUCache<string, Streets>({
    maxSize: MAX_KEPT_POINTS,
    sizeCalculation: ({ names }) => names.length + 50,
    memoMethod(key) {
      const [west, south] = key.split(' ').map((step) => Number(step) * SQUARE_DEGREES) as Point;
      const files = opened.map(({ file }) => file);
      return readStreets(files, [west, south, west + SQUARE_DEGREES, south + SQUARE_DEGREES]);
    },
  });

  return {
    nearOf(position) {
      const { lat, lon } = position;
      const reach = boundsAround(position, NEAR_M);
      const here = opened.find(({ bounds }) => overlaps(bounds, reach));
      if (!here) return null;
      const key = `${Math.floor(lon / SQUARE_DEGREES)} ${Math.floor(lat / SQUARE_DEGREES)}`;
      const { index, names, toMetres } = squares.memo(key);
      const [nearest = -1] = index?.neighbors(...toMetres([lon, lat]), 1, NEAR_M) ?? [];
      const { district, town } = (here.regionsAt ??= readRegions(here.file))([lon, lat]);
      return [...new Set([names[nearest], district ?? town])].filter(Boolean).join(', ') || null;
    },
    close: () => opened.forEach(({ file }) => file.close()),
  };
}
