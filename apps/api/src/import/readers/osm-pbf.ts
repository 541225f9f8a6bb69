import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './osm';

/** The format's own limit. */
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

/** The library throws from inside its stream's callbacks, which would end the process. */
class PbfParser extends OSMTransform {
  /** The length of the part that the library is waiting for. */
  declare private readonly needed: number;

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      // After a damaged length, the library would gather all the rest of the file.
      if (this.needed > MAX_BLOCK_BYTES) throw new RangeError('block too long');
      super._transform(chunk, encoding, next);
    } catch (cause) {
      next(new Error('a PBF block is damaged, or is not compressed with zlib', { cause }));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (cause) {
      done(new Error('it is cut off in the middle of a PBF block', { cause }));
    }
  }
}

export function scanPbf(path: string): AsyncIterable<OsmElement[]> {
  // A block holds thousands of elements, so few wait at a time. Failures reach the reader's loop.
  const parser = new PbfParser({ withTags: true }, { readableHighWaterMark: 1 });
  return pipeline(createReadStream(path), parser, () => undefined);
}
