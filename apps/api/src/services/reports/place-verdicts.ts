import type { PlaceFields } from '@pet-friends/contracts/reports';
import type { Trx } from '@/db/database';
import { readRules } from '@/search/hours/rules';
import { fieldError } from '@/services/app-error';
import { clearVoices } from '@/services/venues/voices';
import { addVenue, correctVenue } from '@/services/venues/write-venues';

/** Hours that search could not read would silently show as unknown. */
function checkedHours(text: string): string | null {
  if (text === '') return null;
  if (!readRules(text)) throw fieldError('openingHours', 'Write hours like Mo-Fr 09:00-18:00.');
  return text;
}

export async function correctPlace(
  trx: Trx,
  venueId: string,
  { dogPolicy, openingHours, ...plain }: Partial<PlaceFields>,
  now: number,
): Promise<void> {
  if ((plain.lat === undefined) !== (plain.lon === undefined)) {
    throw fieldError('changes', 'Give lat and lon together.');
  }
  const correction = {
    ...plain,
    openingHours: openingHours === undefined ? undefined : checkedHours(openingHours),
    facts: { policy: dogPolicy === 'unknown' ? null : dogPolicy },
  };
  // What members said before the moderator looked must not overturn the moderator.
  if (dogPolicy) await clearVoices(trx, venueId, 'policy');
  await correctVenue(trx, venueId, correction, now);
}

export function addPlace(
  trx: Trx,
  { dogPolicy, openingHours, ...plain }: PlaceFields,
  now: number,
): Promise<string> {
  const facts = dogPolicy === 'unknown' ? {} : { policy: dogPolicy };
  return addVenue(trx, { ...plain, openingHours: checkedHours(openingHours), facts }, now);
}
