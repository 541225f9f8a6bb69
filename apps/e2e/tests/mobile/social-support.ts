import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { test as base, type BrowserContext, type Page } from '@playwright/test';
import { createClient } from '../../../api/test/support/client';
import { sampleDog } from '../../../api/test/support/samples';
import { launchServer } from './social-server';

export const PASSWORD = 'a long enough password';

export type Owner = Awaited<ReturnType<typeof register>>;

async function register(url: string, lon: number, dogName: string) {
  const username = `owner_${randomUUID().slice(0, 8)}`;
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await createClient(url).call(authEndpoints.signIn, {
    body: { email, password: PASSWORD },
  });
  const client = createClient(url, token);
  await client.call(memberEndpoints.updateOwn, { body: { username, lat: 10, lon } });
  const dog = await client.call(dogEndpoints.create, { body: sampleDog({ name: dogName }) });
  return {
    ...client,
    id: user.id,
    username,
    email,
    token,
    dog,
    like: (other: { dog: { id: string } }) =>
      client.call(matchEndpoints.like, {
        body: { fromDogId: dog.id, toDogId: other.dog.id, kind: 'like' },
      }),
    say: (id: string, body: string) =>
      client.call(chatEndpoints.send, { params: { id }, body: { id: randomUUID(), body } }),
    friendships: async () =>
      (await client.call(chatEndpoints.friendships, { query: {} })).friendships,
  };
}

interface Fixtures {
  /** A new member with a dog of this name, in a town that only this test uses. */
  join: (dogName: string) => Promise<Owner>;
  /** Opens a page of the app on a phone of the member's own. */
  open: (member: Owner, path: string) => Promise<Page>;
  friends: { ada: Owner; bob: Owner; id: string };
}

let towns = 0;

export const test = base.extend<Fixtures, { ownServer: Awaited<ReturnType<typeof launchServer>> }>({
  ownServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async join({ ownServer }, use) {
    const lon = (towns += 1);
    await use((dogName) => register(ownServer.url, lon, dogName));
  },
  async open({ browser, ownServer }, use) {
    const phones: BrowserContext[] = [];
    await use(async ({ id, token }, path) => {
      const session = JSON.stringify({ state: { token, memberId: id }, version: 1 });
      const phone = await browser.newContext({
        permissions: [],
        storageState: {
          cookies: [],
          origins: [{ origin: ownServer.url, localStorage: [{ name: 'session', value: session }] }],
        },
      });
      phones.push(phone);
      const page = await phone.newPage();
      await page.goto(`${ownServer.url}/app/${path}`);
      return page;
    });
    for (const phone of phones) await phone.close();
  },
  async friends({ join }, use) {
    const [ada, bob] = [await join('Rex'), await join('Luna')];
    await ada.like(bob);
    await use({ ada, bob, id: (await bob.like(ada)).friendship!.id });
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

/** The texts that match, from the top of the chat to its foot. */
export function bubbles(page: Page, texts: RegExp) {
  return page
    .getByRole('log')
    .getByText(texts)
    .evaluateAll((found) =>
      found
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
}

/** Cuts a page off from the API and the socket, but not from the app's files, as on a phone. */
export async function cutLink(page: Page) {
  let isCut = true;
  await page.route(/^https?:\/\/[^/]+\/(?!app|_expo|assets)/, (route) =>
    isCut ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isCut ? socket.close() : void socket.connectToServer(),
  );
  return () => void (isCut = false);
}
