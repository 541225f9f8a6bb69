import { CATEGORY_OF_KIND } from '@pet-friends/core/venue-kinds';
import type { Trx } from '@/db/database';
import type { CorrectedFacts, VenueEdits } from './edits';
import { localeAt } from './locale';
import type { CorrectableField, VenueDetails } from './stored-venue';
import { editVenue, givenOnly } from './write-venues';

export type VenueCorrection = Partial<Pick<VenueDetails, CorrectableField>> & {
  facts?: CorrectedFacts;
};

const PARTS = ['corrections', 'facts', 'factOrigins'] as const;
type Corrected = Pick<VenueEdits, (typeof PARTS)[number]>;

/** What a correction set, and what was there. It is plain JSON, to be stored with a verdict. */
export interface CorrectionUndo {
  set: Corrected;
  before: Corrected;
}

function toEdits(correction: VenueCorrection, now: number): Corrected {
  const { facts: givenFacts = {}, ...fields } = givenOnly(correction);
  const facts = givenOnly(givenFacts);
  const { lat, lon, kind } = fields;
  const locale = lat !== undefined && lon !== undefined ? localeAt({ lat, lon }) : {};
  const origins = Object.keys(facts).map((fact) => [fact, { source: 'moderator', at: now }]);
  return {
    corrections: { ...fields, ...locale, ...(kind && { category: CATEGORY_OF_KIND[kind] }) },
    facts,
    factOrigins: Object.fromEntries(origins),
  };
}

/** A moderator's correction. It adds to earlier ones, and outlasts every import. */
export async function correctVenue(
  trx: Trx,
  id: string,
  correction: VenueCorrection,
  now: number,
): Promise<CorrectionUndo> {
  const set = toEdits(correction, now);
  const { corrections, facts, factOrigins } = await editVenue(trx, id, (edits) =>
    Object.fromEntries(PARTS.map((part) => [part, { ...edits[part], ...set[part] }])),
  );
  return { set, before: { corrections, facts, factOrigins } };
}

/** Takes a correction back, except for the fields that have been corrected again since. */
export async function undoCorrection(
  trx: Trx,
  id: string,
  { set, before }: CorrectionUndo,
): Promise<void> {
  function undone(present: object = {}, mine: object = {}, earlier: object = {}): object {
    const entries = Object.entries(present).map(([key, value]) => {
      const isMine = JSON.stringify(value) === JSON.stringify(Reflect.get(mine, key));
      return [key, isMine ? Reflect.get(earlier, key) : value];
    });
    return Object.fromEntries(entries);
  }
  await editVenue(trx, id, (edits) =>
    Object.fromEntries(PARTS.map((part) => [part, undone(edits[part], set[part], before[part])])),
  );
}
