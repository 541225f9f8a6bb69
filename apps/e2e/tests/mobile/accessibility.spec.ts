import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../../support/fixtures';
import { CENTRE } from '../../support/places';
import { JOINING, NEWCOMER_LEGS } from '../../support/tour/newcomer';
import { RESIDENT_LEGS } from '../../support/tour/resident';
import { goTo, type Leg } from '../../support/tour/stop';
import { buildTown, type Town } from '../../support/tour/town';

const NAVIGATION = fileURLToPath(new URL('../../../mobile/navigation', import.meta.url));
const GROUNDS = { light: 'rgb(242, 242, 247)', dark: 'rgb(0, 0, 0)' };
/** A folder that gets a picture of each stop. */
const { SCREENSHOTS } = process.env;

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: CENTRE.lat, longitude: CENTRE.lon },
});
test.slow();

/** Waits for styles to stop changing, since what is fading in has too little contrast. */
function comeToRest(page: Page) {
  return page.evaluate(async () => {
    const looks = () =>
      [...document.querySelectorAll<HTMLElement>('[style]:not([role=progressbar] *)')]
        .map(({ style }) => style.cssText)
        .join();
    for (let before = ''; before !== looks();) {
      before = looks();
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 100));
    }
  });
}

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function inspect(page: Page, legName: string, leg: Leg, town?: Town) {
  // Toasts and banners stay, so that none fades out in the middle of a check.
  await page.addInitScript(`{
    const later = setTimeout;
    setTimeout = (run, ms, ...rest) => (ms >= 5000 ? 0 : later(run, ms, ...rest));
  }`);
  for (const [stopName, stop] of Object.entries(leg)) {
    await goTo(page, stop, town);
    for (const colorScheme of ['light', 'dark'] as const) {
      const name = `${legName}-${stopName}.${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('#root [style*=background-color]').first()).toHaveCSS(
        'background-color',
        GROUNDS[colorScheme],
      );
      await comeToRest(page);
      if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`) });
      expect.soft(await seriousFaults(page), name).toEqual([]);
    }
  }
}

test('no serious fault: joining', ({ page }) => inspect(page, 'joining', JOINING));

for (const [name, leg] of Object.entries(NEWCOMER_LEGS))
  test(`no serious fault: ${name}`, ({ page, member: _ }) => inspect(page, name, leg));

for (const [name, leg] of Object.entries(RESIDENT_LEGS))
  test(`no serious fault: ${name}`, async ({ server, open }) => {
    const town = await buildTown(server);
    await inspect(await open(town.ada), name, leg, town);
  });

test('the tour stops at every route', async () => {
  const shape = (path = '') => path.replace(/:\w+/, ':id');
  const toured = [JOINING, ...Object.values({ ...NEWCOMER_LEGS, ...RESIDENT_LEGS })]
    .flatMap((leg) => Object.values(leg))
    .map(({ path }) => shape(path));
  const files = [
    'tab-routes.ts',
    ...(await readdir(join(NAVIGATION, 'routes'))).map((file) => `routes/${file}`),
  ];
  const sources = await Promise.all(files.map((file) => readFile(join(NAVIGATION, file), 'utf8')));
  const declared = [...sources.join().matchAll(/\bpath: '(.+?)'/g)].map(([, path]) => shape(path));

  expect(declared).toEqual(expect.arrayContaining(['discover', 'places/:id']));
  expect(declared.filter((path) => !toured.includes(path))).toEqual([]);
});
