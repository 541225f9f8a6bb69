import type { GuideEntry } from '../shapes';
import { BEHAVIOUR } from './behaviour';
import { CARE } from './care';
import { FEEDING } from './feeding';
import { TRAINING } from './training';

/** By title. */
export const GUIDE: Record<string, GuideEntry> = { ...TRAINING, ...BEHAVIOUR, ...FEEDING, ...CARE };
