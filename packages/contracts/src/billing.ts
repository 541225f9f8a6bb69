import { z } from 'zod';
import type { Endpoint } from './declare';

export const usageRecords = z.object({});

export const billingEndpoints = {} as const satisfies Record<string, Endpoint>;
