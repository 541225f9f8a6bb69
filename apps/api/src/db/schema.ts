import type { AccountTables } from './tables/account';
import type { AssistantTables } from './tables/assistant';
import type { ChatTables } from './tables/chat';
import type { DogTables } from './tables/dogs';
import type { FeedTables } from './tables/feed';
import type { MatchTables } from './tables/match';
import type { MediaTables } from './tables/media';
import type { MemberTables } from './tables/members';
import type { ReportTables } from './tables/reports';
import type { UsageTables } from './tables/usage';
import type { VenueTables } from './tables/venues';
import type { WalkTables } from './tables/walks';

export type Tables = MemberTables &
  MediaTables &
  DogTables &
  AccountTables &
  VenueTables &
  UsageTables &
  MatchTables &
  ChatTables &
  FeedTables &
  ReportTables &
  WalkTables &
  AssistantTables;
