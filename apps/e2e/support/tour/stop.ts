import { expect, type Page } from '@playwright/test';
import { button } from '../locators';
import type { Town } from './town';

type Step = string | RegExp | ((page: Page, town: Town) => Promise<unknown>);

/** One state of one screen. */
export interface Stop {
  /** Under /app/, where `:name` is the id of that thing in the town. Without it the page stays. */
  path?: string;
  /** A name is a button to tap. */
  steps?: Step[];
  /** Text that is there only once the state is reached. */
  shows: string | RegExp;
}

/** Stops that are visited in order on one phone, by their names. */
export type Leg = Record<string, Stop>;

export async function goTo(page: Page, { path, steps = [], shows }: Stop, town?: Town) {
  if (path) await page.goto(`/app/${path.replace(/:(\w+)/, (_, name) => town!.ids[name]!)}`);
  for (const step of steps)
    await (typeof step === 'function' ? step(page, town!) : button(page, step).last().click());
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
}

export const type = (label: string, text: string) => (page: Page) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).fill(text);
