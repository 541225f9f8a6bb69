import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { promisify } from 'node:util';
import { constants, inflate } from 'node:zlib';
import Pbf from 'pbf';
import { excerptOf } from '../tags';
import type { OsmBatch } from './osm-element';
import { readDataBlock, readHeaderBlock } from './osm-pbf-block';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays'];
/** So many blocks are inflated on other threads while one is being read. */
const BLOCKS_AHEAD = 3;

const inflateAsync = promisify(inflate);

interface PackedBlock {
  raw?: Uint8Array;
  zlib?: Uint8Array;
  /** What the file says that it inflates to. */
  size: number;
}

interface FileBlock {
  type: string;
  /** Undefined if it cannot be unpacked. */
  content: Promise<Uint8Array | undefined>;
}

function damaged(cause?: unknown): Error {
  return new Error('a PBF block is damaged, or is not compressed with zlib', { cause });
}

function decoding<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw damaged(cause);
  }
}

async function unpack(blob: Buffer): Promise<Uint8Array | undefined> {
  const { raw, size, zlib } = new Pbf(blob).readFields<PackedBlock>(
    (field, data, from) => {
      if (field === 1) data.raw = from.readBytes();
      else if (field === 2) data.size = from.readVarint();
      else if (field === 3) data.zlib = from.readBytes();
    },
    { size: 0 },
  );
  // With room for the whole block, inflating never has to wait for this thread.
  const chunkSize = Math.min(size, MAX_BLOCK_BYTES) + constants.Z_DEFAULT_CHUNK;
  return zlib ? inflateAsync(zlib, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize }) : raw;
}

function* readFileBlocks(file: number): Generator<FileBlock> {
  const { size } = fstatSync(file);
  let position = 0;
  function take(length: number, limit: number): Buffer {
    if (!(length > 0 && length <= limit)) throw damaged();
    if (position + length > size) throw new Error('it is cut off in the middle of a PBF block');
    const buffer = Buffer.alloc(length);
    readSync(file, buffer, 0, length, position);
    position += length;
    return buffer;
  }

  while (position < size) {
    const header = take(take(4, 4).readUInt32BE(), MAX_HEADER_BYTES);
    const { type, length } = decoding(() =>
      new Pbf(header).readFields(
        (field, into, from) => {
          if (field === 1) into.type = from.readString();
          else if (field === 3) into.length = from.readVarint();
        },
        { type: '', length: 0 },
      ),
    );
    yield { type, content: unpack(take(length, MAX_BLOCK_BYTES)).catch(() => undefined) };
  }
}

function* readBlock(type: string, bytes: Uint8Array | undefined): Generator<OsmBatch> {
  if (bytes && type === 'OSMData') {
    try {
      return yield* readDataBlock(bytes);
    } catch (cause) {
      throw damaged(cause);
    }
  }
  if (!bytes || type !== 'OSMHeader') throw damaged();
  const { bounds, required } = decoding(() => readHeaderBlock(bytes));
  const unknown = required.find((feature) => !KNOWN_FEATURES.includes(feature));
  if (unknown !== undefined) {
    throw new Error(`it is not an ordinary extract: it needs "${excerptOf(unknown)}"`);
  }
  yield { elements: [], bounds };
}

export async function* scanPbf(path: string): AsyncGenerator<OsmBatch> {
  const file = openSync(path, 'r');
  try {
    const waiting: FileBlock[] = [];
    for (const block of readFileBlocks(file)) {
      waiting.push(block);
      const due = waiting.length > BLOCKS_AHEAD && waiting.shift();
      if (due) yield* readBlock(due.type, await due.content);
    }
    for (const { type, content } of waiting) yield* readBlock(type, await content);
  } finally {
    closeSync(file);
  }
}
