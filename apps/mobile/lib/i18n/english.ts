import { account } from './en/account';
import { assistant } from './en/assistant';
import { auth } from './en/auth';
import { billing } from './en/billing';
import { chat } from './en/chat';
import { cities } from './en/cities';
import { common } from './en/common';
import { confirming } from './en/confirming';
import { dogs } from './en/dogs';
import { feed } from './en/feed';
import { map } from './en/map';
import { match } from './en/match';
import { members } from './en/members';
import { outbox } from './en/outbox';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { venues } from './en/venues';
import { walks } from './en/walks';

export const english = {
  account,
  assistant,
  auth,
  billing,
  chat,
  cities,
  common,
  confirming,
  dogs,
  feed,
  map,
  match,
  members,
  outbox,
  reports,
  settings,
  sharing,
  venues,
  walks,
};
