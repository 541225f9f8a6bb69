import { assistantData } from '@/services/assistant/member-data';
// eslint-disable-next-line no-restricted-syntax -- the member's own export is the one way out
import { addressData } from '@/services/auth/credentials';
import { sessionData } from '@/services/auth/member-data';
import { chatData } from '@/services/chat/member-data';
import { dogData } from '@/services/dogs/member-data';
import { feedData } from '@/services/feed/member-data';
import { matchData } from '@/services/match/member-data';
import { mediaData } from '@/services/media/member-data';
import { noticeData, reportData } from '@/services/reports/member-data';
import { usageData } from '@/services/usage/member-data';
import { venueData } from '@/services/venues/member-data';
import { walkData } from '@/services/walks/member-data';

/** All that is stored about members, in the order of erasing: what refers to a thing goes first. */
export const MEMBER_DATA = [
  addressData,
  sessionData,
  reportData,
  noticeData,
  feedData,
  assistantData,
  walkData,
  chatData,
  matchData,
  usageData,
  venueData,
  dogData,
  mediaData,
] as const;
