import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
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
const INFLATING = { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 1024 * 1024 };

const inflateAsync = promisify(inflate);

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
  const { raw, zlib } = new Pbf(blob).readFields<{ raw?: Uint8Array; zlib?: Uint8Array }>(
    (field, data, from) => {
      if (field === 1) data.raw = from.readBytes();
      else if (field === 3) data.zlib = from.readBytes();
    },
    {},
  );
  return zlib ? inflateAsync(zlib, INFLATING) : raw;
}

async function* readFileBlocks(file: FileHandle): AsyncGenerator<FileBlock> {
  const { size } = await file.stat();
  let position = 0;
  async function take(length: number, limit: number): Promise<Buffer> {
    if (!(length > 0 && length <= limit)) throw damaged();
    if (position + length > size) throw new Error('it is cut off in the middle of a PBF block');
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
    position += length;
    return buffer;
  }

  while (position < size) {
    const header = await take((await take(4, 4)).readUInt32BE(), MAX_HEADER_BYTES);
    const { type, length } = decoding(() =>
      new Pbf(header).readFields(
        (field, into, from) => {
          if (field === 1) into.type = from.readString();
          else if (field === 3) into.length = from.readVarint();
        },
        { type: '', length: 0 },
      ),
    );
    yield { type, content: unpack(await take(length, MAX_BLOCK_BYTES)).catch(() => undefined) };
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
  const file = await open(path);
  try {
    const waiting: FileBlock[] = [];
    for await (const block of readFileBlocks(file)) {
      waiting.push(block);
      const due = waiting.length > BLOCKS_AHEAD && waiting.shift();
      if (due) yield* readBlock(due.type, await due.content);
    }
    for (const { type, content } of waiting) yield* readBlock(type, await content);
  } finally {
    await file.close();
  }
}
