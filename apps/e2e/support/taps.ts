import type { Locator, Page } from '@playwright/test';

/** Two taps on one spot, the second as soon as the control has made way for whatever follows it. */
export async function doubleTap(page: Page, control: Locator) {
  await control.hover();
  const element = (await control.elementHandle())!;
  // The second tap comes from within the page, so that a slow machine cannot make it late.
  const tapped = element.evaluate((first) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    return new Promise<void>((resolve) => {
      const watcher = new MutationObserver(() => {
        if (first.isConnected) return;
        watcher.disconnect();
        (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
        resolve();
      });
      watcher.observe(document.body, { childList: true, subtree: true });
    });
  });
  await page.mouse.down();
  await page.mouse.up();
  await tapped;
}
