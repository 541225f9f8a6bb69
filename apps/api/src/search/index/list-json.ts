import type { Hit } from './collectors';
import { HOURS, JSON_BYTES, RATING_COUNT, TRAITS } from './rows';
import type { Pools } from './shared-parts';

const OPENING = Buffer.from('{"venues":[');
const RATING_COUNT_KEY = Buffer.from(',"ratingCount":');
const COMMA = 0x2c;
const ZERO = 0x30;
/** More than the shared pieces and the numbers of one list item take. */
const ITEM_ROOM = 400;
const SLAB_BYTES = 256 * 1024;

// Replies are cut one after another from a slab, which saves allocating each.
let slab = Buffer.alloc(0);
let end = 0;

function writeBytes(bytes: Uint8Array): void {
  slab.set(bytes, end);
  end += bytes.length;
}

function writeWholeNumber(value: number): void {
  if (value >= 10) writeWholeNumber(Math.floor(value / 10));
  slab[end++] = ZERO + (value % 10);
}

/** A page of `GET /venues`, joined from prepared pieces. */
export function listJson(
  hits: Hit[],
  rest: { closeMatches: boolean; nextCursor: string | null },
  pools: Pools,
  at: number,
): Buffer {
  const closing = `],${JSON.stringify(rest).slice(1)}`;
  let room = OPENING.length + closing.length;
  for (const { rows, row } of hits) room += rows.get(row, JSON_BYTES) + ITEM_ROOM;
  if (end + room > slab.length)
    [slab, end] = [Buffer.allocUnsafeSlow(Math.max(room, SLAB_BYTES)), 0];

  const start = end;
  writeBytes(OPENING);
  for (const { rows, row, millimetres } of hits) {
    if (end > start + OPENING.length) slab[end++] = COMMA;
    end += rows.copyJson(row, slab, end);
    writeBytes(RATING_COUNT_KEY);
    writeWholeNumber(rows.get(row, RATING_COUNT));
    writeBytes(pools.traits.get(rows.get(row, TRAITS)).json);
    writeWholeNumber(Math.round(millimetres / 1000));
    writeBytes(pools.hours.get(rows.get(row, HOURS)).at(at).json);
  }
  end += slab.write(closing, end);
  return slab.subarray(start, end);
}
