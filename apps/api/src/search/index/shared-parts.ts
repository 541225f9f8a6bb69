import { openStatus, type VenueSummary } from '@pet-friends/contracts/venues';
import type { OpenState } from '@pet-friends/core/hours';
import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import type { VenueTraits } from '@pet-friends/core/venue-filters';
import type { VenueKind } from '@pet-friends/core/venue-text';
import { LRUCache } from 'lru-cache';
import type { HoursSource } from '../hours/schedule';
import { openStatusOf } from '../hours/venue-hours';

// What many venues have in common is kept once, with its piece of their list items.

export interface Traits
  extends VenueTraits, Pick<VenueSummary, 'category' | 'petFriendly' | 'sample'> {
  kind: VenueKind;
  isOnCall: boolean;
  /** Ends with `"distanceM":`. */
  json: Buffer;
}

const NO_VERDICT: Buffer = Buffer.alloc(0);
// Far fewer verdicts are in force than there are opening hours.
const verdicts = new LRUCache<string, Buffer>({
  max: 5000,
  memoMethod: (json) => Buffer.from(json),
});

/** Opening hours in one time zone. The last verdict holds until the next change. */
export class SharedHours {
  state: OpenState = 'unknown';
  /** Closes the list item. */
  json = NO_VERDICT;
  // In whole minutes, as every change is.
  private since = 0;
  private until = 0;

  constructor(private readonly source: HoursSource) {}

  at(instant: number): this {
    const minute = Math.floor(instant / MINUTE_MS);
    if (minute >= this.since && minute < this.until) return this;
    const { timeZone, openingHours } = this.source;
    const open = openStatus.parse(openStatusOf(this.source, instant));
    this.state = open.state;
    this.json = verdicts.memo(`,${JSON.stringify({ timeZone, open }).slice(1)}`);
    this.since = openingHours ? minute : 0;
    // With no change in sight, one may still come into sight tomorrow.
    this.until = Math.floor((open.until ? Date.parse(open.until) : instant + DAY_MS) / MINUTE_MS);
    return this;
  }
}

/** Gives each distinct value a small number, from 1. Its key has two parts, to save joining them. */
export class Pool<Value> {
  private readonly ids = new Map<string, Map<string | number, number>>();
  private readonly values: Value[] = [];

  get lastId(): number {
    return this.values.length;
  }

  idOf(group: string, key: string | number, create: () => Value): number {
    let ids = this.ids.get(group);
    if (!ids) this.ids.set(group, (ids = new Map()));
    let id = ids.get(key);
    if (id === undefined) ids.set(key, (id = this.values.push(create())));
    return id;
  }

  get(id: number): Value {
    return this.values[id - 1] as Value;
  }
}

export interface Pools {
  traits: Pool<Traits>;
  hours: Pool<SharedHours>;
}
