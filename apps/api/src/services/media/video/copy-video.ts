import { open, type FileHandle } from 'node:fs/promises';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { isCutOff, measureTrack } from './inspect-video';
import { RefusedVideo } from './outcome';

interface TrackCopy {
  from: InputTrack;
  /** Seconds. */
  end: number;
  add(packet: EncodedPacket): Promise<void>;
}

async function addPicture(output: Output, from: InputVideoTrack): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await from.getCodec(), await from.getDecoderConfig()];
  if (!codec || !decoderConfig) throw new RefusedVideo('unknown_codec');
  const { packets, end } = await measureTrack(from);
  if (packets === 0) throw new RefusedVideo('damaged');
  const to = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(to, {
    rotation: await from.getRotation(),
    flip: await from.getFlip(),
    maximumPacketCount: packets,
  });
  return { from, end, add: (packet) => to.add(packet, { decoderConfig }) };
}

/** Takes the first sound that an MP4 can hold. Phones add spatial sound as a further track. */
async function addSound(output: Output, tracks: InputAudioTrack[]): Promise<TrackCopy[]> {
  for (const from of tracks) {
    const [codec, decoderConfig] = [await from.getCodec(), await from.getDecoderConfig()];
    if (!codec || !decoderConfig || !output.format.getSupportedCodecs().includes(codec)) continue;
    const { packets, end } = await measureTrack(from);
    if (packets === 0) continue;
    const to = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(to, { maximumPacketCount: packets });
    return [{ from, end, add: (packet) => to.add(packet, { decoderConfig }) }];
  }
  return [];
}

/** Copies in order of time, so that a player finds picture and sound side by side. */
async function copyPackets(tracks: TrackCopy[]): Promise<void> {
  const readers = await Promise.all(
    tracks.map(async ({ from, add }) => {
      const sink = new EncodedPacketSink(from);
      return { sink, add, next: await sink.getFirstKeyPacket() };
    }),
  );
  for (;;) {
    const [earliest] = readers
      .filter(({ next }) => next)
      .sort((one, other) => (one.next?.timestamp ?? 0) - (other.next?.timestamp ?? 0));
    if (!earliest?.next) return;
    await earliest.add(earliest.next);
    earliest.next = await earliest.sink.getNextPacket(earliest.next);
  }
}

/** mediabunny's own file target overlooks a short write, which is how a full disk first shows. */
function targetFor(file: FileHandle): StreamTarget {
  const writable = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let done = 0; done < data.length;) {
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
      }
    },
  });
  return new StreamTarget(writable, { chunked: true });
}

/**
 * Copies the packets of picture and sound into a new MP4, and nothing else but the rotation.
 * mediabunny's `Conversion` would bring tags and track titles along.
 */
export async function copyVideo(source: string, target: string): Promise<{ aspectRatio: number }> {
  const formats = [MP4, QTFF, WEBM, MATROSKA];
  const input = new Input({ source: new FilePathSource(source), formats });
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw new RefusedVideo('unknown_codec');
  const aspectRatio = (await picture.getDisplayWidth()) / (await picture.getDisplayHeight());
  if (!(aspectRatio > 0 && Number.isFinite(aspectRatio))) throw new RefusedVideo('damaged');

  const file = await open(target, 'w');
  // With the index at the front, playing starts before the whole file has arrived.
  const format = new Mp4OutputFormat({ fastStart: 'reserve' });
  const output = new Output({ format, target: targetFor(file) });
  const tracks = [
    await addPicture(output, picture),
    ...(await addSound(output, await input.getAudioTracks())),
  ];
  if (await isCutOff(input, source, Math.max(...tracks.map(({ end }) => end)))) {
    throw new RefusedVideo('damaged');
  }
  await output.start();
  await copyPackets(tracks);
  await output.finalize();
  await file.sync();
  await file.close();
  return { aspectRatio };
}
