import { z } from 'zod';
import type { Endpoint } from './declare';

export const chatRecords = z.object({});

export const chatEndpoints = {} as const satisfies Record<string, Endpoint>;

export const chatServerEvents = {};

export const chatClientEvents = {};
