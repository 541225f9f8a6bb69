import { z } from 'zod';
import type { Endpoint } from './declare';

export const walkRecords = z.object({});

export const walkEndpoints = {} as const satisfies Record<string, Endpoint>;
