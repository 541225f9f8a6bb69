import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { expect, test } from '../../support/fixtures';
import { finishOnboarding, newPerson, submitJoining } from '../../support/privacy';

const BUDGET_BYTES = 600_000;

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

/** Holds all the script that the page has asked for when its first card appears to the budget. */
async function expectWithinBudget(page: Page, reachDiscover = async () => {}) {
  await page.goto('/', { waitUntil: 'commit' });
  const asked = page.evaluate(
    () =>
      new Promise<string[]>((resolve) =>
        new MutationObserver(() => {
          if (!document.querySelector('[data-testid=venue-card]')) return;
          const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
          resolve([...loaded, ...[...document.scripts].map(({ src }) => src)]);
        }).observe(document, { childList: true, subtree: true }),
      ),
  );
  await reachDiscover();

  let bytes = 0;
  for (const url of new Set((await asked).filter((name) => name.endsWith('.js')))) {
    bytes += gzipSync(await (await page.request.get(url)).body(), { level: 9 }).length;
  }
  console.log(`${test.info().title}: ${bytes} bytes`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
}

test('a returning member loads at most 600 KB of gzipped script', async ({ page, member: _ }) => {
  await expectWithinBudget(page);
});

test('a new member loads at most 600 KB of gzipped script', async ({ page }) => {
  const ada = newPerson();
  await expectWithinBudget(page, async () => {
    await submitJoining(page, ada.email);
    await finishOnboarding(page, ada);
  });
});
