import { venueSummary, venueTraits } from '@pet-friends/contracts/venue-cards';
import { inSeason } from '@pet-friends/core/in-season';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import type { Traits } from '../indexed-venue';
import { TextStore } from './text-store';
import { decodeTraits } from './traits-code';

const allowTraits = z.compile(venueTraits.extend({ offSeason: venueSummary.shape.offSeason }));

/** Their piece of a list item. */
export function traitsJson(traits: Traits): string {
  return `,${JSON.stringify(allowTraits.parse(traits)).slice(1, -1)},"distanceM":`;
}

/**
 * Each distinct set of traits, under an id from 1. It has a list for each column, not an object for
 * each id, because a search spends most of its time waiting for memory.
 */
export class TraitsTable {
  private readonly ids = new Map<string, number>();
  private readonly traits: Traits[] = [];
  private readonly kinds: VenueKind[] = [];
  /** The clocks of those that have dog seasons. */
  private readonly timeZones = new Map<number, string>();
  private readonly jsons = new TextStore();
  /** Two numbers for each: where its JSON is, and how long. */
  private readonly spans: number[] = [];

  get lastId(): number {
    return this.traits.length;
  }

  idOf(code: string, timeZone: string): number {
    // Only seasons need the venue's clock.
    let id = this.ids.get(code) ?? this.ids.get(timeZone + code);
    if (id !== undefined) return id;
    const traits = decodeTraits(code);
    const { dogSeasons } = traits;
    const key = dogSeasons ? timeZone + code : code;
    this.ids.set(key, (id = this.traits.push(traits)));
    this.kinds.push(traits.kind);
    if (dogSeasons) this.timeZones.set(id, timeZone);
    const [address, bytes] = this.jsons.put(dogSeasons ? '' : traitsJson(traits), '');
    this.spans.push(address, bytes);
    return id;
  }

  /** With the dog rules that hold out of season. */
  get(id: number): Traits {
    return this.traits[id - 1] as Traits;
  }

  /** With those that hold at an instant. */
  at(id: number, at: number): Traits {
    const timeZone = this.timeZones.get(id);
    return timeZone ? inSeason({ ...this.get(id), timeZone }, at) : this.get(id);
  }

  kindOf(id: number): VenueKind {
    return this.kinds[id - 1] as VenueKind;
  }

  /** 0 where the JSON depends on the season, and so is not kept. */
  jsonBytes(id: number): number {
    return this.spans[2 * id - 1] as number;
  }

  prefetchJson(id: number): void {
    this.jsons.prefetch(this.spans[2 * id - 2] as number, this.jsonBytes(id));
  }

  copyJson(id: number, target: DataView, at: number): number {
    return this.jsons.copy(this.spans[2 * id - 2] as number, this.jsonBytes(id), target, at);
  }
}
