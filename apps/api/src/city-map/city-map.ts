import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { MapCoverage, NamedLocation } from '@pet-friends/contracts/city-map';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { HOUR_MS, MINUTE_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Piscina } from 'piscina';
import type { Db } from '@/db/database';
import type { TileAddress } from './cut-tile';
import type { AmenityQuery, MappedAmenity, RankedAmenity } from './find-amenities';
import type { LocationQuery } from './find-locations';
import { watchLiveMap, type LiveMap } from './live-extracts';
import type { Job, Jobs } from './map-thread';
import { createThreads } from './threads';

export interface Tile {
  /** Undefined where there is nothing to draw. */
  gzipped?: Uint8Array;
  version: string;
}

/** The streets, locations and amenities of the imported files, and of the sample map. */
export interface CityMap {
  coverage(): Promise<MapCoverage>;
  tile(address: TileAddress, withSample: boolean): Promise<Tile>;
  findLocations(query: LocationQuery): Promise<NamedLocation[]>;
  findAmenities(query: AmenityQuery, withSample: boolean): Promise<RankedAmenity[]>;
  amenitiesIn(bounds: Bounds, withSample: boolean): Promise<MappedAmenity[]>;
  close(): Promise<void>;
}

const PROGRAM = join(import.meta.dirname, 'map-thread');
const TILE_CACHE_BYTES = 64 * 2 ** 20;
const CACHE_ENTRY_BYTES = 300;

export async function openCityMap(db: Db, dataDir: string, log: Logger): Promise<CityMap> {
  const liveMap = await watchLiveMap(db, dataDir, log);
  // Apart, so that what a member types never waits behind a screenful of tiles.
  const halfTheCores = Math.ceil(availableParallelism() / 2);
  const cutters = createThreads(PROGRAM, {
    maxThreads: Math.min(4, halfTheCores),
    idleTimeout: 10 * MINUTE_MS,
  });
  const finders = createThreads(PROGRAM, { maxThreads: 1, idleTimeout: 24 * HOUR_MS });

  function run<Name extends keyof Jobs>(
    threads: Piscina,
    { extracts }: LiveMap,
    job: Omit<Job<Name>, 'live'>,
  ): Promise<ReturnType<Jobs[Name]>> {
    return threads.run({ ...job, live: extracts });
  }

  // It also makes calls for a tile that is being cut wait for that one cutting.
  const tiles = new LRUCache<string, Tile, () => Promise<Tile>>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => CACHE_ENTRY_BYTES + (gzipped?.length ?? 0),
    fetchMethod: (_key, _stale, { context: cut }) => cut(),
    ignoreFetchAbort: true,
  });

  return {
    async coverage() {
      const { version, extracts } = await liveMap();
      return {
        version,
        extracts: extracts.flatMap(({ streets, isSample }) =>
          streets ? { bounds: streets, sample: isSample } : [],
        ),
      };
    },
    async tile({ z, x, y }, withSample) {
      const live = await liveMap();
      const { version } = live;
      const cut = async (): Promise<Tile> => ({
        gzipped: await run(cutters, live, { name: 'tile', input: { z, x, y }, withSample }),
        version,
      });
      return tiles.forceFetch([version, z, x, y, withSample].join(), { context: cut });
    },
    findLocations: async (input) =>
      run(finders, await liveMap(), { name: 'locations', input, withSample: true }),
    findAmenities: async (input, withSample) =>
      run(finders, await liveMap(), { name: 'amenities', input, withSample }),
    amenitiesIn: async (input, withSample) =>
      run(finders, await liveMap(), { name: 'amenitiesIn', input, withSample }),
    close: async () => void (await Promise.all([cutters.destroy(), finders.destroy()])),
  };
}
