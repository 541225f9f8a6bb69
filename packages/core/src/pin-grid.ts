import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from './distance';
import type { VenueCategory } from './venue-kinds';

/** In degrees. Across longitude 180, `west` is the greater. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapView extends Box {
  /** About how many pins fit side by side. */
  columns: number;
}

export interface Cluster<Item> extends LatLon {
  count: number;
  /** The commonest. */
  category: VenueCategory;
  box: Box;
  /** Empty, unless they are so close together that no zoom parts them. */
  venues: Item[];
}

interface GridCell<Item> extends Box {
  latSum: number;
  lonSum: number;
  count: number;
  categories: Map<VenueCategory, number>;
  firstItems: Item[];
}

const ONE_SPOT_DEGREES = 15 / METRES_PER_DEGREE;
const MOST_ON_ONE_SPOT = 20;
/** A box that is far taller than wide gets larger cells, which bounds the reply. */
const MOST_ROWS_A_COLUMN = 3;
const MERCATOR_LIMIT = 85;

/** Up the web's map, in the unit of longitude. */
function northing(lat: number): number {
  const drawn = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
  return Math.asinh(Math.tan(drawn * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Gathers what lies in a view into square cells, which stay where they are as the map pans. */
export class PinGrid<Item> {
  total = 0;
  readonly cellMetres: number;
  private readonly width: number;
  private readonly side: number;
  private readonly cells = new Map<string, GridCell<Item>>();

  constructor(private readonly view: MapView) {
    const { west, east, south, north, columns } = view;
    this.width = east >= west ? east - west : east - west + 360;
    const span = Math.max(this.width, (northing(north) - northing(south)) / MOST_ROWS_A_COLUMN);
    this.side = 360 / 2 ** Math.round(Math.log2((360 * columns) / Math.max(span, 1e-6)));
    this.cellMetres = this.side * METRES_PER_DEGREE * Math.cos(south * RADIANS_PER_DEGREE);
  }

  /** Whether a position is in view, or no further out of it than some metres. */
  shows({ lat, lon }: LatLon, metres = 0): boolean {
    const { west, south, north } = this.view;
    const degrees = metres / METRES_PER_DEGREE;
    if (lat < south - degrees || lat > north + degrees) return false;
    const margin = degrees && degrees / Math.cos(lat * RADIANS_PER_DEGREE);
    return (lon - west + margin + 360) % 360 <= this.width + 2 * margin;
  }

  add(item: Item, position: LatLon, category: VenueCategory): void {
    if (!this.shows(position)) return;
    const { lat, lon } = position;
    const key = `${Math.floor(lon / this.side)} ${Math.floor(northing(lat) / this.side)}`;
    let cell = this.cells.get(key);
    if (!cell) {
      const box = { west: lon, south: lat, east: lon, north: lat };
      cell = { ...box, latSum: 0, lonSum: 0, count: 0, categories: new Map(), firstItems: [] };
      this.cells.set(key, cell);
    }
    this.total += 1;
    cell.count += 1;
    cell.latSum += lat;
    cell.lonSum += lon;
    cell.west = Math.min(cell.west, lon);
    cell.east = Math.max(cell.east, lon);
    cell.south = Math.min(cell.south, lat);
    cell.north = Math.max(cell.north, lat);
    cell.categories.set(category, (cell.categories.get(category) ?? 0) + 1);
    if (cell.count <= MOST_ON_ONE_SPOT) cell.firstItems.push(item);
  }

  /** What is alone in its cell, and a cluster for each other cell. */
  pins<Venue>(toVenue: (item: Item) => Venue): { venues: Venue[]; clusters: Cluster<Venue>[] } {
    const cells = [...this.cells.values()];
    return {
      venues: cells.flatMap(({ count, firstItems }) =>
        count === 1 ? firstItems.map(toVenue) : [],
      ),
      clusters: cells.filter(({ count }) => count > 1).map((cell) => clusterOf(cell, toVenue)),
    };
  }
}

function clusterOf<Item, Venue>(
  { west, south, east, north, latSum, lonSum, count, categories, firstItems }: GridCell<Item>,
  toVenue: (item: Item) => Venue,
): Cluster<Venue> {
  const [category] = [...categories].reduce((most, one) => (one[1] > most[1] ? one : most));
  const isOneSpot = Math.max(east - west, north - south) < ONE_SPOT_DEGREES;
  return {
    lat: latSum / count,
    lon: lonSum / count,
    count,
    category,
    box: { west, south, east, north },
    venues: isOneSpot ? firstItems.map(toVenue) : [],
  };
}
