import type { Bounds, TileProperties } from '@pet-friends/core/map-tiles';
import Pbf from 'pbf';
import { overlaps, toUnits, UNITS_PER_DEGREE, type Line, type Polygon } from './geometry';

// A bundle holds neighbouring features of one layer. One R-tree row for each feature would take
// longer to write than all the rest of an import.

export interface MapFeature extends TileProperties {
  /** Higher ranks come first in a tile. */
  rank: number;
  bounds: Bounds;
  /** An area's polygons. Lines are one part, and a point is one line of one point. */
  parts: Polygon[];
}

const LEVELS = [undefined, 'bridge', 'tunnel'] as const;

function writeFeature({ bounds, kind, name, level, rank, parts }: MapFeature, out: Pbf): void {
  for (const edge of bounds) out.writeSFixed32(toUnits(edge));
  out.writeString(kind);
  out.writeString(name ?? '');
  out.writeVarint(LEVELS.indexOf(level));
  out.writeFloat(rank);
  let x = toUnits(bounds[0]);
  let y = toUnits(bounds[1]);
  out.writeVarint(parts.length);
  for (const part of parts) {
    out.writeVarint(part.length);
    for (const line of part) {
      out.writeVarint(line.length);
      for (const point of line) {
        out.writeSVarint(-x + (x = toUnits(point[0])));
        out.writeSVarint(-y + (y = toUnits(point[1])));
      }
    }
  }
}

export function addToBundle(bundle: Pbf, feature: MapFeature): void {
  bundle.writeRawMessage(writeFeature, feature);
}

function readList<Item>(from: Pbf, readItem: () => Item): Item[] {
  const items: Item[] = [];
  for (let left = from.readVarint(); left > 0; left--) items.push(readItem());
  return items;
}

function readFeature(from: Pbf, bounds: Bounds, onlyNamed: boolean): MapFeature | undefined {
  const kind = from.readString();
  const name = from.readString() || undefined;
  if (onlyNamed && !name) return undefined;
  const level = LEVELS[from.readVarint()];
  const rank = from.readFloat();
  let x = toUnits(bounds[0]);
  let y = toUnits(bounds[1]);
  const readLine = (): Line =>
    readList(from, () => [
      (x += from.readSVarint()) / UNITS_PER_DEGREE,
      (y += from.readSVarint()) / UNITS_PER_DEGREE,
    ]);
  return { kind, name, level, rank, bounds, parts: readList(from, () => readList(from, readLine)) };
}

/** The bundle's features that reach into these bounds. */
export function readBundle(bundle: Uint8Array, within: Bounds, onlyNamed: boolean): MapFeature[] {
  const from = new Pbf(bundle);
  const readEdge = (): number => from.readSFixed32() / UNITS_PER_DEGREE;
  const features: MapFeature[] = [];
  while (from.pos < from.length) {
    const end = from.readVarint() + from.pos;
    const bounds: Bounds = [readEdge(), readEdge(), readEdge(), readEdge()];
    const feature = overlaps(bounds, within) && readFeature(from, bounds, onlyNamed);
    if (feature) features.push(feature);
    from.pos = end;
  }
  return features;
}
