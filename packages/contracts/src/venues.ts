import { z } from 'zod';
import type { Endpoint } from './declare';

export const venuePending = z.object({});

export const venueEndpoints = {} as const satisfies Record<string, Endpoint>;
