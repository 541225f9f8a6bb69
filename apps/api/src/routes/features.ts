import { accountRoutes } from './account';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { chatRoutes } from './chat';
import { cityRoutes } from './cities';
import { cityMapRoutes } from './city-map';
import { deskRoutes } from './desk';
import { dogRoutes } from './dogs';
import { feedRoutes } from './feed';
import { matchRoutes } from './match';
import { mediaRoutes } from './media';
import { memberRoutes } from './members';
import { reportRoutes } from './reports';
import { systemRoutes } from './system';
import { venueRoutes } from './venues';
import { venueSearchRoutes } from './venue-search';
import { walkRoutes } from './walks';

export const FEATURE_ROUTES = [
  systemRoutes,
  authRoutes,
  accountRoutes,
  memberRoutes,
  dogRoutes,
  mediaRoutes,
  cityRoutes,
  cityMapRoutes,
  venueSearchRoutes,
  venueRoutes,
  matchRoutes,
  chatRoutes,
  feedRoutes,
  reportRoutes,
  deskRoutes,
  walkRoutes,
  assistantRoutes,
  billingRoutes,
];
