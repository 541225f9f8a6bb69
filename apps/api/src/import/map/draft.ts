import { rmSync } from 'node:fs';
import type { Bounds } from '@pet-friends/core/map-tiles';
import Sqlite from 'better-sqlite3';
import { unionOf } from '@/city-map/geometry';
import { MAP_SCHEMA, type Extract, type MapFile } from '@/city-map/map-file';
import { requireRoom, type DataDisk } from '@/disk-space';
import type { ShapeBatch } from '../readers/osm-shapes';
import { openScratch } from '../scratch';
import { addShape, type MapParts } from './add-shape';
import { createDrawing } from './drawing';
import { createGazetteer } from './gazetteer';
import { writeLocations } from './write-locations';

export interface DraftPlan extends Pick<Extract, 'id' | 'path' | 'source' | 'isSample'> {
  /** The disk to stop short of filling. */
  disk?: DataDisk;
}

export type MapCounts = Record<'locations' | 'addresses' | 'amenities', number>;

/** One file's part of the map, while it is being written. No server looks at it. */
export interface Draft {
  /** All but its locations can be read from then on. Undefined if it holds nothing. */
  endDrawing(): Promise<Extract | undefined>;
  /** Adds the locations. */
  finish(): Promise<MapCounts>;
  /** Removes what is left of it. */
  discard(): void;
}

export interface LocalDraft extends Draft {
  add(batch: ShapeBatch): void;
}

const SHAPES_BETWEEN_DISK_CHECKS = 10_000;
const NAMES_CACHE_MB = 32;

function boundsOfContent(file: MapFile, named: Bounds | undefined): Bounds | undefined {
  const edges = 'min(west), min(south), max(east), max(north)';
  return ['bundle_boxes', 'amenities']
    .map((table) => file.prepare(`select ${edges} from ${table}`).raw().get() as Bounds | null[])
    .filter((bounds): bounds is Bounds => bounds[0] !== null)
    .reduce<Bounds | undefined>(unionOf, named);
}

function countsOf(file: MapFile): MapCounts {
  const counts = ['locations', 'addresses', 'amenities'].map(
    (table) => `(select count(*) from ${table}) as ${table}`,
  );
  return file.prepare(`select ${counts.join()}`).get() as MapCounts;
}

export function startDraft({ path, disk, ...about }: DraftPlan): LocalDraft {
  const file = new Sqlite(path);
  // An unfinished draft is thrown away, so it needs no journal on disk. Commits are synced.
  file.exec(`pragma journal_mode = memory; pragma synchronous = full; begin; ${MAP_SCHEMA}`);
  const names = openScratch(NAMES_CACHE_MB);
  const insertAmenity = file.prepare('insert into amenities values (null, ?, ?, ?, ?, ?, ?, ?)');
  const parts: MapParts = {
    drawing: createDrawing(file),
    gazetteer: createGazetteer(file, names),
    addAmenity: (kind, [lon, lat]) => insertAmenity.run(lon, lon, lat, lat, kind, lon, lat),
  };
  let stated: Bounds | undefined;
  let unchecked = 0;
  // The names cannot be closed while they are being read, which an interruption would try.
  let isFinishing = false;

  return {
    add({ shapes, bounds }) {
      if (bounds) stated = unionOf(stated, bounds);
      for (const shape of shapes) addShape(parts, shape);
      if (!disk || (unchecked += shapes.length) < SHAPES_BETWEEN_DISK_CHECKS) return;
      requireRoom(disk);
      unchecked = 0;
    },
    async endDrawing() {
      const streets = parts.drawing.finish(stated);
      const bounds = boundsOfContent(file, parts.gazetteer.finish());
      if (!bounds) return undefined;
      const info = { ...about, bounds, streets };
      file.prepare('insert into extract values (?)').run(JSON.stringify(info));
      // Built later, it would lock out those who read the draft.
      file.exec('create index addresses_by_street on addresses (street, number, lon, lat); commit');
      return { ...info, path };
    },
    async finish() {
      isFinishing = true;
      await writeLocations(file, names).finally(() => names.close());
      const counts = countsOf(file);
      file.close();
      return counts;
    },
    discard() {
      file.close();
      rmSync(path, { force: true });
      if (!isFinishing) names.close();
    },
  };
}
