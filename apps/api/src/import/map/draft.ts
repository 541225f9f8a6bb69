import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Bounds } from '@pet-friends/core/map-tiles';
import Sqlite from 'better-sqlite3';
import { unionOf } from '@/city-map/geometry';
import { MAP_SCHEMA, type Extract, type ExtractInfo, type MapFile } from '@/city-map/map-file';
import type { ShapeBatch } from '../readers/osm-shapes';
import { openScratch } from '../scratch';
import { addShape, type MapParts } from './add-shape';
import { createDrawing } from './drawing';
import { createGazetteer } from './gazetteer';
import { writeLocations } from './write-locations';

export const DRAFT_SUFFIX = '.draft';

/** One file's part of the map, while it is being written. No server looks at it. */
export interface Draft {
  add(batch: ShapeBatch): void;
  /** Undefined if the file held nothing for the map. */
  finish(): Promise<Extract | undefined>;
  /** Removes what is left of it. */
  discard(): void;
}

function boundsOfContent(file: MapFile): Bounds | undefined {
  const edges = 'min(west), min(south), max(east), max(north)';
  return ['bundle_boxes', 'amenities', 'locations']
    .map((table) => file.prepare(`select ${edges} from ${table}`).raw().get() as Bounds | null[])
    .filter((bounds): bounds is Bounds => bounds[0] !== null)
    .reduce<Bounds | undefined>(unionOf, undefined);
}

function countsOf(file: MapFile): ExtractInfo['counts'] {
  const counts = ['locations', 'addresses', 'amenities'].map(
    (table) => `(select count(*) from ${table}) as ${table}`,
  );
  return file.prepare(`select ${counts.join()}`).get() as ExtractInfo['counts'];
}

export function startDraft(folder: string, about: Pick<ExtractInfo, 'source' | 'isSample'>): Draft {
  mkdirSync(folder, { recursive: true });
  const id = randomUUID();
  const path = join(folder, id + DRAFT_SUFFIX);
  const file = new Sqlite(path);
  // An unfinished draft is thrown away, so it needs no journal on disk. The commit is synced.
  file.exec(`pragma journal_mode = memory; pragma synchronous = full; begin; ${MAP_SCHEMA}`);
  const names = openScratch();
  const insertAmenity = file.prepare('insert into amenities values (null, ?, ?, ?, ?, ?, ?, ?)');
  const parts: MapParts = {
    drawing: createDrawing(file),
    gazetteer: createGazetteer(file, names),
    addAmenity: (kind, [lon, lat]) => insertAmenity.run(lon, lon, lat, lat, kind, lon, lat),
  };
  let stated: Bounds | undefined;
  // The names cannot be closed while they are being read, which an interruption would try.
  let isFinishing = false;

  return {
    add({ shapes, bounds }) {
      if (bounds) stated = unionOf(stated, bounds);
      for (const shape of shapes) addShape(parts, shape);
    },
    async finish() {
      const streets = parts.drawing.finish(stated);
      isFinishing = true;
      await writeLocations(file, names).finally(() => names.close());
      const bounds = boundsOfContent(file);
      const counts = countsOf(file);
      const info: ExtractInfo | undefined = bounds && { id, ...about, bounds, streets, counts };
      if (info) {
        file.prepare('insert into extract values (?)').run(JSON.stringify(info));
        file.exec('commit');
      }
      file.close();
      return info && { ...info, path };
    },
    discard() {
      file.close();
      rmSync(path, { force: true });
      if (!isFinishing) names.close();
    },
  };
}
