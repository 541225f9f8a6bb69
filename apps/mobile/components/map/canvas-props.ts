import type { LatLon } from '@pet-friends/core/distance';
import type { ReactNode } from 'react';
import { size } from '@/theme/tokens';
import type { Camera, Size, Viewport } from '@/lib/map/camera';

/** Anything that stands on the ground and keeps its size: a pin, a name, the member. */
export interface Mark extends LatLon, Size {
  /** A phone draws a mark once, so the key changes whenever the look does. */
  key: string;
  /** Higher ones lie over lower ones. */
  layer: number;
  /** For a name: its top edge is at the position, and so many points are left free for the pin. */
  hangsBy?: number;
  /** What a screen reader says. Without one, it passes the mark over. */
  label?: string;
  onPress?: () => void;
  view: ReactNode;
}

/** The box that a mark is drawn in: a thumb's size, where it can be tapped. */
export function boxOf({ width, height, onPress }: Mark): Size {
  const least = onPress ? size.target : 0;
  return { width: Math.max(least, width), height: Math.max(least, height) };
}

/** What the phone's and the browser's map both draw. */
export interface CanvasProps {
  /** The map glides there whenever it changes. */
  view: Viewport;
  /** A picture, which scrolls with the page. */
  isStill: boolean;
  marks: Mark[];
  lines: LatLon[][];
  /** The rings that bound parks. */
  outlines: LatLon[][];
  withSample: boolean;
  /** How many points of the map's foot something else hides. */
  coveredBottom: number;
  onPressGround: () => void;
  /** Where the member has left the map. */
  onMove: (camera: Camera) => void;
}
