import { venueTraits } from '@pet-friends/contracts/venue-cards';
import { inSeason } from '@pet-friends/core/in-season';
import {
  DOG_FACT_VALUES,
  DOG_POLICIES,
  VENUE_CATEGORIES,
  VENUE_KINDS,
  type VenueKind,
} from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import type { Traits } from '../indexed-venue';
import { TextStore } from './text-store';

const allowTraits = z.compile(venueTraits);

type TraitName = Exclude<keyof Traits, 'dogFacts' | 'dogSeasons'> | keyof Traits['dogFacts'];

function ordinalIn<Value>(values: readonly Value[], value: Value | undefined): number {
  return value === undefined ? 0 : values.indexOf(value) + 1;
}

/** A character for each trait. The type checker refuses this until a new trait has one too. */
function keyOf(traits: Traits): string {
  const { dogFacts } = traits;
  const codes: Record<TraitName, number> = {
    category: ordinalIn(VENUE_CATEGORIES, traits.category),
    kind: ordinalIn(VENUE_KINDS, traits.kind),
    rating: Math.round(10 * (traits.rating ?? 0)),
    petFriendly: ordinalIn([true, false], traits.petFriendly),
    dogPolicy: ordinalIn(DOG_POLICIES, traits.dogPolicy),
    leash: ordinalIn(DOG_FACT_VALUES.leash, dogFacts.leash),
    waterBowl: ordinalIn(DOG_FACT_VALUES.waterBowl, dogFacts.waterBowl),
    sizeLimit: ordinalIn(DOG_FACT_VALUES.sizeLimit, dogFacts.sizeLimit),
    outdoorSeating: ordinalIn(DOG_FACT_VALUES.outdoorSeating, dogFacts.outdoorSeating),
    fenced: ordinalIn(DOG_FACT_VALUES.fenced, dogFacts.fenced),
    membersSayNo: traits.membersSayNo ? 1 : 0,
    noPostedHours: traits.noPostedHours ? 1 : 0,
    sample: traits.sample ? 1 : 0,
    callFirst: traits.callFirst ? 1 : 0,
  };
  return String.fromCharCode(...Object.values(codes));
}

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

  idOf(traits: Traits, timeZone: string): number {
    const { dogSeasons } = traits;
    const key = keyOf(traits) + (dogSeasons ? timeZone + JSON.stringify(dogSeasons) : '');
    let id = this.ids.get(key);
    if (id !== undefined) return id;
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
