import type { Point } from './sphere';

/** A venue as the index takes it in. */
export interface Entry {
  point: Point;
  number: number;
  traitsId: number;
  hoursId: number;
  ratingCount: number;
  /** The part of its list item that it shares with no other venue. */
  json: string;
  /** Its name's words, a tab, and its other words. */
  words: string;
}

/** The columns of `Rows.fields`. */
export const NUMBER = 0;
export const TRAITS = 1;
export const HOURS = 2;
export const RATING_COUNT = 3;
const JSON_END = 4;
const WORDS_END = 5;
const FIELD_COUNT = 6;

/** The traits id of a row whose venue has closed or moved. */
export const GONE = 0;

const USUAL_BYTES = 220;

/** Venues packed into flat arrays, which cost the garbage collector nothing and scan quickly. */
export class Rows {
  count = 0;
  points: Float64Array;
  bytes: Buffer;
  private fields: Uint32Array;

  constructor(capacity: number, byteCapacity = capacity * USUAL_BYTES) {
    this.points = new Float64Array(capacity * 3);
    this.fields = new Uint32Array(capacity * FIELD_COUNT);
    this.bytes = Buffer.allocUnsafeSlow(byteCapacity);
  }

  get(row: number, field: number): number {
    return this.fields[row * FIELD_COUNT + field] as number;
  }

  set(row: number, field: number, value: number): void {
    this.fields[row * FIELD_COUNT + field] = value;
  }

  coordinate(row: number, axis: number): number {
    return this.points[row * 3 + axis] as number;
  }

  pointAt(row: number): Point {
    return [this.coordinate(row, 0), this.coordinate(row, 1), this.coordinate(row, 2)];
  }

  jsonStart(row: number): number {
    return row === 0 ? 0 : this.get(row - 1, WORDS_END);
  }

  jsonEnd(row: number): number {
    return this.get(row, JSON_END);
  }

  wordsAt(row: number): string {
    return this.bytes.toString('utf8', this.jsonEnd(row), this.get(row, WORDS_END));
  }

  rowOf(number: number): number {
    for (let row = 0; row < this.count; row += 1) {
      if (this.get(row, NUMBER) === number && this.get(row, TRAITS) !== GONE) return row;
    }
    return -1;
  }

  add({ point, number, traitsId, hoursId, ratingCount, json, words }: Entry): void {
    // A UTF-16 unit takes at most three bytes.
    const start = this.makeRoom(3 * (json.length + words.length));
    const jsonEnd = start + this.bytes.write(json, start);
    const wordsEnd = jsonEnd + this.bytes.write(words, jsonEnd);
    this.append(point, [number, traitsId, hoursId, ratingCount, jsonEnd, wordsEnd]);
  }

  copyFrom(source: Rows, row: number): void {
    const from = source.jsonStart(row);
    const to = source.get(row, WORDS_END);
    const start = this.makeRoom(to - from);
    source.bytes.copy(this.bytes, start, from, to);
    this.append(source.pointAt(row), [
      source.get(row, NUMBER),
      source.get(row, TRAITS),
      source.get(row, HOURS),
      source.get(row, RATING_COUNT),
      start + source.jsonEnd(row) - from,
      start + to - from,
    ]);
  }

  /** Overwrites a row if only its numbers differ, as after a rating, and says whether it did. */
  amend(row: number, entry: Entry): boolean {
    const fits =
      this.pointAt(row).every((value, axis) => value === entry.point[axis]) &&
      this.bytes.toString('utf8', this.jsonStart(row), this.jsonEnd(row)) === entry.json &&
      this.wordsAt(row) === entry.words;
    if (!fits) return false;
    this.set(row, TRAITS, entry.traitsId);
    this.set(row, HOURS, entry.hoursId);
    this.set(row, RATING_COUNT, entry.ratingCount);
    return true;
  }

  /** Gives back the room that was kept for more rows. */
  trim(): void {
    this.resizeRows(this.count);
    this.resizeBytes(this.jsonStart(this.count));
  }

  private append(point: Point, fields: number[]): void {
    for (let axis = 0; axis < 3; axis += 1) {
      this.points[this.count * 3 + axis] = point[axis] as number;
    }
    fields.forEach((value, field) => this.set(this.count, field, value));
    this.count += 1;
  }

  /** Returns where the next row's bytes go. */
  private makeRoom(byteCount: number): number {
    const start = this.jsonStart(this.count);
    if (this.count * 3 === this.points.length) this.resizeRows(Math.ceil(this.count * 1.3) + 16);
    if (start + byteCount > this.bytes.length) {
      this.resizeBytes(Math.ceil((start + byteCount) * 1.3));
    }
    return start;
  }

  private resizeRows(capacity: number): void {
    const { points, fields, count } = this;
    this.points = new Float64Array(capacity * 3);
    this.points.set(points.subarray(0, count * 3));
    this.fields = new Uint32Array(capacity * FIELD_COUNT);
    this.fields.set(fields.subarray(0, count * FIELD_COUNT));
  }

  private resizeBytes(capacity: number): void {
    const { bytes } = this;
    this.bytes = Buffer.allocUnsafeSlow(capacity);
    bytes.copy(this.bytes, 0, 0, this.jsonStart(this.count));
  }
}
