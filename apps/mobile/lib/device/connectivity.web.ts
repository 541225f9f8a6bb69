import { onlineManager } from '@tanstack/react-query';

/** The query cache follows the browser's events by itself, but assumes a link at the start. */
export function watchConnectivity(): void {
  onlineManager.setOnline(navigator.onLine);
}
