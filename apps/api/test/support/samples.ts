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
