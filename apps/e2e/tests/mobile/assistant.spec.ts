import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { button, expect, field, test } from '../../support/fixtures';

test('answers are kept, and the daily limit leads to the plans', async ({ page, member }) => {
  await page.goto('/app/assistant');
  await button(page, 'Plan today’s walk').click();
  await expect(page.getByText('left of today’s goal')).toBeVisible();

  await field(page, 'Ask a question').fill('He ate chocolate');
  await button(page, 'Send').click();
  await expect(page.getByText('3 questions left today')).toBeVisible();
  await page.reload();
  await expect(page.getByText('consult a veterinarian now')).toBeVisible();
  await expect(button(page, 'All emergency vets')).toBeVisible();

  for (const text of ['Hi', 'Hello', 'Thanks'])
    await member.call(assistantEndpoints.ask, { body: { text } });
  await field(page, 'Ask a question').fill('One more?');
  await button(page, 'Send').click();
  await expect(page).toHaveURL(/plans\?reason=questions/);
});

test('offline, it says that it needs a connection', async ({ page, context, member: _member }) => {
  await page.goto('/app/assistant');
  await field(page, 'Ask a question').fill('Find a park');
  await context.setOffline(true);
  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});
