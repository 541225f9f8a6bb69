import { Cell, type TileVisitor } from './cell';
import { widened, type Point } from './sphere';

/** The side of a cube on the unit sphere: about 200 km. */
const SIDE = 1 / 32;
const STEPS = 2 / SIDE + 1;

function stepOf(coordinate: number): number {
  return Math.floor((Math.min(1, Math.max(-1, coordinate)) + 1) / SIDE);
}

function keyOf(x: number, y: number, z: number): number {
  return (x * STEPS + y) * STEPS + z;
}

function squaredGap(coordinate: number, step: number): number {
  const start = step * SIDE - 1;
  return Math.max(0, start - coordinate, coordinate - start - SIDE) ** 2;
}

/** The world as a grid of cubes, with a tree of tiles in each cube that has venues. */
export class Globe {
  private readonly cubes = new Map<number, Cell>();
  private extentM = 0;

  leafFor(point: Point, extentM: number): Cell {
    this.extentM = Math.max(this.extentM, extentM);
    const key = keyOf(stepOf(point[0]), stepOf(point[1]), stepOf(point[2]));
    let cube = this.cubes.get(key);
    if (!cube) this.cubes.set(key, (cube = new Cell()));
    return cube.leafFor(point, extentM);
  }

  /** Visits the tiles within reach of a point, nearer ones roughly first. */
  visitFrom(origin: Point, visitor: TileVisitor): void {
    const [x, y, z] = origin;
    const chord = Math.sqrt(widened(visitor.reach, this.extentM));
    const near: { cube: Cell; gaps: Point; gap: number }[] = [];
    for (let i = stepOf(x - chord); i <= stepOf(x + chord); i += 1) {
      for (let j = stepOf(y - chord); j <= stepOf(y + chord); j += 1) {
        for (let k = stepOf(z - chord); k <= stepOf(z + chord); k += 1) {
          const cube = this.cubes.get(keyOf(i, j, k));
          if (!cube) continue;
          const gaps: Point = [squaredGap(x, i), squaredGap(y, j), squaredGap(z, k)];
          near.push({ cube, gaps, gap: gaps[0] + gaps[1] + gaps[2] });
        }
      }
    }
    near.sort((a, b) => a.gap - b.gap);
    for (const { cube, gaps } of near) cube.visitFrom(origin, visitor, gaps);
  }
}
