import type { DogFields } from '@pet-friends/contracts/dogs';
import sharp from 'sharp';

export function sampleDog(changes: Partial<DogFields> = {}): DogFields {
  return {
    name: 'Rex',
    breed: 'Beagle',
    birthDate: '2022-05-14',
    size: 'medium',
    energy: 'high',
    bio: '',
    photoKeys: [],
    ...changes,
  };
}

export function samplePhoto(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#c98a3b' } })
    .jpeg()
    .toBuffer();
}

/** A whole JPEG whose scan header ends in three zeros, as some Samsung phones write it. */
export async function photoWithOddScanHeader() {
  const photo = await samplePhoto(2000, 2000);
  const scanHeader = photo.indexOf(Uint8Array.of(0xff, 0xda));
  const end = scanHeader + 2 + photo.readUInt16BE(scanHeader + 2);
  return photo.fill(0, end - 3, end);
}
