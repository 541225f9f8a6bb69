import { z } from 'zod';
import type { Endpoint } from './declare';

export const matchRecords = z.object({});

export const matchEndpoints = {} as const satisfies Record<string, Endpoint>;

export const matchServerEvents = {};
