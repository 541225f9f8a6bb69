import type { Page } from '@playwright/test';

/** The next call to this address reaches the server, but its reply never reaches the page. */
export function loseNextReply(page: Page, url: RegExp) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
