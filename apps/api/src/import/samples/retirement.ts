import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import type { Version } from '../staging/stage';

const RETIRE_WITHIN_M = 50_000;
const CLUSTER_RADIUS_M = 20_000;

export interface SampleRetirement {
  watch(sample: Version): void;
  noticeRealVenue(position: LatLon): void;
  /** The retired version of each sample that a real venue has come near. */
  versions(): Version[];
}

export function createSampleRetirement(): SampleRetirement {
  // Samples huddle around a few cities, so most venues are ruled out with one distance a city.
  const clusters: { anchor: LatLon; samples: Set<Version> }[] = [];
  const retired: Version[] = [];
  return {
    watch(sample) {
      const { venue } = sample;
      const near = clusters.find(({ anchor }) => metresBetween(anchor, venue) <= CLUSTER_RADIUS_M);
      if (near) near.samples.add(sample);
      else clusters.push({ anchor: venue, samples: new Set([sample]) });
    },
    noticeRealVenue(position) {
      for (const { anchor, samples } of clusters) {
        if (metresBetween(anchor, position) > RETIRE_WITHIN_M + CLUSTER_RADIUS_M) continue;
        for (const sample of samples) {
          if (metresBetween(sample.venue, position) > RETIRE_WITHIN_M) continue;
          samples.delete(sample);
          retired.push({ ...sample, venue: { ...sample.venue, status: 'retired' } });
        }
      }
    },
    versions: () => retired,
  };
}
