import type { LocationKind } from '@pet-friends/contracts/city-map';
import type { MapFile } from './map-file';

/** Namesakes in one spot are one location if their kinds are of one family. */
export const FAMILIES = {
  city: 'region',
  district: 'region',
  postcode: 'postcode',
  station: 'station',
  street: 'spot',
  address: 'spot',
  square: 'spot',
  park: 'spot',
  landmark: 'spot',
} as const satisfies Record<LocationKind, string>;

/** Put before a word of a location's context, and before a whole name, to keep each sort apart. */
export const CONTEXT_MARK = '\u0001';
export const WHOLE_NAME_MARK = '\u0002';
export const FACTS_EACH = 3;

/** Finds locations, which are numbered from 0, by their words. */
export interface LocationIndex {
  /** Sorted, so that the words with one beginning are neighbours. */
  words: string[];
  /** Where each word's postings start, and where the last one's end. */
  starts: Uint32Array;
  /** The numbers of the locations that have the word. */
  postings: Uint32Array;
  /** Each location's longitude, latitude and weight. */
  facts: Float32Array;
}

export function writeLocationIndex(file: MapFile, index: LocationIndex): void {
  const { words, starts, postings, facts } = index;
  const blobs = [starts, postings, facts].map(({ buffer }) => Buffer.from(buffer));
  file.prepare('insert into location_index values (?, ?, ?, ?)').run(JSON.stringify(words), blobs);
}

export function readLocationIndex(file: MapFile): LocationIndex {
  const select = file.prepare('select words, starts, postings, facts from location_index');
  const [words, starts, postings, facts] = select.raw().get() as [string, Buffer, Buffer, Buffer];
  const aligned = (blob: Buffer): ArrayBuffer => new Uint8Array(blob).buffer;
  return {
    words: JSON.parse(words) as string[],
    starts: new Uint32Array(aligned(starts)),
    postings: new Uint32Array(aligned(postings)),
    facts: new Float32Array(aligned(facts)),
  };
}
