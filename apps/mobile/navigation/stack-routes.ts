import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountRoutes, type AccountParams, type SignedOutParams } from './routes/account';
import { assistantRoutes, type AssistantParams } from './routes/assistant';
import { billingRoutes, type BillingParams } from './routes/billing';
import { chatRoutes, type ChatParams } from './routes/chat';
import { feedRoutes, type FeedParams } from './routes/feed';
import { matchRoutes, type MatchParams } from './routes/match';
import { memberRoutes, type MemberParams } from './routes/members';
import { outboxRoutes, type OutboxParams } from './routes/outbox';
import { reportRoutes, type ReportParams } from './routes/reports';
import { settingsRoutes, type SettingsParams } from './routes/settings';
import { venueRoutes, type VenueParams } from './routes/venues';
import { walkRoutes, type WalkParams } from './routes/walks';
import type { TabParams } from './tab-routes';

/** The screens that open over the tabs. */
export const STACK_ROUTES = {
  ...memberRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...venueRoutes,
  ...matchRoutes,
  ...chatRoutes,
  ...feedRoutes,
  ...outboxRoutes,
  ...reportRoutes,
  ...walkRoutes,
  ...assistantRoutes,
  ...billingRoutes,
};

export type RootParams = {
  SignIn: undefined;
  Onboarding: undefined;
  FirstDog: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & SignedOutParams &
  MemberParams &
  AccountParams &
  SettingsParams &
  VenueParams &
  MatchParams &
  ChatParams &
  FeedParams &
  OutboxParams &
  ReportParams &
  WalkParams &
  AssistantParams &
  BillingParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
