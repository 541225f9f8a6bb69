import { reportEndpoints } from '@pet-friends/contracts/reports';
import { button, expect } from '../../support/fixtures';
import { test, write } from '../../support/social';

test('offline, a like lowers the likes left, and Friends previews a waiting message', async ({
  friends: { ada },
  join,
  open,
}) => {
  await Promise.all([join('Milo'), join('Nala')]);
  const page = await open(ada, 'friends');
  await button(page, /^Luna/).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.route(/\/(messages|likes)$/, (route) => route.abort());
  await write(page, 'On my way');
  await button(page, 'Back').click();
  await expect(button(page, /^Luna.*You: On my way/)).toBeVisible();

  await page.goto('/app/match');
  await expect(page.getByText('19 likes left today')).toBeVisible();
  await button(page, /^Like (Milo|Nala)$/).click();
  await expect(page.getByText('18 likes left today')).toBeVisible();
});

test('a banner goes once its chat is open, whose menu reports the member and says that unfriending is final', async ({
  friends: { ada, bob, id },
  open,
  server,
}) => {
  const page = await open(ada, 'friends');
  // With the banner's own timer stopped, only opening the chat can take it away.
  await page.addInitScript(`{
    const later = setTimeout;
    setTimeout = (run, ms, ...rest) => (ms === 6000 ? 0 : later(run, ms, ...rest));
  }`);
  await page.reload();
  const banner = page.getByRole('status').filter({ hasText: 'Park at five?' });
  await expect(async () => {
    await bob.say(id, 'Park at five?');
    await expect(banner).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(page, /^Luna.*unread/).press('Enter');
  await expect(banner).toBeHidden();

  await button(page, 'Chat options').click();
  await button(page, 'Report member').click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await button(page, 'Send report').click();
  await server.cli('grant-moderator', ada.username);
  await expect
    .poll(async () => (await ada.call(reportEndpoints.listOpen, { query: {} })).reports)
    .toMatchObject([{ targetType: 'member', targetId: bob.id }]);

  await button(page, 'Chat options').click();
  await button(page, 'Unfriend').click();
  await expect(page.getByRole('dialog')).toContainText('This is final');
});
