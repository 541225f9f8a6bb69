import { sharedVenueEndpoints } from '@pet-friends/contracts/shared-venues';
import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { addPhoto, listPhotos, removeOwnPhoto } from '@/services/venues/photos';
import { listTips, rateVenue, withdrawRating } from '@/services/venues/ratings';
import { readFullVenue, readSharedVenue } from '@/services/venues/read-page';
import { listSavedVenues, saveVenue, unsaveVenue } from '@/services/venues/saved';
import { castVote, withdrawVote } from '@/services/venues/votes';

export function venueRoutes(bind: Bind, context: Context): void {
  bind(endpoints.read, ({ caller, params, query }) =>
    readFullVenue(context, caller.id, params.id, query.at),
  );
  bind(sharedVenueEndpoints.read, ({ params, query }) =>
    readSharedVenue(context, params.id, query.at),
  );

  bind(endpoints.setFact, ({ caller, params, body }) =>
    castVote(context, caller.id, params.id, params.fact, body.value),
  );
  bind(endpoints.withdrawFact, ({ caller, params }) =>
    withdrawVote(context, caller.id, params.id, params.fact),
  );

  bind(endpoints.listTips, ({ caller, params, query }) =>
    listTips(context, caller.id, params.id, query),
  );
  bind(endpoints.rate, ({ caller, params, body }) =>
    rateVenue(context, caller.id, params.id, body),
  );
  bind(endpoints.withdrawRating, ({ caller, params }) =>
    withdrawRating(context, caller.id, params.id),
  );

  bind(endpoints.listPhotos, ({ caller, params, query }) =>
    listPhotos(context, caller.id, params.id, query),
  );
  bind(endpoints.addPhoto, ({ caller, params, body }) =>
    addPhoto(context, caller.id, params.id, body.key),
  );
  bind(endpoints.removePhoto, ({ caller, params }) =>
    removeOwnPhoto(context, caller.id, params.id),
  );

  bind(endpoints.listSaved, ({ caller, query }) => listSavedVenues(context, caller.id, query));
  bind(endpoints.save, ({ caller, params }) => saveVenue(context, caller.id, params.id));
  bind(endpoints.unsave, ({ caller, params }) => unsaveVenue(context, caller.id, params.id));
}
