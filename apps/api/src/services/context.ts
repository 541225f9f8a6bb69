import type { OutputOf, ServerEvent } from '@pet-friends/contracts/declare';
import type { Logger } from 'pino';
import type { CityMap } from '@/city-map/city-map';
import type { Db } from '@/db/database';
import type { VenueSearch } from '@/services/venue-search/follow-venues';
import type { Settings } from '@/settings';
import type { KnownSessions } from './auth/known-sessions';

/** Reaches open sockets, on every server process. Call it after the transaction has committed. */
export interface Live {
  send<E extends ServerEvent>(memberIds: string[], event: E, payload: OutputOf<E>): void;
  sendToAll<E extends ServerEvent>(event: E, payload: OutputOf<E>): void;
  /** Replaces the topics that a session's sockets on this process listen to. */
  watch(sessionId: string, topics: string[]): void;
  sendToWatchers<E extends ServerEvent>(topic: string, event: E, payload: OutputOf<E>): void;
  /** Closes these sessions' sockets, and has every process forget their tokens. */
  dropSessions(sessionIds: string[]): void;
}

/** All that a service needs from outside. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Logger;
  /** Epoch milliseconds. */
  now: () => number;
  live: Live;
  knownSessions: KnownSessions;
  venueSearch: VenueSearch;
  cityMap: CityMap;
}
