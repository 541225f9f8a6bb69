import { renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LatLon } from '@pet-friends/core/distance';
import {
  MAP_FILE_SUFFIX,
  mapFilesIn,
  mapFolder,
  readExtracts,
  type Extract,
} from '@/city-map/map-file';
import { requireRoom, type DataDisk } from '@/disk-space';
import type { Entry } from '../entry';
import { kindOfCategory, kindOfTags } from '../kinds';
import { positionOf } from '../read-entry';
import { shapeAt, type ShapeBatch } from '../readers/osm-shapes';
import { amenityKindsOf } from './amenity-kinds';
import { DRAFT_SUFFIX, startDraft, type Draft } from './draft';
import { openSurroundings, type Surroundings } from './near';
import { updates } from './updates';

/** Takes what one file holds for the map. */
export interface MapIntake {
  addShapes(batch: ShapeBatch): void;
  /** True if the row is an amenity and no venue, and so needs no more reading. */
  takeAmenity(entry: Entry): boolean;
  /** Undefined if the file held nothing for the map. */
  finish(): Promise<Extract | undefined>;
}

/** The map's part of one import, under its lease. Servers see none of it before `goLive`. */
export interface MapImport {
  begin(source: string): MapIntake;
  /** Once every file is read: "Torstraße, Mitte", from the map as it is about to be. */
  nearOf(position: LatLon): string | null;
  goLive(): void;
  close(): void;
}

export function beginMapImport(disk: DataDisk, { dryRun }: { dryRun?: boolean }): MapImport {
  const folder = mapFolder(disk.dataDir);
  const drafts: Draft[] = [];
  const finished: Extract[] = [];
  let surroundings: Surroundings | undefined;

  function newDraft(source: string): Draft {
    if (!dryRun && drafts.length === 0) {
      // Left by imports that were killed.
      for (const path of mapFilesIn(folder, DRAFT_SUFFIX)) rmSync(path, { force: true });
    }
    const draft = startDraft(dryRun ? tmpdir() : folder, { source, isSample: false });
    drafts.push(draft);
    return draft;
  }

  function begin(source: string): MapIntake {
    let draft: Draft | undefined;
    let hasShapes = false;
    function add(batch: ShapeBatch): void {
      draft ??= newDraft(source);
      if (!dryRun) requireRoom(disk);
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
        return !kindOfTags(tags) && !kindOfCategory(tags);
      },
      async finish() {
        const extract = await draft?.finish();
        if (extract) finished.push(extract);
        return extract;
      },
    };
  }

  function close(): void {
    process.off('exit', close);
    surroundings?.close();
    for (const draft of drafts) draft.discard();
  }
  // A draft can be large, so it also goes when the command is interrupted.
  process.on('exit', close);

  return {
    begin,
    close,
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
    },
  };
}
