import { z } from 'zod';
import type { Endpoint } from './declare';

export const reportRecords = z.object({});

export const reportEndpoints = {} as const satisfies Record<string, Endpoint>;
