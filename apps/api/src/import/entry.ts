import type { LatLon } from '@pet-friends/core/distance';
import type { Tags } from './tags';

/** A row, feature or element of a file. Every reader yields these. */
export interface Entry {
  /** How to find it in the file: "row 7", "node/42". */
  where: string;
  tags: Tags;
  /** Where the format gives one. Otherwise the `lat` and `lon` tags are read. */
  position?: LatLon;
}

export interface Source {
  /** The file's path, as the operator gave it. */
  name: string;
  entries: AsyncIterable<Entry> | Iterable<Entry>;
}
