import { memberEndpoints } from '@pet-friends/contracts/members';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { readOwnProfile, readPublicProfile, updateOwnProfile } from '@/services/members/profiles';
import { checkUsername } from '@/services/members/usernames';

export function memberRoutes(bind: Bind, context: Context): void {
  bind(memberEndpoints.readOwn, ({ caller }) => readOwnProfile(context, caller.id));
  bind(memberEndpoints.updateOwn, ({ caller, body }) => updateOwnProfile(context, caller, body));
  bind(memberEndpoints.checkUsername, ({ caller, body }) =>
    checkUsername(context, caller.id, body.username),
  );
  bind(memberEndpoints.readPublic, ({ caller, params }) =>
    readPublicProfile(context, caller.id, params.id),
  );
}
