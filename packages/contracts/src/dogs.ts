import { containsEmailAddress } from '@pet-friends/core/email-address';
import { LIMITS } from '@pet-friends/core/limits';
import { DAY_MS } from '@pet-friends/core/time';
import { DOG_SIZES } from '@pet-friends/core/venue-filters';
import { z } from 'zod';
import type { Endpoint } from './declare';
import { idParams, mediaKey, requiredText, typedText, uuid } from './fields';

export const DOG_ENERGIES = ['low', 'medium', 'high'] as const;

/** A dog as every member may see it. */
export const publicDog = z.object({
  id: z.string(),
  name: z.string(),
  breed: z.string(),
  birthDate: z.string(),
  size: z.enum(DOG_SIZES),
  energy: z.enum(DOG_ENERGIES),
  bio: z.string(),
  photoKeys: z.array(z.string()),
});
export type PublicDog = z.output<typeof publicDog>;

export const ownDog = publicDog.extend({ isMatchActive: z.boolean() });
export type OwnDog = z.output<typeof ownDog>;

const birthDate = z.iso
  .date({ error: 'Choose a real day, month and year.', abort: true })
  // A day's grace, since it is already tomorrow somewhere.
  .refine((date) => Date.parse(date) <= Date.now() + DAY_MS, 'This day has not come yet.')
  .refine((date) => date >= '1980', 'That is too long ago for a dog.');

export const ADDRESS_IN_DOG_TEXT =
  'Every member can read this, so please leave e-mail addresses out. Friends can reach you in chat.';

function withoutAddress(text: z.ZodString): z.ZodString {
  return text.refine((typed) => !containsEmailAddress(typed), ADDRESS_IN_DOG_TEXT);
}

export const dogFields = z.object({
  name: withoutAddress(requiredText(LIMITS.dogName)),
  breed: withoutAddress(requiredText(LIMITS.dogBreed)),
  birthDate,
  size: z.enum(DOG_SIZES),
  energy: z.enum(DOG_ENERGIES),
  bio: withoutAddress(typedText(LIMITS.dogBio)),
  photoKeys: z.array(mediaKey).max(LIMITS.dogPhotos, `Choose at most ${LIMITS.dogPhotos} photos.`),
});
export type DogFields = z.output<typeof dogFields>;

const dogChanges = dogFields.extend({ isMatchActive: z.boolean() }).partial();
export type DogChanges = z.output<typeof dogChanges>;

export const dogRecords = z.object({ dogs: z.array(ownDog) });

export const dogEndpoints = {
  create: {
    method: 'POST',
    path: '/dogs',
    summary: 'Add a dog; sending the same id again changes nothing',
    access: 'active',
    body: dogFields.extend({
      id: uuid.optional(),
      bio: dogFields.shape.bio.default(''),
      photoKeys: dogFields.shape.photoKeys.default([]),
    }),
    output: ownDog,
  },
  update: {
    method: 'PATCH',
    path: '/dogs/:id',
    summary: 'Change one of your dogs',
    access: 'active',
    params: idParams,
    body: dogChanges,
    output: ownDog,
  },
  remove: {
    method: 'DELETE',
    path: '/dogs/:id',
    summary: 'Delete one of your dogs; chats and walks stay',
    access: 'member',
    params: idParams,
    output: ownDog,
  },
} as const satisfies Record<string, Endpoint>;
