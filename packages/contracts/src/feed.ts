import { z } from 'zod';
import type { Endpoint } from './declare';

export const feedRecords = z.object({});

export const feedEndpoints = {} as const satisfies Record<string, Endpoint>;

export const feedServerEvents = {};
