import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@pet-friends/core/distance';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Member } from './members';
import type { Server } from './server';

export const mapOf = (page: Page) => page.getByRole('region', { name: 'Map of places' });
export const pinsOf = (page: Page, name = /, /) => mapOf(page).getByRole('button', { name });

export async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectCentredOn(page: Page, name: string) {
  const spot = mapOf(page).getByRole('img', { name });
  await expect(spot).toBeVisible();
  await expect
    .poll(async () => {
      const [map, mark] = [await middleOf(mapOf(page)), await middleOf(spot)];
      return Math.hypot(map.x - mark.x, map.y - mark.y);
    })
    .toBeLessThan(3);
}

export async function dragMap(page: Page, right: number, down = 0) {
  const { x, y } = await middleOf(mapOf(page));
  await page.mouse.move(x - right / 2, y - down / 2);
  await page.mouse.down();
  await page.mouse.move(x + right / 2, y + down / 2, { steps: 5 });
  await page.mouse.up();
}

type Offset = [metresEast: number, metresNorth: number];
/** OpenStreetMap tags, at a point or within a ring. */
export type Feature = [tags: Record<string, string>, ...points: Offset[]];

/** Imports invented venues around a position. Gives the nearest ones' ids by name. */
export async function importAround(
  server: Server,
  member: Member,
  { lat, lon }: { lat: number; lon: number },
  venues: Feature[],
) {
  const toLonLat = ([east, north]: Offset) => [
    lon + east / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
    lat + north / METRES_PER_DEGREE,
  ];
  const features = venues.map(([properties, ...offsets]) => {
    const points = offsets.map(toLonLat);
    const geometry =
      points.length > 1
        ? { type: 'Polygon', coordinates: [[...points, points[0]]] }
        : { type: 'Point', coordinates: points[0] };
    return { type: 'Feature', properties, geometry };
  });
  const file = join(server.dataDir, 'around.geojson');
  await writeFile(file, JSON.stringify({ type: 'FeatureCollection', features }));
  await server.cli('import-venues', file);
  const nearest = async () =>
    (await member.call(venueSearchEndpoints.search, { query: { lat, lon } })).venues;
  await expect.poll(async () => (await nearest())[0]?.sample).toBe(false);
  return Object.fromEntries((await nearest()).map(({ name, id }) => [name, id]));
}

/** Stands in for the maps app, and lists the addresses that the page opens. */
export async function catchOpenedLinks(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => (noteOpened(url), null)');
  return opened;
}
