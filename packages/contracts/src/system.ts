import { z } from 'zod';
import type { Endpoint } from './declare';

export const systemEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary:
      'Answers 200 once searches can be answered, and 503 while the database does not answer',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
  appSettings: {
    method: 'GET',
    path: '/settings',
    summary: 'What the operator has set for the app',
    access: 'signedIn',
    output: z.object({
      mapTileUrl: z.string().nullable(),
      operatorContact: z.string().nullable(),
      houseRules: z.string().nullable(),
      emergencyPhone: z.string().nullable().describe('To call when no vet is known'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
