import type { LatLon } from '@pet-friends/core/distance';
import type { GlyphName } from '@/components/ui/Glyph';
import type { MapArea, Viewport } from '@/lib/map/geometry';

export interface MapPlace extends LatLon {
  id: string;
  /** What a screen reader says. */
  label: string;
  colour: string;
  glyph: GlyphName;
}

export type PinLook = 'dot' | 'pin' | 'chosen';

/** A point that cannot be tapped: the member, or an end of a route. */
export interface MapSpot extends LatLon {
  label: string;
  colour: string;
}

/** What the phone's and the browser's map both draw. */
export interface CanvasProps {
  area: MapArea;
  /** Keeps `area` in view. It is off once the member has moved the map. */
  isFollowing: boolean;
  /** A picture, which scrolls with the page. */
  isStill: boolean;
  pins: { place: MapPlace; look: PinLook }[];
  spots: MapSpot[];
  lines: LatLon[][];
  /** The centre of the distance rings on the browser's plain ground. */
  ringsAround: LatLon | undefined;
  /** A place's id, or `null` for the ground. */
  onPick: (id: string | null) => void;
  onView: (viewport: Viewport, isByMember: boolean) => void;
}
