import { crc32 } from 'node:zlib';
import { isConfirmed } from '@pet-friends/core/venue-filters';
import type { IndexedVenue, Traits } from '../indexed-venue';

const NO_CHAIN = 0;
/** The lowest bit of a chain's number. */
const HAS_BRAND = 1;
/** One namesake is as likely a coincidence as a branch. */
const LEAST_WITHOUT_BRAND = 2;

/**
 * Branches have one brand in one country or, as many lists name no brands, one name and kind in one
 * region. A checksum stands for that, since a million names would not fit in memory.
 */
export function chainOf({ label, traits, extras: { brand }, hours }: IndexedVenue): number {
  if (traits.category === 'park' || traits.sample) return NO_CHAIN;
  const key = brand
    ? `${hours.country} ${brand}`
    : `${hours.region ?? hours.country} ${traits.kind} ${label.name}`;
  return ((crc32(key.toLowerCase()) & ~HAS_BRAND) | (brand ? HAS_BRAND : 0)) >>> 0;
}

/** Running counts of the real venues that the index holds. */
export class Census {
  venues = 0;
  /** Those whose dog policy is known. */
  known = 0;
  /** By chain, as a signed number, which needs no box. */
  private readonly welcoming = new Map<number, number>();
  /** The few of those that make a hint. Every list looks here, and a small map is the quicker. */
  private readonly hints = new Map<number, number>();

  add(chain: number, { dogPolicy, sample }: Traits, count: 1 | -1): void {
    if (sample) return;
    this.venues += count;
    if (dogPolicy !== 'unknown') this.known += count;
    if (chain === NO_CHAIN || !isConfirmed(dogPolicy)) return;
    const branches = (this.welcoming.get(chain | 0) ?? 0) + count;
    this.welcoming.set(chain | 0, branches);
    if (branches >= (chain & HAS_BRAND ? 1 : LEAST_WITHOUT_BRAND))
      this.hints.set(chain | 0, branches);
    else if (count < 0) this.hints.delete(chain | 0);
  }

  /** How many other branches welcome dogs, where that is worth saying. */
  hintFor(chain: number, { dogPolicy }: Pick<Traits, 'dogPolicy'>): number | undefined {
    return dogPolicy === 'unknown' ? this.hints.get(chain | 0) : undefined;
  }
}
