import { deflateSync } from 'node:zlib';
import type { OsmElement } from '@/import/readers/osm-element';

// The same elements as each of OpenStreetMap's formats.

export function toOverpass(elements: OsmElement[]) {
  return JSON.stringify({
    elements: elements.map(({ refs, ...rest }) => ({ ...rest, nodes: refs })),
  });
}

export function toXml(elements: OsmElement[]) {
  const lines = elements.map(({ type, id, lat, lon, tags = {}, refs = [], members = [] }) =>
    [
      `<${type} id="${id}"${type === 'node' ? ` lat="${lat}" lon="${lon}"` : ''}>`,
      ...refs.map((ref) => `<nd ref="${ref}"/>`),
      ...members.map((member) => `<member type="${member.type}" ref="${member.ref}" role=""/>`),
      ...Object.entries(tags).map(([k, v]) => `<tag k="${k}" v="${v!.replace('&', '&amp;')}"/>`),
      `</${type}>`,
    ].join(''),
  );
  return ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">', ...lines, '</osm>'].join(
    '\n',
  );
}

type Bytes = Iterable<number>;

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const whole = (field: number, value: number) => [field * 8, ...varint(value)];
const nested = (field: number, ...parts: Bytes[]) => {
  const bytes = parts.flatMap((part) => [...part]);
  return [...varint(field * 8 + 2), ...varint(bytes.length), ...bytes];
};
const packed = (field: number, values: number[]) => nested(field, ...values.map(varint));
const deltas = (values: number[]) =>
  values.map((value, at) => zigzag(value - (values[at - 1] ?? 0)));

function fileBlock(type: string, content: number[]) {
  const blob = [...whole(2, content.length), ...nested(3, deflateSync(Buffer.from(content)))];
  const header = [...nested(1, Buffer.from(type)), ...whole(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

function blockContent({
  type,
  id,
  lat = 0,
  lon = 0,
  tags = {},
  refs = [],
  members = [],
}: OsmElement) {
  const strings = ['', ...Object.entries(tags).flat()];
  const keys = Object.keys(tags).map((_, at) => 2 * at + 1);
  const tagFields = [
    ...packed(2, keys),
    ...packed(
      3,
      keys.map((key) => key + 1),
    ),
  ];
  const degrees = (value: number) => zigzag(Math.round(value * 1e7));
  const group = {
    node: nested(
      1,
      whole(1, zigzag(id)),
      tagFields,
      whole(8, degrees(lat)),
      whole(9, degrees(lon)),
    ),
    way: nested(3, whole(1, id), tagFields, packed(8, deltas(refs))),
    relation: nested(
      4,
      whole(1, id),
      tagFields,
      packed(
        8,
        members.map(() => 0),
      ),
      packed(9, deltas(members.map(({ ref }) => ref))),
      packed(
        10,
        members.map((member) => ['node', 'way'].indexOf(member.type)),
      ),
    ),
  }[type]!;
  const table = nested(1, ...strings.map((text) => nested(1, Buffer.from(text!))));
  return [...table, ...nested(2, group)];
}

/** One element a block. `spoil` changes a block before it is compressed and gets its checksum. */
export function toPbf(elements: OsmElement[], spoil = (content: number[]) => content) {
  const header = fileBlock('OSMHeader', nested(4, Buffer.from('OsmSchema-V0.6')));
  const blocks = elements.flatMap((one) => fileBlock('OSMData', spoil(blockContent(one))));
  return Buffer.from([...header, ...blocks]);
}
