import { newId } from '@/lib/new-id';

// For the browser only. Its tabs share one storage, which each reads once and then overwrites, so
// only the newest may run. The claim lies in that storage, where it can be checked at each write:
// a frozen tab would miss a message, and Web Locks need HTTPS.

export const LIVE_TAB_KEY = 'live-tab';

const thisTab = newId();

/** False where the storage is blocked or full, which must not keep the app from starting. */
function claim(): boolean {
  try {
    localStorage.setItem(LIVE_TAB_KEY, thisTab);
    return true;
  } catch {
    return false;
  }
}

const hasClaimed = claim();

export function isLiveTab(): boolean {
  return !hasClaimed || localStorage.getItem(LIVE_TAB_KEY) === thisTab;
}

/** A page that returns from the browser's history has missed the storage's events. */
const NEWS = ['storage', 'pageshow'];

export function watchLiveTab(onNews: () => void): () => void {
  for (const event of NEWS) window.addEventListener(event, onNews);
  return () => NEWS.forEach((event) => window.removeEventListener(event, onNews));
}
