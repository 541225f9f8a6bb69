import { openStatus } from '@pet-friends/contracts/venue-cards';
import { OPEN_STATES, type OpenState } from '@pet-friends/core/hours';
import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { VenueHours, type HoursSource } from '../hours/venue-hours';

const allowStatus = z.compile(openStatus);

// Far fewer verdicts are in force than there are opening hours.
const verdicts = new LRUCache<string, Buffer>({
  max: 5000,
  memoMethod: (json) => Buffer.from(json),
});

/** A time zone, and so one country. */
interface Zone {
  timeZone: string;
  country: string | null;
  /** By the position of their hours in `distinct`. */
  ids: Map<number, number>;
}

// An id's numbers. Times are in whole minutes, as every change is.
const DISTINCT = 0;
const JSON_SINCE = 1;
const JSON_UNTIL = 2;
const JSON_STATE = 3;
const ASKED_MINUTE = 4;
const ASKED_STATE = 5;
const NUMBERS = 6;

/** Opening hours in each time zone, under an id, with the last verdict on them. */
export class HoursTable {
  /** Whatever their zones. */
  readonly distinct: VenueHours[] = [];
  private readonly positions = new Map<string, number>();
  private readonly zonesByName = new Map<string, Zone>();
  private readonly zones: Zone[] = [];
  private readonly jsons: (Buffer | undefined)[] = [];
  private numbers = new Int32Array(NUMBERS);

  idOf(source: HoursSource): number {
    const { timeZone, country } = source;
    const hours = new VenueHours(source);
    let position = this.positions.get(hours.key);
    if (position === undefined)
      this.positions.set(hours.key, (position = this.distinct.push(hours) - 1));
    let zone = this.zonesByName.get(timeZone);
    if (!zone) this.zonesByName.set(timeZone, (zone = { timeZone, country, ids: new Map() }));
    return zone.ids.get(position) ?? this.add(zone, position);
  }

  hoursOf(id: number): VenueHours {
    return this.distinct[this.get(id, DISTINCT)] as VenueHours;
  }

  zoneOf(id: number): Omit<Zone, 'ids'> {
    return this.zones[id] as Zone;
  }

  /** A filter may ask this of every venue in a city, so it never looks for the next change. */
  stateAt(id: number, instant: number): OpenState {
    const minute = Math.floor(instant / MINUTE_MS);
    if (this.jsonHolds(id, minute)) return OPEN_STATES[this.get(id, JSON_STATE)] as OpenState;
    if (minute !== this.get(id, ASKED_MINUTE)) {
      const state = this.hoursOf(id).stateAt(instant, this.zoneOf(id).timeZone);
      this.set(id, ASKED_STATE, OPEN_STATES.indexOf(state));
      this.set(id, ASKED_MINUTE, minute);
    }
    return OPEN_STATES[this.get(id, ASKED_STATE)] as OpenState;
  }

  /** Their piece of a list item, which ends with `"ratingCount":`. */
  jsonAt(id: number, instant: number): Buffer {
    const minute = Math.floor(instant / MINUTE_MS);
    if (!this.jsonHolds(id, minute)) this.judge(id, instant, minute);
    return this.jsons[id] as Buffer;
  }

  private jsonHolds(id: number, minute: number): boolean {
    return minute >= this.get(id, JSON_SINCE) && minute < this.get(id, JSON_UNTIL);
  }

  /** The verdict holds until the next change. */
  private judge(id: number, instant: number, minute: number): void {
    const [hours, { timeZone }] = [this.hoursOf(id), this.zoneOf(id)];
    const open = allowStatus.parse(hours.statusAt(instant, timeZone));
    const fields = JSON.stringify({ timeZone, open }).slice(1, -1);
    this.jsons[id] = verdicts.memo(`,${fields},"ratingCount":`);
    const schedule = hours.schedule();
    // With no change in sight, one may still come into sight tomorrow.
    const until = open.until ? Date.parse(open.until) : instant + DAY_MS;
    // Comments come and go between changes.
    const hasComments = schedule && schedule.comments.length > 0;
    this.set(id, JSON_STATE, OPEN_STATES.indexOf(open.state));
    this.set(id, JSON_SINCE, schedule ? minute : 0);
    this.set(id, JSON_UNTIL, hasComments ? minute + 1 : Math.floor(until / MINUTE_MS));
  }

  private add(zone: Zone, position: number): number {
    const id = this.zones.push(zone) - 1;
    zone.ids.set(position, id);
    this.jsons.push(undefined);
    if (id * NUMBERS === this.numbers.length) {
      const full = this.numbers;
      (this.numbers = new Int32Array(2 * full.length)).set(full);
    }
    this.set(id, DISTINCT, position);
    return id;
  }

  private get(id: number, field: number): number {
    return this.numbers[id * NUMBERS + field] as number;
  }

  private set(id: number, field: number, value: number): void {
    this.numbers[id * NUMBERS + field] = value;
  }
}
