import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { MINUTE_MS } from '@pet-friends/core/time';
import type { Page } from '@playwright/test';
import { exportOf } from '../../../api/test/support/export';
import { PASSWORD } from '../../support/members';
import { button, expect, field, test } from '../../support/fixtures';
import { tab } from '../../support/locators';
import { CENTRE } from '../../support/places';
import {
  readDevice,
  withIds,
  withNames,
  writeDevice,
  type DeviceStore,
} from '../../support/releases/device-store';
import { goOnOuting, setScene, SETTING_OUT, type Scene } from '../../support/releases/outing';
import { cutLink } from '../../support/social';

// Each file is what one release left on a device, and is never edited. To add one, run this test
// on the release's build with FREEZE_AS set to its version.
const FROZEN = new URL('../../support/releases/fixtures/', import.meta.url);

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: CENTRE.lat, longitude: CENTRE.lon },
});
test.slow();

async function expectAllToSurvive(page: Page, device: DeviceStore, { ada, ids }: Scene) {
  const shown = (text: string) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.clock.setSystemTime(SETTING_OUT + 30 * MINUTE_MS);
  await writeDevice(page, device);
  const restoreLink = await cutLink(page);
  await page.goto('/app/discover');

  await shown('The app was closed during this walk');
  await expect(page.getByRole('group', { name: 'Distance 0.30 km' })).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Save walk').click();
  await shown('2 min · 0.15 km');
  await tab(page, 'Discover').click();
  await expect(page.getByRole('checkbox', { name: 'Café' })).toBeChecked();
  await expect(page.getByTestId('venue-card')).toContainText(['Café Wasserturm', 'Kleine Pause']);
  await button(page, 'Emergency vet').click();
  await shown('Nachtklinik');
  await button(page, 'Back').click();
  await tab(page, 'Feed').click();
  await shown('At the lake');
  await shown('First snow');
  await button(page, 'Profile').click();
  await expect(button(page, /^(Café Wasserturm|Lindenwiese),/)).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, 'Friends').click();
  await button(page, /^Luna/).click();
  await shown('Park at five?');
  await shown('On my way');
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  restoreLink();
  await page.reload();
  const including = (fields: object) => expect.arrayContaining([expect.objectContaining(fields)]);
  await expect
    .poll(() => exportOf(ada, PASSWORD), { intervals: [3000] })
    .toMatchObject({
      sentMessages: including({ body: 'On my way' }),
      savedVenues: including({ venueId: ids.cafe }),
      venueFacts: [{ venueId: ids.cafe, fact: 'waterBowl', value: 'yes' }],
      venueRatings: [{ venueId: ids.cafe, stars: 4, tip: 'Lovely shade.' }],
      likes: including({ toDogId: ids.milo, kind: 'like' }),
      likedPostIds: [ids.post],
      comments: [{ postId: ids.post, body: 'What a swimmer' }],
      posts: [{ caption: 'First snow', mediaKeys: [expect.any(String)] }],
      walks: expect.arrayContaining(
        [150, 300].map((distanceM) => expect.objectContaining({ distanceM })),
      ),
    });
}

for (const file of readdirSync(FROZEN))
  test(`the device store in ${file} opens whole, and its queue is delivered`, async ({
    page,
    server,
  }) => {
    const scene = await setScene(server);
    const frozen = JSON.parse(readFileSync(new URL(file, FROZEN), 'utf8'));
    await expectAllToSurvive(page, withIds(frozen, scene.ids), scene);
  });

test('so does the device store that this build writes', async ({ page, browser, server }) => {
  const scene = await setScene(server);
  const before = await browser.newPage();
  await goOnOuting(before, scene);
  const device = await readDevice(before);
  await before.close();
  await expectAllToSurvive(page, device, scene);

  const { FREEZE_AS } = process.env;
  if (FREEZE_AS)
    writeFileSync(
      new URL(`${FREEZE_AS}.json`, FROZEN),
      `${JSON.stringify(withNames(device, scene.ids), null, 2)}\n`,
      { flag: 'wx' },
    );
});
