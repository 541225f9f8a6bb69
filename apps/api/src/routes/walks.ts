import { walkEndpoints } from '@pet-friends/contracts/walks';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { readGoal, setGoal } from '@/services/walks/goal';
import { listWalks, readWalk } from '@/services/walks/history';
import { deleteWalk, saveWalk } from '@/services/walks/save-walk';

export function walkRoutes(bind: Bind, context: Context): void {
  bind(walkEndpoints.save, ({ caller, params, body }) =>
    saveWalk(context, caller, params.id, body),
  );
  bind(walkEndpoints.list, ({ caller, query }) => listWalks(context, caller, query));
  bind(walkEndpoints.read, ({ caller, params }) => readWalk(context, caller, params.id));
  bind(walkEndpoints.remove, ({ caller, params }) => deleteWalk(context, caller, params.id));
  bind(walkEndpoints.readGoal, ({ caller }) => readGoal(context, caller.id));
  bind(walkEndpoints.setGoal, ({ caller, body }) => setGoal(context, caller, body));
}
