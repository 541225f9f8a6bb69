import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { matchEndpoints } from '@pet-friends/contracts/match';
import type { Page } from '@playwright/test';
import { button, test as base } from './fixtures';
import type { Member } from './members';

export type Owner = ReturnType<typeof asOwner>;

export function asOwner(member: Member) {
  return {
    ...member,
    like: (other: Member) =>
      member.call(matchEndpoints.like, {
        body: { fromDogId: member.dog.id, toDogId: other.dog.id, kind: 'like' },
      }),
    say: (id: string, body: string) =>
      member.call(chatEndpoints.send, { params: { id }, body: { id: randomUUID(), body } }),
    friendships: async () =>
      (await member.call(chatEndpoints.friendships, { query: {} })).friendships,
  };
}

interface Fixtures {
  /** A new member with a dog of this name, in the same town as the others. */
  join: (dogName: string) => Promise<Owner>;
  friends: { ada: Owner; bob: Owner; id: string };
}

export const test = base.extend<Fixtures>({
  join: ({ register }, use) =>
    use(async (dogName) => asOwner(await register({ dogName, profile: { lat: 10, lon: 1 } }))),
  async friends({ join }, use) {
    const [ada, bob] = [await join('Rex'), await join('Luna')];
    await ada.like(bob);
    await use({ ada, bob, id: (await bob.like(ada)).friendship!.id });
  },
});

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
