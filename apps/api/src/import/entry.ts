import { basename } from 'node:path';
import type { LatLon } from '@pet-friends/core/distance';
import type { ShapeBatch } from './readers/osm-shapes';
import { textOf, type Tags } from './tags';

/** The coordinates of a GeoJSON MultiPolygon: each part's outer ring, then its holes. */
export type Polygons = number[][][][];

/** A row, feature or element of a file. Every reader yields these. */
export interface Entry {
  /** How to find it in the file: "row 7", "node/42". */
  where: string;
  tags: Tags;
  /** Where the format gives one. Otherwise the `lat` and `lon` tags are read. */
  position?: LatLon;
  /** For anything drawn as an area. */
  outline?: Polygons;
  /** Values by the file's own headings, for the options that name them. */
  cells?: Tags;
}

/** The map's side of reading an OpenStreetMap file. */
export interface ShapeTaker {
  addShapes(batch: ShapeBatch): void;
  /** The file's entries, if the taker would rather read it itself. */
  takeOverPbf?(path: string): AsyncIterable<Entry> | undefined;
}

export interface Source {
  /** The file's path or address, as the operator gave it. */
  name: string;
  /** The list that it updates, if that is not named after the file. */
  sourceName?: string;
  /** An OpenStreetMap file also hands all of its elements to the map. */
  read(map?: ShapeTaker): AsyncIterable<Entry> | Iterable<Entry>;
  /** The end of a refusal, which tells how to supply a field that no row had. */
  advise?(field: string): string;
  /** Once it is read, the rows that a filter kept back, if any. */
  describeLeftOut?(): string | undefined;
}

export function sourceNameOf({ name, sourceName }: Source): string {
  return textOf({ sourceName }, 'sourceName') ?? basename(name);
}
