import { readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LatLon } from '@pet-friends/core/distance';
import { extentOf, intersectionOf, widened } from '@/city-map/geometry';
import { MAP_FILE_SUFFIX, mapFolder, readExtracts, type Extract } from '@/city-map/map-file';
import type { Entry } from '../entry';
import { kindOfTags } from '../kinds';
import { positionOf } from '../read-entry';
import { shapeAt, type ShapeBatch } from '../readers/osm-shapes';
import { amenityKindsOf } from './amenity-kinds';
import { DRAFT_SUFFIX, startDraft, type Draft } from './draft';
import { openSurroundings, type Surroundings } from './near';

/** Takes what one file holds for the map. */
export interface MapIntake {
  addShapes(batch: ShapeBatch): void;
  /** True if the row is an amenity and no venue, and so needs no more reading. */
  takeAmenity(entry: Entry): boolean;
  finish(): Promise<void>;
}

/** The map's part of one import. Servers see none of it before `goLive`. */
export interface MapImport {
  begin(source: string): MapIntake;
  /** Once every file is read: "Torstraße, Mitte", from the map as it is about to be. */
  nearOf(position: LatLon): string | null;
  /** Call it under the import's lease. Returns the new extracts. */
  goLive(): Extract[];
  close(): void;
}

/** Gives a list of a few amenities some extent. */
const MARGIN_M = 1000;

/** Downloads of different places are often all called `map.osm`, so the name is not enough. */
function updates(next: Extract, earlier: Extract): boolean {
  if (next.source !== earlier.source || (earlier.streets && !next.streets)) return false;
  const before = widened(earlier.streets ?? earlier.bounds, earlier.streets ? 1 : MARGIN_M);
  const after = widened(next.streets ?? next.bounds, next.streets ? 1 : MARGIN_M);
  const shared = intersectionOf(before, after);
  return shared !== undefined && extentOf(shared) >= extentOf(before) / 2;
}

export function beginMapImport(dataDir: string, { dryRun }: { dryRun?: boolean }): MapImport {
  const folder = mapFolder(dataDir);
  const drafts: Draft[] = [];
  const finished: Extract[] = [];
  let surroundings: Surroundings | undefined;

  function begin(source: string): MapIntake {
    let draft: Draft | undefined;
    let hasShapes = false;
    function add(batch: ShapeBatch): void {
      if (!draft)
        drafts.push((draft = startDraft(dryRun ? tmpdir() : folder, { source, isSample: false })));
      draft.add(batch);
    }
    return {
      addShapes(batch) {
        hasShapes = true;
        add(batch);
      },
      takeAmenity(entry) {
        const { tags } = entry;
        const position = !hasShapes && amenityKindsOf(tags).length > 0 && positionOf(entry);
        if (!position) return false;
        add({ shapes: [shapeAt(position, tags)] });
        return !kindOfTags(tags);
      },
      async finish() {
        const extract = await draft?.finish();
        if (extract) finished.push(extract);
      },
    };
  }

  return {
    begin,
    nearOf(position) {
      surroundings ??= openSurroundings([
        ...finished,
        ...readExtracts(folder).filter((live) => !finished.some((next) => updates(next, live))),
      ]);
      return surroundings.nearOf(position);
    },
    goLive() {
      surroundings?.close();
      for (const next of finished) {
        const [own, ...others] = readExtracts(folder).filter((live) => updates(next, live));
        // One rename, so that a server sees the old extract or the new one, and never both or neither.
        renameSync(next.path, own?.path ?? join(folder, next.id + MAP_FILE_SUFFIX));
        for (const { path } of others) rmSync(path);
      }
      // What killed imports left behind.
      for (const name of drafts.length > 0 ? readdirSync(folder) : []) {
        if (name.endsWith(DRAFT_SUFFIX)) rmSync(join(folder, name), { force: true });
      }
      return finished;
    },
    close() {
      surroundings?.close();
      for (const draft of drafts) draft.discard();
    },
  };
}
