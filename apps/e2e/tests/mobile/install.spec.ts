import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import type { Page } from '@playwright/test';
import { wholeChromium } from '../../../../scripts/lib/chromium';
import { button, expect } from '../../support/fixtures';
import { storeSession } from '../../support/members';
import { CENTRE, importPlaces } from '../../support/places';
import { test, write } from '../../support/social';

test.use({
  serviceWorkers: 'allow',
  permissions: ['geolocation'],
  geolocation: { latitude: CENTRE.lat, longitude: CENTRE.lon },
});

const shown = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const isServedByWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
    timeout: 90_000,
  });
const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('with the server stopped, the app starts and shows what it has kept', async ({
  page,
  context,
  server,
  friends,
}) => {
  const { ada, bob, id } = friends;
  const idOf = await importPlaces(server, ada);
  await ada.call(venueEndpoints.save, { params: { id: idOf('Wasserturm') } });
  await bob.say(id, 'Park at five?');
  await storeSession(context, ada);
  await page.goto('/app/emergency');
  await shown(page, 'Nachtklinik');
  await page.goto('/app/friends');
  await button(page, /^Luna/).click();
  await expect(page.getByRole('log')).toContainText('Park at five?');
  await isServedByWorker(page);
  const isKept = (text: string) =>
    page.waitForFunction((text) => Object.values(localStorage).join().includes(text), text);
  await Promise.all(['transcript', 'Wasserturm', 'Nachtklinik'].map(isKept));

  await server.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  for (const [path, text] of [
    ['saved-places', 'Café Wasserturm'],
    ['emergency', 'Nachtklinik'],
    ['friends', 'Luna'],
    [`friends/${id}`, 'Park at five?'],
  ] as const) {
    await page.goto(`/app/${path}`);
    await shown(page, text);
  }
});

test('after a sign-out the worker holds only the app itself', async ({ page, member: _ }) => {
  await page.goto('/app/profile');
  await isServedByWorker(page);
  const appFiles = await cachedPaths(page);
  await page.evaluate(() => fetch('/tiles/14/8801/5373.mvt'));
  await expect.poll(() => cachedPaths(page)).toContain('/tiles/14/8801/5373.mvt');
  await button(page, 'Sign out').click();
  await expect.poll(() => cachedPaths(page)).toEqual(appFiles);
});

test('a new release is offered, and takes over with the queue and the walk intact', async ({
  page,
  context,
  server,
  friends,
}) => {
  const site = { release: 1, takesMessages: false };
  const front = createServer(async (call, reply) => {
    if (call.url === '/service-worker.js') {
      const worker = await (await fetch(server.url + call.url)).text();
      return reply
        .setHeader('content-type', 'text/javascript')
        .end(`${worker}\n// ${site.release}`);
    }
    if (call.method === 'POST' && !site.takesMessages) return reply.destroy();
    const { method, headers } = call;
    const onward = request(server.url + call.url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    );
    call.pipe(onward.on('error', () => reply.destroy()));
  }).listen(0, '127.0.0.1');
  await once(front, 'listening');
  const url = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;

  await storeSession(context, friends.ada);
  await page.goto(`${url}/app/walk`);
  await button(page, 'Start walk').click();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await isServedByWorker(page);
  await page.goto(`${url}/app/friends/${friends.id}`);
  await write(page, 'On my way');
  await shown(page, 'Waiting for connection');

  site.release = 2;
  await page.reload();
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  site.takesMessages = true;
  await page.goto(`${url}/app/walk`);
  await expect(button(page, 'Resume')).toBeVisible();
  await expect
    .poll(() => friends.bob.call(chatEndpoints.history, { params: { id: friends.id }, query: {} }))
    .toMatchObject({ messages: [{ body: 'On my way' }] });
  front.closeAllConnections();
  front.close();
});

test('Chromium finds the app installable', async ({ playwright, server }) => {
  // Nothing can be installed from a private window, which every ordinary test page is.
  const profile = await playwright.chromium.launchPersistentContext('', {
    executablePath: wholeChromium(),
    channel: 'chromium',
  });
  const page = await profile.newPage();
  const devTools = await profile.newCDPSession(page);
  const faultsAt = async (path: string) => {
    await page.goto(server.url + path);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    return installabilityErrors.map(({ errorId }) => errorId);
  };
  expect(await faultsAt('/health')).toContain('no-manifest');
  expect(await faultsAt('/')).toEqual([]);
  await profile.close();
});
