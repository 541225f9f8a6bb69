import type { LatLon } from '@pet-friends/core/distance';
import { boundsAround } from '@/city-map/geometry';
import type { OsmBatch } from '../../readers/osm-element';
import { createDice, type Dice } from '../../samples/dice';
import type { SampleCity } from '../../samples/sample-cities';
import { addHouses, addLargePark, addParkAmenities, addSmallPark } from './blocks';
import { BLOCK_M, createGrid, type Grid, type Spot } from './grid';
import { createNames, type NameOf } from './names';

export interface PlannedVenue extends LatLon {
  name: string;
  kind: string;
}

export interface TownOptions {
  seed: number;
  /** From the centre to the plan's edge. */
  reachM: number;
  /** Within this, and around each venue, the blocks have houses. */
  housesWithinM: number;
  /** None of them ends up in the river, and each park gets its green. */
  venues: PlannedVenue[];
}

interface Town {
  grid: Grid;
  dice: Dice;
  nameOf: NameOf;
  riverRow: number;
  venues: { spot: Spot; venue: PlannedVenue }[];
  housesWithin: number;
}

/** Main roads are so many blocks apart, and a quarter lies between them. */
const QUARTER = 6;
const QUARTERS_IN_DISTRICT = 2;
const RAIL_COLUMN = 2 * QUARTER;

const range = (from: number, to: number, step = 1): number[] =>
  Array.from({ length: Math.ceil((to - from) / step) }, (_, at) => from + at * step);

/** Counts outward from the centre: 0, -1, 1, -2… */
const outward = (line: number): number => (line < 0 ? -2 * line - 1 : 2 * line);
const rowName = ({ nameOf }: Town, row: number): string => nameOf('street', 2 * outward(row));

function addStreets(town: Town, [x, y]: Spot, count: number): void {
  const { grid, nameOf, riverRow } = town;
  const classOf = (line: number): string =>
    line % (3 * QUARTER) === 0 ? 'primary' : line % QUARTER === 0 ? 'secondary' : 'residential';
  for (const step of range(0, count)) {
    const [column, row] = [x + step, y + step];
    grid.line([x, row], [x + QUARTER, row], { highway: classOf(row), name: rowName(town, row) });
    const tags = { highway: classOf(column), name: nameOf('street', 2 * outward(column) + 1) };
    const stretch = (from: number, to: number, bridge?: string): void => {
      if (from < to) grid.line([column, from], [column, to], { ...tags, bridge });
    };
    stretch(y, Math.min(riverRow, y + QUARTER));
    stretch(Math.max(riverRow + 1, y), y + QUARTER);
    if (riverRow >= y && riverRow < y + QUARTER && step % 3 === 0) {
      stretch(riverRow, riverRow + 1, 'yes');
    }
  }
}

function addBlock(town: Town, [x, y]: Spot): void {
  const { grid, dice, nameOf, venues } = town;
  const around = venues.filter(
    ({ spot }) => Math.hypot(spot[0] - x - 0.5, spot[1] - y - 0.5) < 2.5,
  );
  const own = around.filter(({ spot }) => Math.floor(spot[0]) === x && Math.floor(spot[1]) === y);
  const parks = own.filter(({ venue }) => venue.kind.endsWith('park'));
  for (const { spot, venue } of parks) addParkAmenities(grid, spot, venue.kind === 'dog_park');
  const [park] = parks;
  if (park) addSmallPark(grid, [x, y], park.venue.name, park.venue.kind === 'dog_park');
  else if (own.length === 0 && x % (3 * QUARTER) === 0 && y % (3 * QUARTER) === 0) {
    const name = nameOf('square', Math.floor(dice.between(0, 1000)));
    grid.box([x + 0.05, y + 0.05], [x + 0.95, y + 0.95], { place: 'square', name });
    grid.node([x + 0.5, y + 0.3], { amenity: 'drinking_water' });
  } else if (own.length === 0 && dice.chance(0.04)) {
    grid.box([x + 0.05, y + 0.05], [x + 0.95, y + 0.95], { landuse: 'grass' });
  } else if (around.length > 0 || Math.hypot(x, y) < town.housesWithin) {
    addHouses(grid, dice, [x, y], [rowName(town, y), rowName(town, y + 1)]);
  }
}

function addQuarter(town: Town, corner: Spot, number: number): void {
  const { grid, dice, nameOf, riverRow, venues } = town;
  const [x, y] = corner;
  const holds = (value: number, start: number): boolean =>
    value >= start && value < start + QUARTER;
  const isFree =
    !holds(riverRow, y) && !venues.some(({ spot }) => holds(spot[0], x) && holds(spot[1], y));
  const isGreen = isFree && dice.chance(0.18);
  addStreets(town, corner, isGreen ? 1 : QUARTER);
  if (isGreen && dice.chance(0.6)) {
    addLargePark(grid, corner, QUARTER, {
      park: nameOf('park', number),
      pond: nameOf('pond', number),
    });
    return;
  }
  grid.box(corner, [x + QUARTER, y + QUARTER], { landuse: isGreen ? 'forest' : 'residential' });
  for (const column of isGreen ? [] : range(x, x + QUARTER)) {
    for (const row of range(y, y + QUARTER)) if (row !== riverRow) addBlock(town, [column, row]);
  }
}

function addRiverAndRail({ grid, nameOf, riverRow: row }: Town, edge: number): void {
  grid.box([-edge, row + 0.08], [edge, row + 0.92], { leisure: 'park' });
  grid.box([-edge, row + 0.25], [edge, row + 0.75], { natural: 'water' });
  const name = nameOf('river', 0);
  grid.line([-edge, row + 0.5], [edge, row + 0.5], { waterway: 'river', name });
  for (const bank of [row + 0.17, row + 0.83]) {
    grid.line([-edge, bank], [edge, bank], { highway: 'footway' });
  }
  const track = RAIL_COLUMN - 0.07;
  grid.line([track, -edge], [track, edge], { railway: 'rail' });
  range(QUARTER - edge, edge, 2 * QUARTER).forEach((stop, number) =>
    grid.node([track, stop], { railway: 'station', name: nameOf('station', number) }),
  );
}

/** An invented town as OpenStreetMap elements, the same for the same options. */
export function planTown(city: SampleCity, options: TownOptions): OsmBatch {
  const dice = createDice(options.seed);
  const grid = createGrid(city.centre, dice);
  const venues = options.venues.map((venue) => ({ venue, spot: grid.spotOf(venue) }));
  let riverRow = -3;
  while (venues.some(({ spot }) => Math.floor(spot[1]) === riverRow)) riverRow -= 1;
  const nameOf = createNames(city);
  const town = {
    grid,
    dice,
    nameOf,
    riverRow,
    venues,
    housesWithin: options.housesWithinM / BLOCK_M,
  };

  // A little more than the reach, since the grid is bent.
  const edge = QUARTER * Math.ceil((options.reachM / BLOCK_M + 3) / QUARTER);
  const cornersEvery = (step: number): Spot[] =>
    range(-edge, edge, step).flatMap((x) => range(-edge, edge, step).map((y): Spot => [x, y]));
  cornersEvery(QUARTER).forEach((corner, number) => addQuarter(town, corner, number));
  cornersEvery(QUARTERS_IN_DISTRICT * QUARTER).forEach(([x, y], number) =>
    grid.node([x + QUARTER, y + QUARTER], { place: 'suburb', name: nameOf('district', number) }),
  );
  addRiverAndRail(town, edge);
  grid.node(grid.spotOf(city.centre), { place: 'city', name: city.name });
  return { elements: grid.elements, bounds: boundsAround(city.centre, options.reachM) };
}
