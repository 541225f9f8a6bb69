import type { Page } from '@playwright/test';

/** Stores a queued write of a kind that this release does not know, for the next start. */
export function storeUnknownWrite(page: Page) {
  const write = {
    id: 'later',
    kind: 'from-a-later-release',
    lane: 'main',
    queuedAt: 1_800_000_000_000,
    input: {},
  };
  return page.evaluate((json) => localStorage.setItem('outbox:later', json), JSON.stringify(write));
}
