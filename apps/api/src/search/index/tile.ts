import { EXTENT, Rows, type RowRef } from './rows';
import type { TextStore } from './text-store';
import { chordOf, type Point } from './sphere';
import { WordIndex } from './word-index';

const BLOCK_CAPACITY = 32;
/** A block is a ball (x, y, z and radius) and the row at which it ends. */
const BLOCK_NUMBERS = 5;

export type Axis = 0 | 1 | 2;
const AXES = [0, 1, 2] as const;

/** The venues' mean, and how far they spread along each axis. */
function spreadOf(refs: RowRef[]): { mean: Point; widths: Point } {
  const sums: Point = [0, 0, 0];
  const least: Point = [Infinity, Infinity, Infinity];
  const most: Point = [-Infinity, -Infinity, -Infinity];
  for (const { rows, row } of refs) {
    for (let axis = 0; axis < 3; axis += 1) {
      const value = rows.coordinate(row, axis);
      sums[axis as Axis] += value;
      if (value < least[axis as Axis]) least[axis] = value;
      if (value > most[axis as Axis]) most[axis] = value;
    }
  }
  return {
    mean: AXES.map((axis) => sums[axis] / refs.length) as Point,
    widths: AXES.map((axis) => most[axis] - least[axis]) as Point,
  };
}

/** Cuts through the venues' mean, across the axis along which they spread most. Not if on one spot. */
export function halve(
  refs: RowRef[],
): { axis: Axis; middle: number; low: RowRef[]; high: RowRef[] } | undefined {
  const { mean, widths } = spreadOf(refs);
  const axis = widths.indexOf(Math.max(...widths)) as Axis;
  const middle = mean[axis];
  const [low, high]: [RowRef[], RowRef[]] = [[], []];
  for (const ref of refs) (ref.rows.coordinate(ref.row, axis) < middle ? low : high).push(ref);
  return low.length > 0 && high.length > 0 ? { axis, middle, low, high } : undefined;
}

function blocksOf(refs: RowRef[]): RowRef[][] {
  const halves = refs.length > BLOCK_CAPACITY && halve(refs);
  return halves ? [...blocksOf(halves.low), ...blocksOf(halves.high)] : [refs];
}

/** Some hundred neighbouring venues with their words. Its rows lie in blocks of closer neighbours. */
export class Tile {
  readonly rows: Rows;
  readonly blockCount: number;
  /** The most that an outline here reaches from its venue's point. */
  readonly extentM: number = 0;
  private readonly blocks: number[] = [];
  private wordIndex: WordIndex | undefined = undefined;

  /** Takes copies of these venues. */
  constructor(refs: RowRef[], texts: TextStore) {
    const blocks = blocksOf(refs);
    const rows = (this.rows = new Rows(refs.length, texts));
    this.blockCount = blocks.length;
    for (const block of blocks) {
      const centre = spreadOf(block).mean;
      let radius = 0;
      for (const ref of block) {
        const row = rows.append(ref);
        const extentM = rows.get(row, EXTENT);
        radius = Math.max(radius, Math.sqrt(rows.squaredChord(row, centre)) + chordOf(extentM));
        this.extentM = Math.max(this.extentM, extentM);
      }
      this.blocks.push(...centre, radius, rows.count);
    }
  }

  /** Built at the first call. */
  words(): WordIndex {
    return (this.wordIndex ??= new WordIndex(this.rows));
  }

  /** The row at which a block starts, and so the one before it ends. */
  startOf(block: number): number {
    return block === 0 ? 0 : (this.blocks[block * BLOCK_NUMBERS - 1] as number) | 0;
  }

  /** No venue of a block, nor its outline, is nearer to a point than this chord. */
  gapTo(block: number, point: Point): number {
    const { blocks } = this;
    const at = block * BLOCK_NUMBERS;
    const dx = (blocks[at] as number) - point[0];
    const dy = (blocks[at + 1] as number) - point[1];
    const dz = (blocks[at + 2] as number) - point[2];
    return Math.sqrt(dx * dx + dy * dy + dz * dz) - (blocks[at + 3] as number);
  }
}
