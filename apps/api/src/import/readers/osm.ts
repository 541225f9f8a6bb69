import type { LatLon } from '@pet-friends/core/distance';
import type { Entry } from '../entry';
import { formerKindOfTags, kindOfTags } from '../kinds';
import type { Tags } from '../tags';
import { centreOf } from './centre';
import { createNodePositions } from './node-positions';

/** An element of any of OpenStreetMap's three formats. */
export interface OsmElement extends Partial<LatLon> {
  type: string;
  id: number;
  tags?: Tags;
  /** A way's nodes. */
  refs?: number[];
  members?: { type: string; ref: number }[];
}

/** Reads the file from its start, some elements at a time. */
export type Scan = () => AsyncIterable<OsmElement[]>;

/** A place drawn as a way or a relation. */
interface Outline {
  entry: Entry;
  nodes: number[];
  ways: number[];
}

function toOutline(entry: Entry, { refs = [], members = [] }: OsmElement): Outline {
  const idsOf = (type: string): number[] =>
    members.filter((member) => member.type === type).map(({ ref }) => ref);
  return { entry, nodes: [...refs, ...idsOf('node')], ways: idsOf('way') };
}

async function addNodesOfWays(scan: Scan, outlines: Outline[]): Promise<void> {
  const wanted = new Map<number, number[]>(
    outlines.flatMap(({ ways }) => ways.map((id) => [id, []] as [number, number[]])),
  );
  if (wanted.size === 0) return;
  for await (const elements of scan()) {
    for (const { type, id, refs } of elements) {
      if (type === 'way' && refs && wanted.has(id)) wanted.set(id, refs);
    }
  }
  for (const outline of outlines) {
    outline.nodes = outline.nodes.concat(outline.ways.flatMap((id) => wanted.get(id) ?? []));
  }
}

/** Takes up to two more passes, since a file's elements may come in any order. */
async function* placeOutlines(scan: Scan, outlines: Outline[]): AsyncGenerator<Entry> {
  await addNodesOfWays(scan, outlines);
  const positions = createNodePositions(outlines.flatMap(({ nodes }) => nodes));
  for await (const elements of scan()) {
    for (const { type, id, lat, lon } of elements) {
      if (type === 'node' && lat !== undefined && lon !== undefined) positions.offer(id, lat, lon);
    }
  }
  for (const { entry, nodes } of outlines) {
    // Where the extract's edge cuts a park, the part inside it gives the centre.
    yield { ...entry, position: centreOf(nodes.flatMap((id) => positions.get(id) ?? [])) };
  }
}

/** The elements that are, or once were, places of our kinds. */
export async function* readOsm(scan: Scan): AsyncGenerator<Entry> {
  const outlines: Outline[] = [];
  for await (const elements of scan()) {
    for (const element of elements) {
      const { type, id, tags, lat, lon } = element;
      if (!tags || !(kindOfTags(tags) ?? formerKindOfTags(tags))) continue;
      const where = `${type}/${id}`;
      const entry = { where, tags: { ...tags, id: where } };
      if (lat !== undefined && lon !== undefined) yield { ...entry, position: { lat, lon } };
      else outlines.push(toOutline(entry, element));
    }
  }
  if (outlines.length > 0) yield* placeOutlines(scan, outlines);
}
