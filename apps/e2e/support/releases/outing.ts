import { chatEndpoints } from '@pet-friends/contracts/chat';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { HOUR_MS } from '@pet-friends/core/time';
import { expect, type Page } from '@playwright/test';
import { publish } from '../../../api/test/support/posts';
import { untilKept } from '../discover';
import { photoFile, sharePost } from '../feed';
import { button, field, tab } from '../locators';
import { registerMember, storeSession } from '../members';
import { CENTRE, importPlaces } from '../places';
import type { Server } from '../server';
import { asOwner, write } from '../social';
import { openWalkTab } from '../walks';

/** The phone's clock, which never depends on the day of the test. */
export const SETTING_OUT = Date.parse('2025-06-01T09:00:00Z');

/** What the server holds before Ada loses her connection. Frozen stores rely on all of it. */
export async function setScene(server: Server) {
  const join = async (username: string, dogName: string) =>
    asOwner(await registerMember(server.url, { username, dogName, profile: CENTRE }));
  const [ada, ben, cem] = [
    await join('ada', 'Rex'),
    await join('ben', 'Luna'),
    await join('cem', 'Milo'),
  ];
  const idOf = await importPlaces(server, ada);
  const [cafe, park] = [idOf('Café Wasserturm'), idOf('Lindenwiese')];
  await ada.call(venueEndpoints.save, { params: { id: park } });
  await ada.like(ben);
  const chat = (await ben.like(ada)).friendship!;
  const { message } = await ben.say(chat.id, 'Park at five?');
  await ada.call(chatEndpoints.markRead, { params: chat, body: { seq: message.seq } });
  const post = await publish(ben, { caption: 'At the lake' });
  const ids = {
    ...{ token: ada.token, ada: ada.id, ben: ben.id, cem: cem.id },
    ...{ rex: ada.dog.id, luna: ben.dog.id, milo: cem.dog.id },
    ...{ cafe, park, chat: chat.id, message: message.id, post: post.id, photo: post.mediaKeys[0]! },
  };
  return { ada, ids };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** Ada looks round, loses her connection, queues a write of each kind, and sets off on a walk. */
export async function goOnOuting(page: Page, { ada }: Scene) {
  await storeSession(page.context(), ada);
  const isStored = (key: string, text: string) =>
    expect.poll(() => page.evaluate((name) => localStorage[name], key)).toContain(text);

  await page.clock.setSystemTime(SETTING_OUT - HOUR_MS);
  await page.goto('/app/feed');
  await isStored('query-cache', 'At the lake');
  await tab(page, 'Match').click();
  await isStored('query-cache', 'Milo');
  await tab(page, 'Discover').click();
  await untilKept(page, 'areas', 'Kleine Pause');
  await untilKept(page, 'venues', 'Lindenwiese');
  await button(page, 'Emergency vet').click();
  await untilKept(page, 'venues', 'Nachtklinik');
  await button(page, 'Back').click();
  await button(page, 'Friends').click();
  await button(page, /^Luna/).click();
  await expect(page.getByRole('log')).toContainText('Park at five?');
  await page.route(/./, (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.abort(),
  );

  await write(page, 'On my way');
  await field(page, 'Message').fill('Half a thought');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Café' }).click();
  await button(page, /^Café Wasserturm/).click();
  await button(page, 'Save').click();
  await button(page, /^Add what you know/).click();
  await button(page, /^Water bowl not known/).click();
  await page.getByRole('dialog').getByText('Water bowl', { exact: true }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Tip (optional)').fill('Lovely shade.');
  await button(page, 'Save rating').click();
  await button(page, 'Back').click();

  await tab(page, 'Match').click();
  await button(page, 'Like Milo').click();
  await expect(button(page, 'Like Milo')).toBeHidden();
  await tab(page, 'Feed').click();
  await button(page, 'Like, 0 likes').click();
  await button(page, '0 comments').click();
  await field(page, 'Add a comment').fill('What a swimmer');
  await button(page, 'Send comment').click();
  await button(page, 'Back').click();
  await sharePost(page, [await photoFile(8, 8)], 'First snow');
  await expect(button(page, 'Retry')).toBeVisible();

  const walk = await openWalkTab(page, SETTING_OUT);
  await walk.start();
  await walk.stroll(2);
  await walk.finish();
  await walk.start();
  await walk.stroll(4);
}
