import { z } from 'zod';
import type { Endpoint } from './declare';

export const assistantRecords = z.object({});

export const assistantEndpoints = {} as const satisfies Record<string, Endpoint>;
