import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type MetadataTags,
  type Rotation,
} from 'mediabunny';

/** One VP9 key frame of 64 × 48, sky over grass, which every Chromium build can play. */
const FRAME = Buffer.from(
  'gkmDQlAD8AL2FDgkHBjYAAAgQABrCPQH///9Gh////eDOE8pf//nkf+sp+YN4sg//9JT//0lNp0A',
  'base64',
);
const PICTURE = { codec: 'vp09.00.10.08', codedWidth: 64, codedHeight: 48 };
const FRAME_SECONDS = 0.1;

/** 20 ms of silence in Opus, and the header of a mono stream at 48 kHz. */
const SILENCE = Uint8Array.of(0xf8, 0xff, 0xfe);
const OPUS_HEAD = Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1');
const SOUND = { codec: 'opus', numberOfChannels: 1, sampleRate: 48_000, description: OPUS_HEAD };

const CONTAINERS = {
  mp4: () => new Mp4OutputFormat({ fastStart: 'in-memory' }),
  mov: () => new MovOutputFormat({ fastStart: false }),
  webm: () => new WebMOutputFormat(),
};

interface VideoRecipe {
  seconds?: number;
  container?: keyof typeof CONTAINERS;
  rotation?: Rotation;
  tags?: MetadataTags;
  trackTitle?: string;
  /** Pads each frame, to make a large file. */
  frameBytes?: number;
}

/** A playable video with sound, made without an encoder. */
export async function sampleVideo(recipe: VideoRecipe = {}) {
  const { seconds = 2, container = 'mp4', rotation, tags = {}, trackTitle: name } = recipe;
  const frame = Buffer.concat([FRAME], recipe.frameBytes ?? FRAME.length);
  const output = new Output({ format: CONTAINERS[container](), target: new BufferTarget() });
  const picture = new EncodedVideoPacketSource('vp9');
  const sound = new EncodedAudioPacketSource('opus');
  output.addVideoTrack(picture, { rotation, name });
  output.addAudioTrack(sound, { name });
  output.setMetadataTags(tags);
  await output.start();
  for (let tick = 0; tick < seconds * 50; tick++) {
    const at = tick / 50;
    if (tick % 5 === 0) {
      await picture.add(new EncodedPacket(frame, 'key', at, FRAME_SECONDS), {
        decoderConfig: PICTURE,
      });
    }
    await sound.add(new EncodedPacket(SILENCE, 'key', at, 0.02), { decoderConfig: SOUND });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
