import { METRES_PER_DEGREE } from '@pet-friends/core/distance';
import { MINUTE_MS } from '@pet-friends/core/time';
import { expect, type Page } from '@playwright/test';

const GATE = { latitude: 52.52, longitude: 13.4, accuracy: 8 };
const METRES_A_MINUTE = 75;

/** Opens the Walk tab, with a clock and a position that move only when the test moves them. */
export async function openWalkTab(page: Page, now = Date.now()) {
  let metres = 0;
  await page.clock.setFixedTime(now);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(GATE);
  await page.goto('/app/walk');
  await expect(page.getByRole('progressbar', { name: 'Today’s goal' })).toBeVisible();

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const fixArrives = () =>
    expect
      .poll(() => page.evaluate(() => localStorage.getItem('live-walk')))
      .toContain(`"t":${now}`);

  async function wait(milliseconds: number) {
    now += milliseconds;
    await page.clock.setFixedTime(now);
  }
  async function move(minutes: number) {
    await wait(minutes * MINUTE_MS);
    metres += minutes * METRES_A_MINUTE;
    const latitude = GATE.latitude + metres / METRES_PER_DEGREE;
    await page.context().setGeolocation({ ...GATE, latitude });
  }

  return {
    button,
    wait,
    /** Time and ground pass, with nothing expected of the app. */
    move,
    fixArrives,
    async start() {
      await button('Start walk').click();
      await expect(page.getByRole('heading', { name: 'Active walk' })).toBeVisible();
      await fixArrives();
    },
    async finish() {
      await button('Finish').click();
      await button('Save walk').click();
    },
    /** Walks north, with a fix every two minutes. */
    async stroll(minutes: number) {
      for (let done = 0; done < minutes; done += 2) {
        await move(2);
        await fixArrives();
      }
    },
    async shows(time: string, km: string) {
      await expect(page.getByRole('group', { name: `Time ${time}`, exact: true })).toBeVisible();
      await expect(page.getByRole('group', { name: `Distance ${km} km` })).toBeVisible();
    },
  };
}

export function setPageHidden(page: Page, hidden: boolean) {
  return page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    hidden ? 'hidden' : 'visible',
  );
}
