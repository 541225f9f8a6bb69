import type { LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import type { Point } from '@/city-map/geometry';
import type { Tags } from '../tags';

/** A way's points, with a gap for each node that lies beyond the extract's edge. */
export type Path = (Point | undefined)[];

export interface OsmMember {
  type: string;
  ref: number;
  role?: string;
  path?: Path;
}

/** An element of any of OpenStreetMap's three formats. Overpass can give a way a position too. */
export interface OsmElement extends Partial<LatLon> {
  type: string;
  id: number;
  tags?: Tags;
  /** A way's nodes. */
  refs?: number[];
  /** Their positions, in a file that gives them on the way. */
  path?: Path;
  members?: OsmMember[];
}

/** What a reader has found since it last yielded. */
export interface OsmBatch {
  elements: OsmElement[];
  /** The area that the file says it covers. */
  bounds?: Bounds;
}

/** A point, unless it is nowhere on Earth. */
export function pointAt(
  lon: number | undefined = NaN,
  lat: number | undefined = NaN,
): Path[number] {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90 ? [lon, lat] : undefined;
}
