import { expect, type Locator, type Page, type ViewportSize } from '@playwright/test';

export const SMALLEST_PHONE = { width: 320, height: 568 };

/** The smallest phone with larger text. A browser zooms for that, which leaves fewer points. */
export function zoomedBy(factor: number): ViewportSize {
  const { width, height } = SMALLEST_PHONE;
  return { width: Math.round(width / factor), height: Math.round(height / factor) };
}

/** Runs in the page. Gives the words that are split over lines, or reach out of their button. */
function findBrokenWords(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const parent = text.parentElement!;
    if (!parent.checkVisibility({ visibilityProperty: true })) continue;
    const room = parent.closest('button')?.getBoundingClientRect().width ?? Infinity;
    for (const { 0: word, index } of text.textContent!.matchAll(/[\w:/]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 || range.getBoundingClientRect().width > room) broken.push(word);
    }
  }
  return broken;
}

export async function expectWholeWords(page: Page): Promise<void> {
  await page.evaluate('document.fonts.ready.then(() => true)');
  await expect.poll(() => page.evaluate(findBrokenWords)).toEqual([]);
}

/** As a member would. Playwright's own scrolling also moves what cannot be scrolled by hand. */
export async function scrollOver(element: Locator, down: number): Promise<void> {
  const { x, y } = (await element.boundingBox())!;
  await element.page().mouse.move(x + 5, y + 5);
  await element.page().mouse.wheel(0, down);
}
