import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Bounds, TileLayer } from '@pet-friends/core/map-tiles';
import { MINUTE_MS } from '@pet-friends/core/time';
import Sqlite from 'better-sqlite3';
import { readBundle, type MapFeature } from './bundles';

// Each imported file's part of the map is a SQLite file, which never changes once it is written.

export const MAP_FILE_SUFFIX = '.sqlite';
export const MAP_FORMAT = 1;

export const MAP_SCHEMA = `
  pragma user_version = ${MAP_FORMAT};
  create table extract (json text);
  create table bundles (id integer primary key, layer text, features blob);
  create virtual table bundle_boxes using rtree (id, west, east, south, north, zoom, last_zoom);
  create virtual table amenities using rtree (id, west, east, south, north, +kind, +lon, +lat);
  create table regions (json text);
  create table addresses (street text, number text, lon real, lat real);
  create table locations (id integer primary key, name text, kind text, context text,
    lon real, lat real, west real, south real, east real, north real);
  create table location_index (words text, starts blob, postings blob, facts blob);
`;

/** For a query on an R-tree, whose parameters are then a `Bounds`. */
export const REACHES_INTO = 'east >= ? and north >= ? and west <= ? and south <= ?';

export interface ExtractInfo {
  /** Differs with each import. */
  id: string;
  /** The name of the source that updates it. */
  source: string;
  /** Around everything in it. */
  bounds: Bounds;
  /** Where it has streets. A list of amenities has none. */
  streets?: Bounds;
  isSample: boolean;
}

export interface Extract extends ExtractInfo {
  path: string;
}

export type MapFile = Sqlite.Database;

export function mapFolder(dataDir: string): string {
  return join(dataDir, 'maps');
}

export function mapFilesIn(folder: string, suffix = MAP_FILE_SUFFIX): string[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => join(folder, name));
}

/** Only a draft is ever locked, while its locations are saved. */
export function openMapFile(path: string): MapFile {
  return new Sqlite(path, { readonly: true, timeout: MINUTE_MS });
}

function readExtract(path: string): Extract {
  const file = openMapFile(path);
  try {
    const format = file.pragma('user_version', { simple: true });
    if (format !== MAP_FORMAT) throw new Error(`its format is ${format}, not ${MAP_FORMAT}`);
    const json = file.prepare<[], string>('select json from extract').pluck().get();
    return { ...(JSON.parse(json ?? '') as ExtractInfo), path };
  } finally {
    file.close();
  }
}

/** One file that cannot be read does not take the others with it. */
export function readExtracts(
  folder: string,
  onUnreadable?: (path: string, error: unknown) => void,
): Extract[] {
  return mapFilesIn(folder).flatMap((path) => {
    try {
      return readExtract(path);
    } catch (error) {
      onUnreadable?.(path, error);
      return [];
    }
  });
}

/** A layer's features that reach into the bounds, and are drawn at this zoom. */
export function featuresIn(
  file: MapFile,
  layer: TileLayer,
  bounds: Bounds,
  zoom: number,
  { onlyNamed = false } = {},
): MapFeature[] {
  return file
    .prepare<unknown[], Buffer>(
      `select features from bundle_boxes cross join bundles using (id)
       where ${REACHES_INTO} and zoom <= ? and layer = ?`,
    )
    .pluck()
    .all(...bounds, zoom, layer)
    .flatMap((bundle) => readBundle(bundle, bounds, onlyNamed));
}
