import type { Dice } from '../../samples/dice';
import type { Grid, Spot } from './grid';

// What stands in one block, or one quarter, of an invented town. Each is given by its south-west corner.

const PATH = { highway: 'footway' };
const BAGS = { amenity: 'vending_machine', vending: 'excrement_bags' };

export function addHouses(grid: Grid, dice: Dice, [x, y]: Spot, streets: [string, string]): void {
  streets.forEach((street, side) => {
    for (let house = 0; house < 4; house++) {
      const west = x + 0.1 + house * 0.205;
      const depth = dice.between(0.16, 0.32);
      const [south, north] = side === 0 ? [0.1, 0.1 + depth] : [0.9 - depth, 0.9];
      grid.box([west, y + south], [west + dice.between(0.14, 0.19), y + north], {
        building: 'yes',
        'addr:street': street,
        'addr:housenumber': String(Math.abs(8 * x + 2 * house + side) + 1),
      });
    }
  });
  if (dice.chance(0.3))
    grid.node([x + 0.06, y + dice.between(0.1, 0.9)], { amenity: 'waste_basket' });
  if (dice.chance(0.06)) grid.node([x + 0.5, y + 0.06], BAGS);
}

export function addSmallPark(grid: Grid, [x, y]: Spot, name: string, isDogPark: boolean): void {
  const leisure = isDogPark ? 'dog_park' : 'park';
  grid.box([x, y], [x + 1, y + 1], { leisure, name });
  grid.oval([x + 0.5, y + 0.5], 0.3, 0.3, PATH);
  grid.line([x, y + 0.5], [x + 0.2, y + 0.5], PATH);
  grid.line([x + 0.8, y + 0.5], [x + 1, y + 0.5], PATH);
}

/** Near a sample park's own spot, since it has no outline to hold them. */
export function addParkAmenities(grid: Grid, spot: Spot, isDogPark: boolean): void {
  const [x, y] = spot.map(Math.floor) as Spot;
  const inward = (across: number, up: number): Spot => [
    spot[0] + across * (spot[0] < x + 0.5 ? 1 : -1),
    spot[1] + up * (spot[1] < y + 0.5 ? 1 : -1),
  ];
  grid.node(inward(0.16, 0.03), { amenity: 'drinking_water' });
  grid.node(inward(0.03, 0.16), BAGS);
  grid.node(inward(0.13, 0.13), { amenity: isDogPark ? 'dog_toilet' : 'waste_basket' });
}

export function addLargePark(
  grid: Grid,
  [x, y]: Spot,
  size: number,
  names: { park: string; pond: string },
): void {
  const at = (across: number, up: number): Spot => [x + across * size, y + up * size];
  grid.box(at(0.01, 0.01), at(0.99, 0.99), { leisure: 'park', name: names.park });
  grid.oval(at(0.62, 0.62), 0.16 * size, 0.1 * size, { natural: 'water', name: names.pond });
  grid.oval(at(0.36, 0.3), 0.12 * size, 0.09 * size, { landuse: 'grass', dog: 'unleashed' });
  grid.box(at(0.8, 0.06), at(0.92, 0.16), { leisure: 'playground', dog: 'no' });
  grid.box(at(0.04, 0.76), at(0.22, 0.96), { natural: 'wood' });
  grid.oval(at(0.5, 0.5), 0.38 * size, 0.38 * size, PATH);
  grid.way([at(0, 0.5), at(0.3, 0.52), at(0.6, 0.42), at(1, 0.5)], PATH);
  grid.way([at(0.5, 0), at(0.55, 0.3), at(0.36, 0.6), at(0.5, 1)], PATH);
  grid.node(at(0.47, 0.47), { amenity: 'drinking_water' });
  for (const gate of [at(0.04, 0.51), at(0.96, 0.5), at(0.51, 0.04)]) {
    grid.node(gate, { amenity: 'waste_basket', excrement_bags: 'yes' });
  }
}
