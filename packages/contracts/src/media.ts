import { z } from 'zod';
import type { Endpoint } from './declare';
import { instant } from './fields';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** Smaller copies of a photo, by their longest edge in pixels. */
export const PHOTO_SIZES = { thumb: 320, card: 1080 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const mediaRecords = z.object({
  media: z.array(z.object({ key: z.string(), type: z.enum(MEDIA_TYPES), createdAt: instant })),
});

export const mediaEndpoints = {
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or a video, as one multipart part named "file"',
    access: 'active',
    upload: true,
    ratePerMinute: 120,
    output: z.object({ key: z.string() }),
  },
  pass: {
    method: 'GET',
    path: '/me/media-pass',
    summary: 'Stands in for your token in the address of a file, for at least an hour',
    access: 'member',
    output: z.object({ pass: z.string() }),
  },
  download: {
    method: 'GET',
    path: '/media/:key',
    summary:
      'An uploaded file, or a smaller copy of a photo; supports ranges. Files of hidden or removed content need the token or the pass of their owner or a moderator',
    access: 'public',
    params: z.object({ key: z.string().regex(/^[\w.-]{1,64}$/) }),
    query: z.object({
      size: z.enum(['thumb', 'card']).optional(),
      pass: z.string().max(200).optional(),
    }),
    output: 'file',
  },
} as const satisfies Record<string, Endpoint>;
