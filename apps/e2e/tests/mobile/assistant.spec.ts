import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { button, expect, field, test } from '../../support/fixtures';
import { CENTRE, importPlaces } from '../../support/places';

test('the daily limit leads to the plans, but an emergency still gets a vet to call', async ({
  page,
  server,
  member,
}) => {
  await importPlaces(server, member);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: CENTRE.lat, longitude: CENTRE.lon });
  await page.goto('/app/assistant');
  await button(page, 'Plan today’s walk').click();
  await expect(page.getByText('left of today’s goal')).toBeVisible();
  await expect(page.getByText('4 questions left today')).toBeVisible();
  for (const text of ['Hi', 'Hello', 'Thanks', 'Bye'])
    await member.call(assistantEndpoints.ask, { body: { text } });

  await field(page, 'Ask a question').fill('she ate grapes and is not breathing');
  await button(page, 'Send').click();
  await expect(page.getByText('consult a veterinarian now')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Call .*Nachtklinik/)).toBeVisible();

  await field(page, 'Ask a question').fill('How often should I brush him?');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(/plans\?reason=questions/);
});

test('offline, it says so and leads to the emergency list', async ({
  page,
  context,
  member: _member,
}) => {
  await page.goto('/app/assistant');
  await field(page, 'Ask a question').fill('Find a park');
  await context.setOffline(true);
  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'All emergency vets').click();
  await expect(page).toHaveURL(/emergency/);
});
