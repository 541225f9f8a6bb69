import type { LatLon } from '@pet-friends/core/distance';
import { toScreen, type Point, type Viewport } from './camera';

// What a crowded map has room for. All lengths are points on the screen.

/** Places closer than this would hide each other's pins. */
export const PIN_GAP = 36;
/** A cluster takes in more, so that a dense quarter is a few numbers and not a carpet of them. */
const CLUSTER_REACH = 54;
/** Marks just out of view are kept, so that they slide in with the ground. */
export const MARGIN = 60;
/** Less than this above a card is all needed for the card's own pin. */
const LEAST_HEIGHT_FOR_NOTES = 220;

export type Group<Item> = [Item, ...Item[]];

/** Whether notes and buttons may float over a map whose foot is covered to this height. */
export function hasRoomForNotes({ height }: Viewport, coveredBottom: number): boolean {
  return coveredBottom === 0 || height - coveredBottom >= LEAST_HEIGHT_FOR_NOTES;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** The items in or near the view, each with its spot on the screen. */
export function nearView<Item extends LatLon>(view: Viewport, items: Item[]): [Item, Point][] {
  return items
    .map((item): [Item, Point] => [item, toScreen(view, item)])
    .filter(([, { x }]) => x > -MARGIN && x < view.width + MARGIN)
    .filter(([, { y }]) => y > -MARGIN && y < view.height + MARGIN);
}

/** Groups what would overlap. Each group stands where its first item does. */
export function groupCrowded<Item extends LatLon & { count: number }>(
  view: Viewport,
  items: Item[],
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  let left = nearView(view, items).sort(([a], [b]) => b.count - a.count);
  while (left[0]) {
    const [first, at] = left[0];
    const gapTo = ([, { x, y }]: [Item, Point]): number => Math.hypot(x - at.x, y - at.y);
    const isCrowded = first.count > 1 || left.some((other, i) => i > 0 && gapTo(other) < PIN_GAP);
    const reach = isCrowded ? CLUSTER_REACH : PIN_GAP;
    const joining = left.slice(1).filter((other) => gapTo(other) < reach);
    groups.push([first, ...joining.map(([item]) => item)]);
    left = left.filter((other) => gapTo(other) >= reach);
  }
  return groups;
}

function overlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The items that cover neither what is taken nor each other, earlier ones first. */
export function withRoom<Item>(items: Item[], rectOf: (item: Item) => Rect, taken: Rect[]): Item[] {
  const covered = [...taken];
  return items.filter((item) => {
    const rect = rectOf(item);
    return !covered.some((other) => overlap(rect, other)) && covered.push(rect);
  });
}
