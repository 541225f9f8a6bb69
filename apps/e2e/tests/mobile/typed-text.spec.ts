import type { Route } from '@playwright/test';
import { publish } from '../../../api/test/support/posts';
import { button, expect, field, test } from '../../support/fixtures';

test('a question that fails after the member has left is reported, and waits in the field', async ({
  page,
  member: _,
}) => {
  const question = 'My dog ate chocolate';
  const call = new Promise<Route>(
    (hold) =>
      void page.route(/:\d+\/assistant$/, (route) =>
        route.request().method() === 'POST' ? hold(route) : route.fallback(),
      ),
  );
  await page.goto('/app/discover');
  await button(page, 'Assistant').click();
  await field(page, 'Ask a question').fill(question);
  await page.keyboard.press('Enter');
  await button(page, 'Back').click();
  await button(page, 'Assistant').click();
  await expect(page.getByRole('log')).toContainText(question);
  await button(page, 'Back').click();

  await (await call).abort();
  await expect(page.getByText('Your question to the assistant was not answered')).toBeVisible();
  await page.goto('/app/assistant');
  await expect(field(page, 'Ask a question')).toHaveValue(question);
});

test('a refused comment is still in its field after a restart', async ({ page, member }) => {
  const { id } = await publish(member, { caption: 'At the lake' });
  const json = { error: { code: 'forbidden', message: 'Not now.' } };
  await page.route(/\/comments$/, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 403, json }) : route.fallback(),
  );
  await page.goto(`/app/posts/${id}`);
  await field(page, 'Add a comment').fill('What a swimmer');
  await button(page, 'Send comment').click();
  await expect(page.getByText('Not now.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Add a comment')).toHaveValue('What a swimmer');
});
