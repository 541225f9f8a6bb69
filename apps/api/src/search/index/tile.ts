import { EXTENT, Rows, type RowRef } from './rows';
import type { TextStore } from './text-store';
import { chordOf, type Point } from './sphere';
import { WordIndex } from './word-index';

const BLOCK_CAPACITY = 32;
/** A block is a ball (x, y, z and radius) and the row at which it ends. */
const BLOCK_NUMBERS = 5;

export type Axis = 0 | 1 | 2;
const AXES = [0, 1, 2] as const;

function spanOf(refs: RowRef[], axis: Axis): { mean: number; width: number } {
  let [sum, least, most] = [0, Infinity, -Infinity];
  for (const { rows, row } of refs) {
    const value = rows.coordinate(row, axis);
    sum += value;
    if (value < least) least = value;
    if (value > most) most = value;
  }
  return { mean: sum / refs.length, width: most - least };
}

/** Cuts through the venues' mean, across the axis along which they spread most. Not if on one spot. */
export function halve(
  refs: RowRef[],
): { axis: Axis; middle: number; low: RowRef[]; high: RowRef[] } | undefined {
  let [axis, widest] = [0 as Axis, { mean: 0, width: -1 }];
  for (const other of AXES) {
    const span = spanOf(refs, other);
    if (span.width > widest.width) [axis, widest] = [other, span];
  }
  const middle = widest.mean;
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
      const centre = AXES.map((axis) => spanOf(block, axis).mean) as Point;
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
