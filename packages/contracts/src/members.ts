import { LIMITS } from '@pet-friends/core/limits';
import { TIERS } from '@pet-friends/core/tiers';
import { isTimeZone } from '@pet-friends/core/time';
import { z } from 'zod';
import { city, cityId } from './cities';
import type { Endpoint } from './declare';
import { ownDog, publicDog } from './dogs';
import { idParams, instant, latitude, longitude } from './fields';

/** The one shape in which other members appear. A deleted member has no username. */
export const publicMember = z.object({ id: z.string(), username: z.string().nullable() });
export type PublicMember = z.output<typeof publicMember>;

const publicProfile = publicMember.extend({ dogs: z.array(publicDog) });
export type PublicProfile = z.output<typeof publicProfile>;

export const ownProfile = z.object({
  id: z.string(),
  /** `null` until the member has chosen one. */
  username: z.string().nullable(),
  city: city.nullable(),
  timeZone: z.string(),
  matchRadius: z.number(),
  tier: z.enum(TIERS),
  tierExpiresAt: instant.nullable(),
  tierRenews: z.boolean(),
  role: z.enum(['member', 'moderator']),
  suspended: z.boolean(),
  dogs: z.array(ownDog),
});
export type OwnProfile = z.output<typeof ownProfile>;

const { min, max } = LIMITS.username;
export const usernameField = z
  .string()
  .trim()
  .toLowerCase()
  .min(min, `Use ${min} to ${max} characters.`)
  .max(max, `Use ${min} to ${max} characters.`)
  .regex(/^[a-z0-9_.]*$/, 'Use only the letters a to z, digits, dots and underscores.');

const profileChanges = z
  .object({
    username: usernameField,
    lat: latitude,
    lon: longitude,
    cityId,
    timeZone: z.string().max(64).refine(isTimeZone, 'Give a time zone such as Europe/Berlin.'),
    matchRadius: z.number().int().min(1000).max(100_000).describe('Metres'),
  })
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lon'],
    error: 'Give lat and lon together.',
  });
export type ProfileChanges = z.output<typeof profileChanges>;

export const memberEndpoints = {
  readOwn: {
    method: 'GET',
    path: '/me',
    summary: 'Your own profile',
    access: 'member',
    output: ownProfile,
  },
  updateOwn: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your username, position, city, time zone or Match radius',
    access: 'member',
    body: profileChanges,
    output: ownProfile,
  },
  checkUsername: {
    method: 'POST',
    path: '/me/username-check',
    summary: 'Whether a username hints at your sign-in address, which the app does not keep',
    access: 'member',
    ratePerMinute: 120,
    body: z.object({ username: usernameField }),
    output: z.object({ reveals: z.enum(['whole', 'name', 'none']) }),
  },
  readPublic: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A member as others see them',
    access: 'member',
    params: idParams,
    output: publicProfile,
  },
} as const satisfies Record<string, Endpoint>;
