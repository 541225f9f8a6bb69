import { matchEndpoints } from '@pet-friends/contracts/match';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { listAdmirers } from '@/services/match/admirers';
import { blockMember, listBlocks, readBlock, unblockMember } from '@/services/match/blocks';
import { readDeck } from '@/services/match/deck';
import { likeOrPass } from '@/services/match/likes';

export function matchRoutes(bind: Bind, context: Context): void {
  bind(matchEndpoints.deck, ({ caller, query }) => readDeck(context, caller, query));
  bind(matchEndpoints.like, ({ caller, body }) => likeOrPass(context, caller, body));
  bind(matchEndpoints.admirers, ({ caller, query }) => listAdmirers(context, caller, query));
  bind(matchEndpoints.blocks, ({ caller, query }) => listBlocks(context, caller.id, query));
  bind(matchEndpoints.readBlock, ({ caller, params }) => readBlock(context, caller.id, params.id));
  bind(matchEndpoints.block, ({ caller, params }) => blockMember(context, caller.id, params.id));
  bind(matchEndpoints.unblock, ({ caller, params }) =>
    unblockMember(context, caller.id, params.id),
  );
}
