import type { GuideEntry } from '../shapes';
import { BEHAVIOUR } from './behaviour';
import { CARE } from './care';
import { FEEDING } from './feeding';
import { GEAR } from './gear';
import { HOME_LIFE } from './home-life';
import { OUTINGS } from './outings';
import { QUIRKS } from './quirks';
import { TRAINING } from './training';

/** By title. */
export const GUIDE: Record<string, GuideEntry> = {
  ...TRAINING,
  ...BEHAVIOUR,
  ...FEEDING,
  ...CARE,
  ...GEAR,
  ...OUTINGS,
  ...HOME_LIFE,
  ...QUIRKS,
};
