import { deskEndpoints } from '@pet-friends/contracts/desk';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { findDuplicates } from '@/services/desk/duplicates';
import {
  editVenue,
  mergeDuplicate,
  previewHours,
  readEditedVenue,
} from '@/services/desk/edit-venues';
import { readMemberRecord } from '@/services/desk/member-record';
import { readOverview } from '@/services/desk/overview';

export function deskRoutes(bind: Bind, context: Context): void {
  bind(deskEndpoints.overview, () => readOverview(context));
  bind(deskEndpoints.readMember, ({ params }) => readMemberRecord(context, params.id));
  bind(deskEndpoints.readVenue, ({ params }) => readEditedVenue(context, params.id));
  bind(deskEndpoints.editVenue, ({ caller, params, body }) =>
    editVenue(context, caller.id, params.id, body),
  );
  bind(deskEndpoints.mergeVenues, ({ params, body }) =>
    mergeDuplicate(context, params.id, body.duplicateId),
  );
  bind(deskEndpoints.findDuplicates, ({ query }) => findDuplicates(context, query));
  bind(deskEndpoints.previewHours, ({ query }) => previewHours(context, query));
}
