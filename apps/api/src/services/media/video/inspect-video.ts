import { open } from 'node:fs/promises';
import { LIMITS } from '@pet-friends/core/limits';
import { EncodedPacketSink, IsobmffInputFormat, type Input, type InputTrack } from 'mediabunny';
import { RefusedVideo } from './outcome';

/** A camera that is told to stop at 60 s runs a few frames over. */
const SLACK_SECONDS = 0.5;
/** More frames than any camera records in the time allowed. */
const MAX_PACKETS = 500 * LIMITS.videoSeconds;

/** Measures a track by its packets, since a header can claim anything. */
export async function measureTrack(track: InputTrack): Promise<{ packets: number; end: number }> {
  let [packets, bytes, end] = [0, 0, 0];
  const sink = new EncodedPacketSink(track);
  for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
    packets += 1;
    bytes += packet.byteLength;
    end = Math.max(end, packet.timestamp + packet.duration);
    if (end > LIMITS.videoSeconds + SLACK_SECONDS) throw new RefusedVideo('too_long');
    if (packets > MAX_PACKETS || bytes > LIMITS.videoBytes) throw new RefusedVideo('damaged');
  }
  return { packets, end };
}

/** The reader passes a file that was cut off as a shorter clip, so that is checked here. */
export async function isCutOff(input: Input, path: string, end: number): Promise<boolean> {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) return endsWithinMedia(path);
  return ((await input.getDurationFromMetadata()) ?? 0) > end + SLACK_SECONDS;
}

/** An MP4 is a row of boxes, each of which starts with its length and its type. */
async function endsWithinMedia(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(16);
    for (let offset = 0; offset + 8 <= size;) {
      await file.read(header, 0, header.length, offset);
      const short = header.readUInt32BE(0);
      const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short;
      // Zero means "to the end of the file".
      if (length < 8) return false;
      offset += length;
      // Some cameras append data that is no box at all.
      if (offset > size) return ['mdat', 'moof', 'moov'].includes(header.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
