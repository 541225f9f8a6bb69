import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './locators';
import type { Server } from './server';
import { cutLink } from './social';

/** Far from every sample venue. */
export const HERE = { latitude: 49.3, longitude: 8.8 };

export type VenueRow = [
  name: string,
  category: string,
  metresNorth: number,
  hours?: string,
  dog?: string,
];

/** An OpenStreetMap node, `north` metres from `HERE` unless it has a position of its own. */
export type TaggedNode = { north?: number; lat?: number; lon?: number } & Record<
  string,
  string | number
>;

const latitudeAt = (north: number): number => HERE.latitude + north / 111_195;

async function importFile(server: Server, name: string, lines: string[]): Promise<void> {
  const file = join(server.dataDir, name);
  await writeFile(file, lines.join('\n'));
  await server.cli('import-venues', file);
  await server.restart();
}

export function importVenues(server: Server, venues: VenueRow[]): Promise<void> {
  const rows = venues.map(([name, category, north, hours = '', dog = '']) =>
    [name, category, latitudeAt(north), HERE.longitude, hours, dog, '+49 30 0000000'].join(),
  );
  return importFile(server, 'venues.csv', [
    'name,category,lat,lon,opening_hours,dog,phone',
    ...rows,
  ]);
}

export function importNodes(server: Server, nodes: TaggedNode[]): Promise<void> {
  const elements = nodes.map(({ north = 0, lat, lon = HERE.longitude, ...tags }, index) => {
    const inner = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<node id="${index + 1}" lat="${lat ?? latitudeAt(north)}" lon="${lon}">${inner.join('')}</node>`;
  });
  return importFile(server, 'town.osm', ['<osm version="0.6">', ...elements, '</osm>']);
}

const inSight = (all: Locator): Locator => all.filter({ visible: true });

export const cards = (page: Page): Locator => inSight(page.getByTestId('venue-card'));
export const chip = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('checkbox', { name, exact: true });
export const expectCards = (page: Page, names: string[]): Promise<void> =>
  expect(cards(page)).toHaveText(names.map((name) => new RegExp(name)));
export const expectText = (page: Page, text: string | RegExp): Promise<void> =>
  expect(inSight(page.getByText(text)).first()).toBeVisible();
export const searchField = (page: Page): Locator =>
  page.getByRole('searchbox', { name: 'Search places' });

export async function chooseTime(page: Page, day: string, time: string): Promise<void> {
  await button(page, 'Now').click();
  await page
    .getByRole('radio', { name: new RegExp(`^${day}\\b`) })
    .first()
    .click();
  await page.getByLabel('Time at the place').selectOption({ label: time });
  await button(page, 'Show places open then').click();
}

/** In the open "Where are you going?" sheet. */
export async function chooseLocation(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(name);
  await button(sheet, new RegExp(`^${name},`))
    .first()
    .click();
  await expect(sheet).toBeHidden();
}

/** Waits until a table of the device's venue store holds a text. */
export async function untilKept(
  page: Page,
  table: 'areas' | 'venues',
  text: string,
): Promise<void> {
  const stored = (): Promise<string> =>
    page.evaluate(
      (prefix) =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith(prefix))
          .join(),
      `venues:${table}:`,
    );
  await expect.poll(async () => (await stored()).includes(text), `${text} is kept`).toBe(true);
}

/** A cold start with no connection. Gives the way to restore it. */
export async function restartOffline(page: Page): Promise<() => void> {
  await page.waitForFunction(() => localStorage['query-cache']?.includes('"me"'));
  const restore = await cutLink(page);
  await page.goto('/app/discover');
  await expectText(page, /^Offline\. These places were saved/);
  return restore;
}
