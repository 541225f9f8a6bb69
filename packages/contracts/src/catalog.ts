import { accountEndpoints } from './account';
import { assistantEndpoints } from './assistant';
import { authEndpoints } from './auth';
import { billingEndpoints } from './billing';
import { chatEndpoints, chatClientEvents, chatServerEvents } from './chat';
import { cityEndpoints } from './cities';
import { cityMapEndpoints } from './city-map';
import { deskEndpoints } from './desk';
import { dogEndpoints } from './dogs';
import { feedClientEvents, feedEndpoints, feedServerEvents } from './feed';
import { matchEndpoints, matchServerEvents } from './match';
import { mediaEndpoints } from './media';
import { memberEndpoints } from './members';
import { noticeEndpoints, noticeServerEvents } from './notices';
import { reportEndpoints } from './reports';
import { sharedVenueEndpoints } from './shared-venues';
import { systemEndpoints } from './system';
import { venueSearchEndpoints } from './venue-search';
import { venueEndpoints } from './venues';
import { walkEndpoints } from './walks';
import type { ClientEvent, Endpoint, ServerEvent } from './declare';

// Everything that is declared, for checks that must leave nothing out.

export const ALL_ENDPOINTS: Endpoint[] = [
  systemEndpoints,
  authEndpoints,
  accountEndpoints,
  memberEndpoints,
  dogEndpoints,
  mediaEndpoints,
  cityEndpoints,
  cityMapEndpoints,
  venueSearchEndpoints,
  venueEndpoints,
  sharedVenueEndpoints,
  matchEndpoints,
  chatEndpoints,
  feedEndpoints,
  reportEndpoints,
  noticeEndpoints,
  deskEndpoints,
  walkEndpoints,
  assistantEndpoints,
  billingEndpoints,
].flatMap((feature) => Object.values<Endpoint>(feature));

export const ALL_CLIENT_EVENTS: ClientEvent[] = [chatClientEvents, feedClientEvents].flatMap(
  (feature) => Object.values<ClientEvent>(feature),
);

export const ALL_SERVER_EVENTS: ServerEvent[] = [
  matchServerEvents,
  chatServerEvents,
  feedServerEvents,
  noticeServerEvents,
].flatMap((feature) => Object.values<ServerEvent>(feature));
