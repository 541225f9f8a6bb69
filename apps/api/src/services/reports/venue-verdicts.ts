import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import type { Verdict } from '@pet-friends/contracts/reports';
import { DOG_FACTS } from '@pet-friends/core/votes';
import type { Trx } from '@/db/database';
import { correctVenue, undoCorrection, type CorrectionUndo } from '@/services/venues/correct-venue';
import { disputeMatter, isDisputing, votesAgainst } from '@/services/venues/disputes';
import { requireVenue } from '@/services/venues/read-venues';
import { recountVenues } from '@/services/venues/recount';
import { dismissVotes, restoreVotes } from '@/services/venues/votes';
import { addVenue, closeVenue, nextRevision } from '@/services/venues/write-venues';
import type { Moderation } from './moderate';
import { fromSuggestion, toCorrection } from './editable-fields';
import { suggestionOf, type ReportRow } from './report-rows';

export interface VenueUndo {
  correction?: CorrectionUndo;
  closedId?: string;
  addedId?: string;
}

/** Take it before touching a report on a venue, since a recount holds it while it does. */
export async function lockVenues(trx: Trx): Promise<void> {
  await nextRevision(trx);
}

/** What members said before the moderator looked must not overturn the moderator. Then recount. */
export async function applyChanges(
  { trx, now }: Moderation,
  venueId: string,
  changes: Partial<EditableFields>,
): Promise<VenueUndo> {
  const correction = toCorrection(changes);
  for (const fact of DOG_FACTS) {
    const value = correction.facts?.[fact];
    if (value !== undefined) await dismissVotes(trx, venueId, votesAgainst(fact, value), now);
  }
  return { correction: await correctVenue(trx, venueId, correction, now) };
}

async function addSuggested({ trx, now }: Moderation, fields: EditableFields): Promise<VenueUndo> {
  const { name, category, lat, lon } = fields;
  const { facts = {}, ...details } = toCorrection(fields);
  const known = Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== null));
  const id = await addVenue(trx, { ...details, name, category, lat, lon, facts: known }, now);
  return { addedId: id };
}

export async function decideOnVenue(
  moderation: Moderation,
  report: ReportRow,
  verdict: Verdict,
): Promise<VenueUndo> {
  const { trx, now } = moderation;
  const suggested = suggestionOf(report);
  if (suggested) {
    if (verdict.action !== 'add_venue') return {};
    const { category = suggested.category } = verdict.changes;
    return addSuggested(moderation, {
      ...fromSuggestion({ ...suggested, category }),
      ...verdict.changes,
    });
  }
  const { id: venueId, status } = await requireVenue(trx, report.targetId);
  let undo: VenueUndo = {};
  if (verdict.action === 'correct_venue') {
    undo = await applyChanges(moderation, venueId, verdict.changes);
  } else if (verdict.action === 'close_venue' && status !== 'closed') {
    await closeVenue(trx, venueId);
    undo = { closedId: venueId };
  }
  // Votes that the verdict has not made true are set aside, or they would ask again at once.
  if (report.matter === disputeMatter(venueId)) {
    await dismissVotes(trx, venueId, isDisputing(await requireVenue(trx, venueId)), now);
  }
  await recountVenues(trx, [{ venueId }]);
  return undo;
}

export async function undoOnVenue(
  { trx }: Moderation,
  { targetType, targetId, decidedAt }: ReportRow,
  { correction, closedId, addedId }: VenueUndo,
): Promise<void> {
  // Members may have saved or rated an added venue meanwhile, so it is closed and not erased.
  if (addedId) await closeVenue(trx, addedId);
  if (closedId) await closeVenue(trx, closedId, false);
  if (targetType !== 'venue' || decidedAt === null) return;
  const { id: venueId } = await requireVenue(trx, targetId);
  if (correction) await undoCorrection(trx, venueId, correction);
  await restoreVotes(trx, venueId, decidedAt);
  await recountVenues(trx, [{ venueId }]);
}
