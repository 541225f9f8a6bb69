import { openStatus, type VenueSummary } from '@pet-friends/contracts/venues';
import type { OpenState } from '@pet-friends/core/hours';
import { DAY_MS } from '@pet-friends/core/time';
import type { VenueTraits } from '@pet-friends/core/venue-filters';
import type { VenueKind } from '@pet-friends/core/venue-text';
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

/** Opening hours in one time zone. The last verdict holds until the next change. */
export class SharedHours {
  state: OpenState = 'unknown';
  /** Closes the list item. */
  json: Buffer = Buffer.alloc(0);
  private since = Infinity;
  private until = -Infinity;

  constructor(private readonly source: HoursSource) {}

  at(instant: number): this {
    if (instant >= this.since && instant < this.until) return this;
    const open = openStatus.parse(openStatusOf(this.source, instant));
    this.state = open.state;
    this.json = Buffer.from(
      `,${JSON.stringify({ timeZone: this.source.timeZone, open }).slice(1)}`,
    );
    this.since = this.source.openingHours ? instant : -Infinity;
    // With no change in sight, one may still come into sight tomorrow.
    this.until = open.until ? Date.parse(open.until) : instant + DAY_MS;
    return this;
  }
}

/** Gives each distinct value a small number, from 1. */
export class Pool<Value> {
  private readonly ids = new Map<string, number>();
  private readonly values: Value[] = [];

  get lastId(): number {
    return this.values.length;
  }

  idOf(key: string, create: () => Value): number {
    let id = this.ids.get(key);
    if (id === undefined) this.ids.set(key, (id = this.values.push(create())));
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
