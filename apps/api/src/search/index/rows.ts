import type { Outline } from '@pet-friends/core/outline';
import type { Extras, Label } from '../indexed-venue';
import { decodeLabel } from './label-code';
import type { TextStore } from './text-store';
import type { Point } from './sphere';

/** A venue as the index takes it in. */
export interface Entry {
  point: Point;
  number: number;
  traitsId: number;
  hoursId: number;
  ratingCount: number;
  chain: number;
  /** How far its outline reaches from its point; 0 without one. */
  extentM: number;
  /** From `encodeLabel`. */
  label: string;
  extras: string;
}

/** The columns of `Rows.fields`. */
export const NUMBER = 0;
export const TRAITS = 1;
export const HOURS = 2;
export const RATING_COUNT = 3;
export const CHAIN = 4;
export const EXTENT = 5;
export const LABEL_BYTES = 6;
const EXTRAS_BYTES = 7;
const ADDRESS = 8;
const FIELD_COUNT = 9;

/** The traits id of a row whose venue has closed or moved. */
export const GONE = 0;

export interface RowRef {
  rows: Rows;
  row: number;
}

/** Venues packed into flat arrays, which cost the garbage collector nothing and scan quickly. */
export class Rows {
  count = 0;
  private readonly points: Float64Array;
  private readonly fields: Uint32Array;

  constructor(
    private readonly capacity: number,
    private readonly texts: TextStore,
  ) {
    const fieldsAt = capacity * 3 * Float64Array.BYTES_PER_ELEMENT;
    const memory = new ArrayBuffer(
      fieldsAt + capacity * FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT,
    );
    this.points = new Float64Array(memory, 0, capacity * 3);
    this.fields = new Uint32Array(memory, fieldsAt);
  }

  get isFull(): boolean {
    return this.count === this.capacity;
  }

  get(row: number, field: number): number {
    return this.fields[field * this.capacity + row] as number;
  }

  set(row: number, field: number, value: number): void {
    this.fields[field * this.capacity + row] = value;
  }

  coordinate(row: number, axis: number): number {
    return this.points[row * 3 + axis] as number;
  }

  pointAt(row: number): Point {
    return [this.coordinate(row, 0), this.coordinate(row, 1), this.coordinate(row, 2)];
  }

  squaredChord(row: number, to: Point): number {
    const dx = this.coordinate(row, 0) - to[0];
    const dy = this.coordinate(row, 1) - to[1];
    const dz = this.coordinate(row, 2) - to[2];
    return dx * dx + dy * dy + dz * dz;
  }

  isGone(row: number): boolean {
    return this.get(row, TRAITS) === GONE;
  }

  prefetchLabel(row: number): void {
    this.texts.prefetch(this.get(row, ADDRESS), this.get(row, LABEL_BYTES));
  }

  firstByteOfLabel(row: number): number {
    return this.texts.firstByte(this.get(row, ADDRESS));
  }

  /** Returns the number of bytes copied. */
  copyLabel(row: number, target: DataView, at: number): number {
    return this.texts.copy(this.get(row, ADDRESS), this.get(row, LABEL_BYTES), target, at);
  }

  labelAt(row: number): Label {
    return decodeLabel(this.labelText(row), this.get(row, NUMBER));
  }

  extrasAt(row: number): Extras {
    const json = this.extrasText(row);
    const none = { otherNames: [], cuisine: null, phone: null };
    return Object.assign(none, json && JSON.parse(`{${json}}`)) as Extras;
  }

  outlineAt(row: number): Outline {
    const { outlines } = this.texts;
    const address = this.get(row, ADDRESS);
    let outline = outlines.get(address);
    if (!outline) outlines.set(address, (outline = this.extrasAt(row).outline as Outline));
    return outline;
  }

  rowOf(number: number): number {
    for (let row = 0; row < this.count; row += 1) {
      if (this.get(row, NUMBER) === number && !this.isGone(row)) return row;
    }
    return -1;
  }

  add(entry: Entry): void {
    const row = this.count++;
    const [address, labelBytes, extrasBytes] = this.texts.put(entry.label, entry.extras);
    this.set(row, ADDRESS, address);
    this.set(row, LABEL_BYTES, labelBytes);
    this.set(row, EXTRAS_BYTES, extrasBytes);
    this.points.set(entry.point, row * 3);
    this.setNumbers(row, entry);
  }

  /** Copies another's row, and returns its own. */
  append({ rows, row }: RowRef): number {
    const own = this.count++;
    for (let axis = 0; axis < 3; axis += 1) {
      this.points[own * 3 + axis] = rows.coordinate(row, axis);
    }
    for (let field = 0; field < FIELD_COUNT; field += 1) this.set(own, field, rows.get(row, field));
    return own;
  }

  /** Overwrites a row if only its numbers differ, as after a rating, and says whether it did. */
  amend(row: number, entry: Entry): boolean {
    // The label holds the position.
    const fits = this.labelText(row) === entry.label && this.extrasText(row) === entry.extras;
    if (fits) this.setNumbers(row, entry);
    return fits;
  }

  private labelText(row: number): string {
    return this.texts.read(this.get(row, ADDRESS), 0, this.get(row, LABEL_BYTES));
  }

  private extrasText(row: number): string {
    const bytes = this.get(row, EXTRAS_BYTES);
    return this.texts.read(this.get(row, ADDRESS), this.get(row, LABEL_BYTES), bytes);
  }

  private setNumbers(row: number, entry: Entry): void {
    this.set(row, NUMBER, entry.number);
    this.set(row, TRAITS, entry.traitsId);
    this.set(row, HOURS, entry.hoursId);
    this.set(row, RATING_COUNT, entry.ratingCount);
    this.set(row, CHAIN, entry.chain);
    this.set(row, EXTENT, entry.extentM);
  }
}
