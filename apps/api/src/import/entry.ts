import type { LatLon } from '@pet-friends/core/distance';
import type { Tags } from './tags';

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
}

export interface Source {
  /** The file's path, as the operator gave it. */
  name: string;
  entries: AsyncIterable<Entry> | Iterable<Entry>;
}
