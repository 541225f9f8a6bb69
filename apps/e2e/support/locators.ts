import type { Locator, Page } from '@playwright/test';

export function button(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function tab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}
