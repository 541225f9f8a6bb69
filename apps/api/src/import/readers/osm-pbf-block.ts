import type { Bounds } from '@pet-friends/core/map-tiles';
import Pbf from 'pbf';
import { pointAt, type OsmBatch, type OsmElement } from './osm-element';

// The field numbers are those of OpenStreetMap's osmformat.proto.

const NANODEGREES = 1e9;
const ELEMENT_TYPES = ['node', 'way', 'relation'];
/** Elements that are soon done with cost the garbage collector nothing. A whole block's cost much. */
const BATCH_SIZE = 128;

/** V8 keeps this as a hash table. As plain objects, each set of keys would get a class of its own. */
const emptyTags = (): Record<string, string> => Object.create(null) as Record<string, string>;

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** The fields of an element, or of a run of dense nodes. */
class Fields {
  id = 0;
  lat = NaN;
  lon = NaN;
  ids?: number[];
  keys?: number[];
  values?: number[];
  refs?: number[];
  lats?: number[];
  lons?: number[];
  roles?: number[];
  types?: number[];
}

type FieldReader = (field: number, into: Fields, from: Pbf) => void;

function readDeltas(from: Pbf): number[] {
  const values: number[] = [];
  let value = 0;
  for (const end = from.readPackedEnd(); from.pos < end;) {
    values.push((value += from.readSVarint()));
  }
  return values;
}

const readTagField: FieldReader = (field, into, from) => {
  if (field === 2) into.keys = from.readPackedVarint();
  else if (field === 3) into.values = from.readPackedVarint();
};

const readNodeField: FieldReader = (field, into, from) => {
  if (field === 1) into.id = from.readSVarint();
  else if (field === 8) into.lat = from.readSVarint();
  else if (field === 9) into.lon = from.readSVarint();
  else readTagField(field, into, from);
};

const readDenseField: FieldReader = (field, into, from) => {
  if (field === 1) into.ids = readDeltas(from);
  else if (field === 8) into.lats = readDeltas(from);
  else if (field === 9) into.lons = readDeltas(from);
  else if (field === 10) into.keys = from.readPackedVarint();
};

const readWayField: FieldReader = (field, into, from) => {
  if (field === 1) into.id = from.readVarint(true);
  else if (field === 8) into.refs = readDeltas(from);
  else if (field === 9) into.lats = readDeltas(from);
  else if (field === 10) into.lons = readDeltas(from);
  else readTagField(field, into, from);
};

const readRelationField: FieldReader = (field, into, from) => {
  if (field === 1) into.id = from.readVarint(true);
  else if (field === 8) into.roles = from.readPackedVarint();
  else if (field === 9) into.refs = readDeltas(from);
  else if (field === 10) into.types = from.readPackedVarint();
  else readTagField(field, into, from);
};

function readBlockField(field: number, block: Block, from: Pbf): void {
  if (field === 1) from.readMessage(() => block.strings.push(from.readString()), undefined);
  else if (field === 2) block.groups.push(from.readBytes());
  else if (field === 17) block.granularity = from.readVarint();
  else if (field === 19) block.latOffset = from.readVarint(true);
  else if (field === 20) block.lonOffset = from.readVarint(true);
}

function* readGroup(group: Uint8Array, block: Block): Generator<OsmElement> {
  const { strings, granularity, latOffset, lonOffset } = block;
  const latOf = (units = NaN): number => (latOffset + granularity * units) / NANODEGREES;
  const lonOf = (units = NaN): number => (lonOffset + granularity * units) / NANODEGREES;

  function stringAt(index = -1): string {
    const text = strings[index];
    if (text === undefined) throw new RangeError('no such string');
    return text;
  }

  function tagsOf({ keys, values }: Fields): OsmElement['tags'] {
    if (!keys?.length) return undefined;
    const tags = emptyTags();
    keys.forEach((key, at) => (tags[stringAt(key)] = stringAt(values?.[at])));
    return tags;
  }

  function* denseNodesOf({
    ids = [],
    lats = [],
    lons = [],
    keys = [],
  }: Fields): Generator<OsmElement> {
    for (let at = 0, next = 0; at < ids.length; at++, next++) {
      let tags: Record<string, string> | undefined;
      // Keys and values alternate, and a zero ends each node's.
      for (; keys[next]; next += 2) {
        (tags ??= emptyTags())[stringAt(keys[next])] = stringAt(keys[next + 1]);
      }
      yield {
        type: 'node',
        id: ids[at] as number,
        tags,
        lat: latOf(lats[at]),
        lon: lonOf(lons[at]),
      };
    }
  }

  const from = new Pbf(group);
  const read = (reader: FieldReader): Fields => from.readMessage(reader, new Fields());
  while (from.pos < from.length) {
    const key = from.readVarint();
    const field = key >> 3;
    if (field === 1) {
      const node = read(readNodeField);
      const { id, lat, lon } = node;
      yield { type: 'node', id, tags: tagsOf(node), lat: latOf(lat), lon: lonOf(lon) };
    } else if (field === 2) {
      yield* denseNodesOf(read(readDenseField));
    } else if (field === 3) {
      const way = read(readWayField);
      const path = way.lats?.map((lat, at) => pointAt(lonOf(way.lons?.[at]), latOf(lat)));
      yield { type: 'way', id: way.id, tags: tagsOf(way), refs: way.refs, path };
    } else if (field === 4) {
      const relation = read(readRelationField);
      const members = relation.refs?.map((ref, at) => ({
        type: ELEMENT_TYPES[relation.types?.[at] ?? -1] ?? '',
        ref,
        role: stringAt(relation.roles?.[at]),
      }));
      yield { type: 'relation', id: relation.id, tags: tagsOf(relation), members };
    } else from.skip(key);
  }
}

export function* readDataBlock(content: Uint8Array): Generator<OsmBatch> {
  const block: Block = { strings: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  new Pbf(content).readFields(readBlockField, block);
  let elements: OsmElement[] = [];
  for (const group of block.groups) {
    for (const element of readGroup(group, block)) {
      if (elements.push(element) < BATCH_SIZE) continue;
      yield { elements };
      elements = [];
    }
  }
  yield { elements };
}

export function readHeaderBlock(content: Uint8Array): { bounds?: Bounds; required: string[] } {
  const required: string[] = [];
  const edges: number[] = [];
  const from = new Pbf(content);
  from.readFields((field) => {
    if (field === 1) from.readMessage((edge) => (edges[edge] = from.readSVarint()), undefined);
    else if (field === 4) required.push(from.readString());
  }, undefined);
  const [, west = NaN, east = NaN, north = NaN, south = NaN] = edges.map((at) => at / NANODEGREES);
  return {
    bounds: west < east && south < north ? [west, south, east, north] : undefined,
    required,
  };
}
