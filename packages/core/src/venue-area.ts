import { ColumnsWriter, Distinct, fromColumns, type Columns } from './columns';
import { metresBetween, type LatLon } from './distance';
import type { Span, WeekHours } from './hours';
import { VENUE_CATEGORIES, type VenueCategory } from './venue-kinds';

// The venues that a phone keeps for offline use, in a form that is small to send and to store.

interface Packable {
  address: string;
  hours: WeekHours | null;
}

export interface PackedVenues<Venue> extends Columns {
  /** Never set: it only tells the type checker what was packed. */
  of?: Venue;
  /** Each distinct day of opening hours. */
  days: Span[][];
}

/** Beside these, a row has every other field of its venue. */
interface Row {
  street: string;
  /** The rest of the address, which neighbours share. */
  town: string;
  /** Without its days. */
  week: WeekHours | null;
  /** Into `PackedVenues.days`, from 1. */
  dayNumbers: number[];
}

export class AreaPacker<Venue extends Packable> {
  private readonly columns = new ColumnsWriter();
  private readonly days = new Distinct<Span[]>();

  /** About how long the result is as JSON. */
  get characters(): number {
    return this.columns.characters + this.days.characters;
  }

  add(venue: Venue): void {
    const { hours, address } = venue;
    const cut = Math.max(0, address.indexOf(','));
    const row: Row = {
      street: address.slice(0, cut),
      town: address.slice(cut),
      week: hours && { ...hours, days: [] },
      dayNumbers: (hours?.days ?? []).map((spans) => this.days.numberOf(spans)),
    };
    this.columns.add(Object.assign({}, venue, row, { hours: undefined, address: undefined }));
  }

  finish(): PackedVenues<Venue> {
    return { ...this.columns.finish(), days: this.days.values };
  }
}

const unpacked = new WeakMap<object, Packable[]>();

/** Asked again for the same area, it gives the same list. */
export function unpackArea<Venue extends Packable>({
  packed,
}: {
  packed: PackedVenues<Venue>;
}): Venue[] {
  const toVenue = ({ street, town, week, dayNumbers, ...rest }: Row): Packable => ({
    ...rest,
    address: street + town,
    hours: week && { ...week, days: dayNumbers.map((number) => packed.days[number - 1] ?? []) },
  });
  const venues = unpacked.get(packed) ?? (fromColumns(packed) as Row[]).map(toVenue);
  unpacked.set(packed, venues);
  return venues as Venue[];
}

export interface AreaReach {
  centre: LatLon;
  /** For each category, the distance from the centre within which no venue is missing. */
  reachM: Record<VenueCategory, number>;
}

/** How far from a position a fetched area knows every venue of these categories (none: all). */
export function reachFrom(
  { centre, reachM }: AreaReach,
  position: LatLon,
  categories: readonly VenueCategory[] = [],
): number {
  const reaches = (categories.length > 0 ? categories : VENUE_CATEGORIES).map((one) => reachM[one]);
  return Math.max(0, Math.floor(Math.min(...reaches) - metresBetween(centre, position)));
}
