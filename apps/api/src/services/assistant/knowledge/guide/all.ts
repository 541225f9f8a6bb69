import type { GuideEntry } from '../shapes';
import { AGES } from './ages';
import { BEHAVIOUR } from './behaviour';
import { CARE } from './care';
import { FEEDING } from './feeding';
import { GEAR } from './gear';
import { GROOMING } from './grooming';
import { HOME_LIFE } from './home-life';
import { OUTINGS } from './outings';
import { QUIRKS } from './quirks';
import { TRAINING } from './training';
import { TRAVEL } from './travel';
import { WEATHER } from './weather';

/** By title. */
export const GUIDE: Record<string, GuideEntry> = {
  ...TRAINING,
  ...BEHAVIOUR,
  ...FEEDING,
  ...GROOMING,
  ...WEATHER,
  ...TRAVEL,
  ...CARE,
  ...AGES,
  ...GEAR,
  ...OUTINGS,
  ...HOME_LIFE,
  ...QUIRKS,
};
