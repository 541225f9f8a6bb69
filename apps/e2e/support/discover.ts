import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { Server } from './server';

/** Far from every sample place. */
export const HERE = { latitude: 49.3, longitude: 8.8 };

export type Place = [
  name: string,
  category: string,
  metresNorth: number,
  hours?: string,
  dog?: string,
];

export async function importPlaces(server: Server, places: Place[]) {
  const rows = places.map(([name, category, north, hours = '', dog = '']) =>
    [
      name,
      category,
      HERE.latitude + north / 111_195,
      HERE.longitude,
      hours,
      dog,
      '+49 30 0000000',
    ].join(),
  );
  const file = join(server.dataDir, 'places.csv');
  await writeFile(file, ['name,category,lat,lon,opening_hours,dog,phone', ...rows].join('\n'));
  await server.cli('import-venues', file);
  await server.restart();
}

export const cards = (page: Page) => page.getByTestId('venue-card').filter({ visible: true });
export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
export const expectCards = (page: Page, names: string[]) =>
  expect(cards(page)).toHaveText(names.map((name) => new RegExp(name)));
