import type { LatLon } from '@pet-friends/core/distance';
import type { Outline } from '@pet-friends/core/outline';
import type { GlyphName } from '@/components/ui/Glyph';
import type { Viewport } from '@/lib/map/camera';
import type { MapArea } from '@/lib/map/geometry';

export interface MapPin extends LatLon {
  id: string;
  /** Written under the pin where there is room. */
  name?: string;
  /** What a screen reader says. */
  label: string;
  colour: string;
  glyph: GlyphName;
}

/** Several venues that are known only by their number. */
export interface MapCluster extends LatLon {
  count: number;
  colour: string;
  glyph: GlyphName;
  /** Points that they all lie between. */
  extent: LatLon[];
}

/** A point that cannot be tapped: the member, or an end of a route. */
export interface MapSpot extends LatLon {
  label: string;
  colour: string;
}

export interface AppMapProps {
  label: string;
  /** What is in view until the member moves the map. */
  area: MapArea;
  /** When it changes, the map comes back to `area` from wherever the member has moved it. */
  areaKey?: string;
  /** Set while `area` is itself away from home, so that the button for going back stays. */
  onRecentre?: () => void;
  /** A picture, which scrolls with the page. */
  isStill?: boolean;
  onView?: (view: Viewport, hasMoved: boolean) => void;
  /** The most wanted first, since a crowded map has room for only some names. */
  pins?: MapPin[];
  clusters?: MapCluster[];
  chosenId?: string;
  /** One pin, several that share a spot, or none for the ground. */
  onPick?: (ids: string[]) => void;
  spots?: MapSpot[];
  /** A recorded route. It is real, so the sample map is never drawn beneath it. */
  route?: LatLon[][];
  outlines?: Outline[];
  /** Adds the amenities, and the key that switches them off. */
  hasKey?: boolean;
  /** How many points of the map's foot something else hides. The chosen pin keeps above them. */
  coveredBottom?: number;
}
