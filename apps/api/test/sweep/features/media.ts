import { mediaEndpoints } from '@pet-friends/contracts/media';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = ({ owner }) => [
  exercise(mediaEndpoints.pass),
  exercise(mediaEndpoints.upload, async ({ photo }) => ({ file: await photo() })),
  exercise(mediaEndpoints.download, async () => ({
    params: { key: await owner.uploadPhoto() },
    query: { size: 'thumb' as const },
  })),
];
