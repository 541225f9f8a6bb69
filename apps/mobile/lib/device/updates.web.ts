import { SECOND_MS } from '@pet-friends/core/time';

/** The worker fetches the whole app, which must not compete with the first screen. */
const HEAD_START_MS = 3 * SECOND_MS;

function load(worker: ServiceWorker): void {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

async function register(onReady: (load: () => void) => void): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  const offer = (): void => {
    const { waiting } = registration;
    if (waiting && navigator.serviceWorker.controller) onReady(() => load(waiting));
  };
  const awaitInstall = (): void => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', awaitInstall);
  awaitInstall();
  offer();
  // An installed app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().then(offer, () => undefined);
  });
}

/**
 * A new release is fetched in the background and waits, so that the running one keeps all its
 * files. It takes over when the member asks, or when the app is next opened.
 */
export function watchForUpdate(onReady: (load: () => void) => void): void {
  // Plain HTTP has no service workers, and the development server no worker file.
  if (!('serviceWorker' in navigator) || __DEV__) return;
  setTimeout(() => register(onReady).catch(() => undefined), HEAD_START_MS);
}
