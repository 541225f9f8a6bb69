import { randomBytes } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { button, field } from './locators';
import { PASSWORD } from './members';

export const RECOVERY_CODE = /^\w{5}(-\w{5}){3}$/;

export function newPerson() {
  const random = () => randomBytes(5).toString('hex');
  const marker = `m${random()}`;
  return {
    marker,
    email: `${marker}@planted.example`,
    username: `u${random()}`,
    dog: `Dog ${random()}`,
  };
}
export type Person = ReturnType<typeof newPerson>;

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** From Sign-in to Onboarding. */
export async function submitJoining(page: Page, email: string) {
  await submitSignIn(page, email);
  await button(page, "I'm new here").click();
  await field(page, 'Repeat password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

export async function typeNewPassword(page: Page, password: string) {
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat password').fill(password);
}

/** From Onboarding to Discover. */
export async function finishOnboarding(page: Page, { username, dog }: Person) {
  await field(page, 'Username').fill(username);
  await button(page, 'Continue').click();
  await field(page, 'Name').fill(dog);
  await field(page, 'Breed').fill('Beagle');
  await page.getByLabel('Year').selectOption({ index: 3 });
  await button(page, 'Save dog').click();
  await expect(button(page, 'Profile')).toBeVisible();
}

/** Joins through the screens, opens Profile, and returns the recovery code. */
export async function joinAndOpenProfile(page: Page, person: Person) {
  await page.goto('/');
  await submitJoining(page, person.email);
  const code = await page.getByText(RECOVERY_CODE).innerText();
  await button(page, 'I have saved it').click();
  await finishOnboarding(page, person);
  await button(page, 'Profile').click();
  return code;
}

/** The page, hidden screens and inputs included, and all that the browser stores for the app. */
export async function allOnDevice(page: Page) {
  const inPage = await page.evaluate(async () => [
    location.href,
    history.state,
    document.documentElement.outerHTML,
    [...document.querySelectorAll<HTMLInputElement>('input, textarea')].map(({ value }) => value),
    { ...sessionStorage },
    await caches.keys(),
  ]);
  return JSON.stringify([inPage, await page.context().storageState({ indexedDB: true })]);
}
