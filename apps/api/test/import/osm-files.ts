import { deflateSync } from 'node:zlib';
import type { Bounds } from '@pet-friends/core/map-tiles';
import Pbf from 'pbf';
import type { OsmElement } from '@/import/readers/osm-element';

// The same elements as each of OpenStreetMap's formats.

interface FileOptions {
  /** The area that the file says it covers. */
  bounds?: Bounds;
}

interface PbfOptions extends FileOptions {
  blockSize?: number;
  /** Changes a block before it is compressed and gets its checksum. */
  spoil?(content: number[]): number[];
}

const TYPES = ['node', 'way', 'relation'];
/** What osmium writes for a node that the file lacks. */
const NOWHERE = 2 ** 31 - 1;

export function toOverpass(elements: OsmElement[]) {
  return JSON.stringify({
    elements: elements.map(({ refs, ...rest }) => ({ ...rest, nodes: refs })),
  });
}

export function toXml(elements: OsmElement[], { bounds }: FileOptions = {}) {
  const edges = ['minlon', 'minlat', 'maxlon', 'maxlat'].map(
    (name, at) => `${name}="${bounds?.[at]}"`,
  );
  const lines = elements.map(({ type, id, lat, lon, tags = {}, refs = [], members = [] }) =>
    [
      `<${type} id="${id}"${type === 'node' ? ` lat="${lat}" lon="${lon}"` : ''}>`,
      ...refs.map((ref) => `<nd ref="${ref}"/>`),
      ...members.map(
        (one) => `<member type="${one.type}" ref="${one.ref}" role="${one.role ?? ''}"/>`,
      ),
      ...Object.entries(tags).map(
        ([k, v]) => v && `<tag k="${k}" v="${v.replace('&', '&amp;')}"/>`,
      ),
      `</${type}>`,
    ].join(''),
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<osm version="0.6">${bounds ? `<bounds ${edges.join(' ')}/>` : ''}`,
    ...lines,
    '</osm>',
  ].join('\n');
}

const deltas = (values: number[]) => values.map((value, at) => value - (values[at - 1] ?? 0));
const unitsOf = (degrees?: number) => (degrees === undefined ? NOWHERE : Math.round(degrees * 1e7));

function encode(write: (out: Pbf) => void) {
  const out = new Pbf();
  write(out);
  return out.finish();
}

function fileBlock(type: string, content: Uint8Array) {
  const blob = encode((out) => {
    out.writeVarintField(2, content.length);
    out.writeBytesField(3, deflateSync(content));
  });
  const header = encode((out) => {
    out.writeStringField(1, type);
    out.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** Elements of one type. Several nodes are written densely, and one alone in the older way. */
function writeGroup(out: Pbf, elements: OsmElement[], numberOf: (text: string) => number) {
  const pairsOf = ({ tags = {} }: OsmElement) =>
    Object.entries(tags).flatMap(([key, value]) =>
      value ? [[numberOf(key), numberOf(value)] as const] : [],
    );
  const writeDeltas = (field: number, values: number[]) =>
    out.writePackedSVarint(field, deltas(values));

  function writeDenseNodes() {
    writeDeltas(
      1,
      elements.map(({ id }) => id),
    );
    writeDeltas(
      8,
      elements.map(({ lat }) => unitsOf(lat)),
    );
    writeDeltas(
      9,
      elements.map(({ lon }) => unitsOf(lon)),
    );
    out.writePackedVarint(
      10,
      elements.flatMap((node) => [...pairsOf(node).flat(), 0]),
    );
  }

  function writeElement(element: OsmElement) {
    const { type, id, lat, lon, refs = [], path = [], members = [] } = element;
    const pairs = pairsOf(element);
    if (type === 'node') out.writeSVarintField(1, id);
    else out.writeVarintField(1, id);
    out.writePackedVarint(
      2,
      pairs.map(([key]) => key),
    );
    out.writePackedVarint(
      3,
      pairs.map(([, value]) => value),
    );
    if (type === 'node') {
      out.writeSVarintField(8, unitsOf(lat));
      out.writeSVarintField(9, unitsOf(lon));
    } else if (type === 'way') {
      writeDeltas(8, refs);
      writeDeltas(
        9,
        path.map((point) => unitsOf(point?.[1])),
      );
      writeDeltas(
        10,
        path.map((point) => unitsOf(point?.[0])),
      );
    } else {
      out.writePackedVarint(
        8,
        members.map(({ role = '' }) => numberOf(role)),
      );
      writeDeltas(
        9,
        members.map(({ ref }) => ref),
      );
      out.writePackedVarint(
        10,
        members.map((member) => TYPES.indexOf(member.type)),
      );
    }
  }

  if (elements[1]?.type === 'node') return out.writeMessage(2, writeDenseNodes, undefined);
  for (const element of elements) {
    out.writeMessage({ node: 1, way: 3 }[element.type] ?? 4, writeElement, element);
  }
}

function dataBlock(elements: OsmElement[]) {
  const strings = new Map([['', 0]]);
  const numberOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = encode((out) => writeGroup(out, elements, numberOf));
  const table = encode((out) => strings.forEach((_, text) => out.writeStringField(1, text)));
  return encode((out) => {
    out.writeBytesField(1, table);
    out.writeBytesField(2, group);
  });
}

/** A way that has a `path` carries its nodes' positions, as after `osmium add-locations-to-ways`. */
export function toPbf(elements: OsmElement[], { bounds, blockSize = 1, spoil }: PbfOptions = {}) {
  const header = encode((out) => {
    const edges = bounds ? [bounds[0], bounds[2], bounds[3], bounds[1]] : [];
    const box = encode((own) =>
      edges.forEach((edge, at) => own.writeSVarintField(at + 1, 100 * unitsOf(edge))),
    );
    if (bounds) out.writeBytesField(1, box);
    out.writeStringField(4, 'OsmSchema-V0.6');
  });
  const runs: OsmElement[][] = [];
  for (const element of elements) {
    const run = runs.at(-1);
    if (run?.[0]?.type === element.type && run.length < blockSize) run.push(element);
    else runs.push([element]);
  }
  const blocks = runs
    .map(dataBlock)
    .map((content) => fileBlock('OSMData', spoil ? Buffer.from(spoil([...content])) : content));
  return Buffer.concat([fileBlock('OSMHeader', header), ...blocks]);
}

/** Ways that are given by their `path`, as a file has them: after their nodes, which they share. */
export function withNodes(elements: OsmElement[]): OsmElement[] {
  const firstId = elements.reduce((highest, { id }) => Math.max(highest, id), 0) + 1;
  const nodes = new Map<string, OsmElement>();
  const others = elements.map(({ path, ...element }): OsmElement => {
    const refs = path?.map((point) => {
      const key = String(point);
      const node = nodes.get(key) ?? {
        type: 'node',
        id: firstId + nodes.size,
        lon: point![0],
        lat: point![1],
      };
      nodes.set(key, node);
      return node.id;
    });
    return refs ? { ...element, refs } : element;
  });
  const all = others.concat([...nodes.values()]);
  return TYPES.flatMap((type) => all.filter((element) => element.type === type));
}
