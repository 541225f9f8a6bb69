import type { EditedVenue, HoursPreview } from '@pet-friends/contracts/desk';
import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import { sql } from 'kysely';
import { weekHoursOf } from '@/search/hours/venue-hours';
import type { Context } from '@/services/context';
import { fileReport } from '@/services/reports/file-report';
import { moderate } from '@/services/reports/moderate';
import { checkedHours, toEditableFields } from '@/services/reports/editable-fields';
import { applyChanges, lockVenues } from '@/services/reports/venue-verdicts';
import { decideReport } from '@/services/reports/verdicts';
import { disputeMatter, isAgainstCorrection } from '@/services/venues/disputes';
import { localeAt } from '@/services/venues/locale';
import { mergeVenues } from '@/services/venues/merge-venues';
import { requireVenue } from '@/services/venues/read-venues';
import { recountVenues } from '@/services/venues/recount';
import { dismissVotes } from '@/services/venues/votes';
import { closeVenue } from '@/services/venues/write-venues';

export async function readEditedVenue({ db }: Context, id: string): Promise<EditedVenue> {
  const venue = await requireVenue(db, id);
  return { id: venue.id, isClosed: venue.status === 'closed', fields: toEditableFields(venue) };
}

/** A closed venue leaves search, so the decided reports are the way back to it. */
async function closeByVerdict(context: Context, moderatorId: string, id: string): Promise<void> {
  const venue = await requireVenue(context.db, id);
  if (venue.status === 'closed') return;
  const report = await fileReport(context, moderatorId, {
    targetType: 'venue',
    targetId: venue.id,
    venueProblem: 'closed_down',
    reason: '',
  });
  await decideReport(context, moderatorId, report.id, { action: 'close_venue' });
}

export async function editVenue(
  context: Context,
  moderatorId: string,
  id: string,
  { isClosed, ...changes }: Partial<EditableFields & { isClosed: boolean }>,
): Promise<void> {
  await moderate(context, null, async (moderation) => {
    const { trx } = moderation;
    await lockVenues(trx);
    const { id: venueId } = await requireVenue(trx, id);
    await applyChanges(moderation, venueId, changes);
    if (isClosed === false) await closeVenue(trx, venueId, false);
    await recountVenues(trx, [{ venueId }]);
  });
  if (isClosed) await closeByVerdict(context, moderatorId, id);
  await context.venueSearch.catchUp();
}

export async function mergeDuplicate(
  context: Context,
  id: string,
  duplicateId: string,
): Promise<void> {
  await moderate(context, null, async ({ trx, now }) => {
    await mergeVenues(trx, duplicateId, id);
    // A correction stands over the votes before it, also over those that have only now come here.
    const kept = await requireVenue(trx, id);
    await dismissVotes(
      trx,
      kept.id,
      isAgainstCorrection(kept, (at) => sql`said_at < ${at}`),
      now,
    );
    await recountVenues(trx, [{ venueId: kept.id }]);
    // Its votes have moved, and ask again at the venue that stays if they still need to.
    await trx
      .deleteFrom('reports')
      .where((eb) => eb.and({ matter: disputeMatter(duplicateId), status: 'open' }))
      .execute();
  });
  await context.venueSearch.catchUp();
}

export function previewHours(
  { now }: Context,
  { openingHours: typed, ...position }: Pick<EditableFields, 'openingHours' | 'lat' | 'lon'>,
): HoursPreview {
  const openingHours = checkedHours(typed);
  const locale = localeAt(position);
  const hours = weekHoursOf({ openingHours, ...position, ...locale }, now());
  return { openingHours, timeZone: locale.timeZone, hours };
}
