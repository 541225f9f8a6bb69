import type { Hit } from './collectors';
import type { Holdings } from './holdings';
import { AFTER_NUMBER, BEFORE_NUMBER } from './label-code';
import { CHAIN, HOURS, LABEL_BYTES, NUMBER, RATING_COUNT, TRAITS, type Rows } from './rows';
import { traitsJson } from './traits-table';

const ID_START = Buffer.from(BEFORE_NUMBER);
const ID_END = Buffer.from(AFTER_NUMBER);
const BRANCHES_KEY = Buffer.from(',"welcomingBranches":');
const COMMA = 0x2c;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
const ZERO = 0x30;
/** More than the keys and numbers of one list item take. */
const ITEM_ROOM = 128;

// Every list is written here, which stays in the processor's cache.
let slab = Buffer.alloc(0);
let view: DataView = new DataView(slab.buffer);
let end = 0;

function makeRoom(bytes: number): void {
  if (end + bytes <= slab.length) return;
  const written = slab.subarray(0, end);
  slab = Buffer.allocUnsafeSlow(2 * (end + bytes));
  view = new DataView(slab.buffer);
  written.copy(slab);
}

function writeText(text: string): void {
  // A UTF-16 unit takes at most three bytes.
  makeRoom(3 * text.length);
  end += slab.write(text, end);
}

function writeBytes(bytes: Uint8Array): void {
  slab.set(bytes, end);
  end += bytes.length;
}

function writeWholeNumber(value: number): void {
  if (value >= 10) writeWholeNumber(Math.floor(value / 10));
  slab[end++] = ZERO + (value % 10);
}

function writeLabel(rows: Rows, row: number): void {
  if (rows.firstByteOfLabel(row) !== OPENING_BRACE) {
    writeBytes(ID_START);
    writeWholeNumber(rows.get(row, NUMBER));
    writeBytes(ID_END);
  }
  end += rows.copyLabel(row, view, end);
}

/** A list of `listedVenue` between two texts, joined from prepared pieces. Good until the next call. */
export function listJson(
  before: string,
  hits: Omit<Hit, 'number'>[],
  after: string,
  { traits, hours, census }: Holdings,
  at: number,
): Buffer {
  end = 0;
  writeText(`${before}[`);
  // The pieces lie all over memory. Asked for in short loops, they are fetched side by side.
  for (const { rows, row } of hits) rows.prefetchLabel(row);
  for (const { rows, row } of hits) traits.prefetchJson(rows.get(row, TRAITS));
  const hoursJsons = hits.map(({ rows, row }) => hours.jsonAt(rows.get(row, HOURS), at));
  hits.forEach(({ rows, row, millimetres }, index) => {
    const traitsId = rows.get(row, TRAITS);
    const traitsBytes = traits.jsonBytes(traitsId);
    const hoursJson = hoursJsons[index] as Buffer;
    const seasonal = traitsBytes === 0 ? traits.at(traitsId, at) : undefined;
    const branches = census.hintFor(rows.get(row, CHAIN), seasonal ?? traits.get(traitsId));
    const seasonalJson = seasonal && Buffer.from(traitsJson(seasonal));
    const bytes = rows.get(row, LABEL_BYTES) + (seasonalJson?.length ?? traitsBytes);
    makeRoom(bytes + hoursJson.length + ITEM_ROOM);
    if (index > 0) slab[end++] = COMMA;
    writeLabel(rows, row);
    if (seasonalJson) writeBytes(seasonalJson);
    else end += traits.copyJson(traitsId, view, end);
    writeWholeNumber(Math.round(millimetres / 1000));
    writeBytes(hoursJson);
    writeWholeNumber(rows.get(row, RATING_COUNT));
    if (branches) {
      writeBytes(BRANCHES_KEY);
      writeWholeNumber(branches);
    }
    slab[end++] = CLOSING_BRACE;
  });
  writeText(`]${after}`);
  return slab.subarray(0, end);
}
