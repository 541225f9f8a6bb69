import { z } from 'zod';
import type { Endpoint } from './declare';

export const venueDetailRecords = z.object({});

export const venueDetailEndpoints = {} as const satisfies Record<string, Endpoint>;
