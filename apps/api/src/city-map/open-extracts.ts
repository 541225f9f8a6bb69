import type { LocationIndex } from './location-index';
import { openMapFile, type Extract, type MapFile } from './map-file';

export interface OpenExtract extends Extract {
  file: MapFile;
  /** Read when it is first needed. */
  index?: LocationIndex;
}

const opened = new Map<string, OpenExtract>();

/** Opens the live extracts for this thread, and lets go of those that are no longer live. */
export function openExtracts(live: Extract[]): OpenExtract[] {
  for (const [id, { file }] of opened) {
    if (live.some((extract) => extract.id === id)) continue;
    file.close();
    opened.delete(id);
  }
  return live.map((extract) => {
    const open = opened.get(extract.id) ?? { ...extract, file: openMapFile(extract.path) };
    opened.set(extract.id, open);
    return open;
  });
}
