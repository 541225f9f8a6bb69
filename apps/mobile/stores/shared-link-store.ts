import { HOUR_MS } from '@pet-friends/core/time';
import { createDeviceStore } from '@/lib/storage/kept-store';
import type { VenueLink } from '@/lib/venues/links';

/** Time enough to join and add a dog. A later sign-in has nothing to do with the link. */
const LINK_LIFE_MS = HOUR_MS;

/** The venue that someone saw before signing in. It is stored, so that a reload does not lose it. */
const useSharedLink = createDeviceStore('shared-link', {
  link: null as VenueLink | null,
  keptAt: 0,
});

export function keepSharedLink(link: VenueLink): void {
  useSharedLink.setState({ link, keptAt: Date.now() });
}

export function takeSharedLink(): VenueLink | null {
  const { link, keptAt } = useSharedLink.getState();
  if (link) useSharedLink.setState({ link: null });
  return Date.now() - keptAt < LINK_LIFE_MS ? link : null;
}
