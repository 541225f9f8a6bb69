import { openStatus, venueTraits } from '@pet-friends/contracts/venue-cards';
import type { OpenState } from '@pet-friends/core/hours';
import { inSeason } from '@pet-friends/core/in-season';
import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { VenueHours } from '../hours/venue-hours';
import type { Traits } from '../indexed-venue';

// What many venues have in common is kept once, with its piece of their list items.

const allowTraits = z.compile(venueTraits);
const allowStatus = z.compile(openStatus);

export class SharedTraits {
  /** Ends with `"distanceM":`. */
  readonly json: Buffer;
  private lastInSeason: { at: number; shared: SharedTraits } | undefined = undefined;

  /** `timeZone` is that of its dog seasons, and empty without any. */
  constructor(
    readonly traits: Traits,
    private readonly timeZone: string,
  ) {
    const fields = JSON.stringify(allowTraits.parse(traits)).slice(1, -1);
    this.json = Buffer.from(`,${fields},"distanceM":`);
  }

  /** With the dog rules that hold at an instant. */
  at(at: number): SharedTraits {
    const { traits, timeZone } = this;
    if (!timeZone) return this;
    if (this.lastInSeason?.at !== at) {
      this.lastInSeason = {
        at,
        shared: new SharedTraits(inSeason({ ...traits, timeZone }, at), ''),
      };
    }
    return this.lastInSeason.shared;
  }
}

const NO_VERDICT: Buffer = Buffer.alloc(0);
// Far fewer verdicts are in force than there are opening hours.
const verdicts = new LRUCache<string, Buffer>({
  max: 5000,
  memoMethod: (json) => Buffer.from(json),
});

/** Opening hours in one time zone, and so in one country. Times are in whole minutes, as every change is. */
export class SharedHours {
  private state: OpenState = 'unknown';
  private stateMinute = 0;
  private json = NO_VERDICT;
  private jsonState: OpenState = 'unknown';
  private jsonSince = 0;
  private jsonUntil = 0;

  constructor(
    readonly hours: VenueHours,
    readonly country: string | null,
  ) {}

  /** A filter may ask this of every venue in a city, so it never looks for the next change. */
  stateAt(instant: number): OpenState {
    const minute = Math.floor(instant / MINUTE_MS);
    if (minute >= this.jsonSince && minute < this.jsonUntil) return this.jsonState;
    if (minute !== this.stateMinute) {
      this.state = this.hours.stateAt(instant);
      this.stateMinute = minute;
    }
    return this.state;
  }

  /** Ends with `"ratingCount":`. It holds until the next change. */
  jsonAt(instant: number): Buffer {
    const minute = Math.floor(instant / MINUTE_MS);
    if (minute >= this.jsonSince && minute < this.jsonUntil) return this.json;
    const { hours } = this;
    const open = allowStatus.parse(hours.statusAt(instant));
    this.jsonState = open.state;
    const fields = JSON.stringify({ timeZone: hours.timeZone, open }).slice(1, -1);
    this.json = verdicts.memo(`,${fields},"ratingCount":`);
    const schedule = hours.schedule();
    // With no change in sight, one may still come into sight tomorrow.
    const until = open.until ? Date.parse(open.until) : instant + DAY_MS;
    this.jsonSince = schedule ? minute : 0;
    // Comments come and go between changes.
    this.jsonUntil =
      schedule && schedule.comments.length > 0 ? minute + 1 : Math.floor(until / MINUTE_MS);
    return this.json;
  }
}

/** Gives each distinct value a small number, from 1. Its key has two parts, to save joining them. */
export class Pool<Value> {
  private readonly ids = new Map<string, Map<string, number>>();
  private readonly values: Value[] = [];

  get lastId(): number {
    return this.values.length;
  }

  idOf(group: string, key: string, create: () => Value): number {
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
  traits: Pool<SharedTraits>;
  hours: Pool<SharedHours>;
}
