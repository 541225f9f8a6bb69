import {
  DOG_FACT_VALUES,
  DOG_POLICIES,
  VENUE_CATEGORIES,
  VENUE_KINDS,
} from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import { latitude, longitude, requiredText, typedText } from './fields';

const phone = typedText(40).regex(/^(\+?[\d ()/.-]{3,})?$/, 'Write a number like +49 30 123456.');
const webAddress = z.url({ protocol: /^https?$/ });

/** What a member can suggest about a venue. */
export const suggestedFields = z.object({
  name: requiredText(120),
  category: z.enum(VENUE_CATEGORIES),
  lat: latitude,
  lon: longitude,
  address: typedText(200),
  openingHours: typedText(255).describe('As in OpenStreetMap, or in plain words; empty if unknown'),
  dogPolicy: z.enum(DOG_POLICIES),
});
export type SuggestedFields = z.output<typeof suggestedFields>;

/** What a moderator can correct. Empty text is unknown, and `kind` decides `category`. */
export const editableFields = suggestedFields.extend({
  kind: z.enum(VENUE_KINDS),
  cuisine: typedText(120),
  phone,
  emergencyPhone: phone,
  takesEmergencies: z.enum(['yes', 'no']),
  website: typedText(300).refine(
    (text) => text === '' || webAddress.safeParse(text).success,
    'Write an address that starts with https://.',
  ),
  leash: z.enum([...DOG_FACT_VALUES.leash, 'unknown']),
  waterBowl: z.enum([...DOG_FACT_VALUES.waterBowl, 'unknown']),
  sizeLimit: z.enum([...DOG_FACT_VALUES.sizeLimit, 'unknown']),
  outdoorSeating: z.enum([...DOG_FACT_VALUES.outdoorSeating, 'unknown']),
  fenced: z.enum([...DOG_FACT_VALUES.fenced, 'unknown']),
});
export type EditableFields = z.output<typeof editableFields>;

/** The same in a reply, where imported text need not keep to the limits on typed text. */
export const standingFields = editableFields.extend({
  name: z.string(),
  address: z.string(),
  openingHours: z.string(),
  cuisine: z.string(),
  phone: z.string(),
  emergencyPhone: z.string(),
  website: z.string(),
});

export const storedSuggestion = standingFields.pick({
  name: true,
  category: true,
  lat: true,
  lon: true,
  address: true,
  openingHours: true,
  dogPolicy: true,
});
