import { venueLabel } from '@pet-friends/contracts/venue-cards';
import { z } from 'zod';
import type { Label } from '../indexed-venue';

// A label is kept as JSON without its closing brace. Most begin alike but for the venue's number,
// and are kept without that beginning, which is a third of their length.
export const BEFORE_NUMBER = '{"photoRefs":[],"id":"v_';
export const AFTER_NUMBER = '","name":';

const { photoRefs, ...otherFields } = venueLabel.shape;
// A venue holds no member data, so it passes its allow-list once, here, for all replies.
const allowLabel = z.compile(z.object({ photoRefs, ...otherFields }));

export function labelJson(label: Label): string {
  return JSON.stringify(allowLabel.parse(label));
}

export function encodeLabel(json: string, number: number): string {
  const usualStart = BEFORE_NUMBER + number + AFTER_NUMBER;
  return json.slice(json.startsWith(usualStart) ? usualStart.length : 0, -1);
}

export function decodeLabel(code: string, number: number): Label {
  const start = code.startsWith('{') ? '' : BEFORE_NUMBER + number + AFTER_NUMBER;
  return JSON.parse(`${start}${code}}`) as Label;
}
