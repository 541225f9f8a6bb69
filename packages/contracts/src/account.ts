import { z } from 'zod';
import type { Endpoint } from './declare';

export const accountPending = z.object({});

export const accountEndpoints = {} as const satisfies Record<string, Endpoint>;
