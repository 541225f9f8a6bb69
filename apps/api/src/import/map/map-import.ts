import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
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
import type { DataDisk } from '@/disk-space';
import type { Entry, ShapeTaker } from '../entry';
import { kindOfCategory, kindOfTags } from '../kinds';
import { positionOf } from '../read-entry';
import { shapeAt, type ShapeBatch } from '../readers/osm-shapes';
import { amenityKindsOf } from './amenity-kinds';
import { startDraft, type Draft, type DraftPlan, type LocalDraft, type MapCounts } from './draft';
import { startDraftApart } from './draft-apart';
import { openSurroundings, type Surroundings } from './near';
import { updates } from './updates';

/** Takes what one file holds for the map. */
export interface MapIntake extends ShapeTaker {
  /** True if the row is an amenity and no venue, and so needs no more reading. */
  takeAmenity(entry: Entry): boolean;
  end(): Promise<void>;
}

export interface MapSummary extends Extract {
  counts: MapCounts;
}

/** The map's part of one import, under its lease. Servers see none of it before `goLive`. */
export interface MapImport {
  begin(source: string): MapIntake;
  /** Once every file is read: "Torstraße, Mitte", from the map as it is about to be. */
  nearOf(position: LatLon): string | null;
  finish(): Promise<MapSummary[]>;
  goLive(): void;
  close(): void;
}

const DRAFT_SUFFIX = '.draft';
export const WORTH_A_THREAD_BYTES = 2 ** 20;

export function beginMapImport(disk: DataDisk, { dryRun }: { dryRun?: boolean }): MapImport {
  const folder = mapFolder(disk.dataDir);
  const drafts: Draft[] = [];
  const drawn: Extract[] = [];
  const summaries: Promise<MapSummary>[] = [];
  let surroundings: Surroundings | undefined;

  function planDraft(source: string): DraftPlan {
    const about = { id: randomUUID(), source, isSample: false };
    if (dryRun) return { ...about, path: join(tmpdir(), about.id + DRAFT_SUFFIX) };
    mkdirSync(folder, { recursive: true });
    // Left by imports that were killed.
    const leftovers = drafts.length === 0 ? mapFilesIn(folder, DRAFT_SUFFIX) : [];
    for (const path of leftovers) rmSync(path, { force: true });
    return { ...about, path: join(folder, about.id + DRAFT_SUFFIX), disk };
  }

  function begin(source: string): MapIntake {
    let local: LocalDraft | undefined;
    let apart: ReturnType<typeof startDraftApart> | undefined;
    let hasShapes = false;
    function add(batch: ShapeBatch): void {
      if (!local) drafts.push((local = startDraft(planDraft(source))));
      local.add(batch);
    }
    return {
      addShapes(batch) {
        hasShapes = true;
        add(batch);
      },
      takeOverPbf(path) {
        if (statSync(path).size < WORTH_A_THREAD_BYTES) return undefined;
        hasShapes = true;
        drafts.push((apart = startDraftApart(planDraft(source), path)));
        return apart.entries;
      },
      takeAmenity(entry) {
        const { tags } = entry;
        const position = !hasShapes && amenityKindsOf(tags).length > 0 && positionOf(entry);
        if (!position) return false;
        add({ shapes: [shapeAt(position, tags)] });
        return !kindOfTags(tags) && !kindOfCategory(tags);
      },
      async end() {
        const draft = apart ?? local;
        const extract = await draft?.endDrawing();
        if (!draft || !extract) return;
        drawn.push(extract);
        // It goes on while the venues are stored, and `finish` tells of a failure.
        const summary = draft.finish().then((counts) => ({ ...extract, counts }));
        summary.catch(() => undefined);
        summaries.push(summary);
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
    finish: () => Promise.all(summaries),
    nearOf(position) {
      surroundings ??= openSurroundings([
        ...drawn,
        ...readExtracts(folder).filter((live) => !drawn.some((next) => updates(next, live))),
      ]);
      return surroundings.nearOf(position);
    },
    goLive() {
      surroundings?.close();
      for (const next of drawn) {
        const [own, ...others] = readExtracts(folder).filter((live) => updates(next, live));
        // One rename, so that a server sees the old extract or the new one, and never both or neither.
        renameSync(next.path, own?.path ?? join(folder, next.id + MAP_FILE_SUFFIX));
        for (const { path } of others) rmSync(path);
      }
    },
  };
}
