import { dogEndpoints } from '@pet-friends/contracts/dogs';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { addDog, removeDog, updateDog } from '@/services/dogs/write-dogs';

export function dogRoutes(bind: Bind, context: Context): void {
  bind(dogEndpoints.create, ({ caller, body }) => addDog(context, caller, body));
  bind(dogEndpoints.update, ({ caller, params, body }) =>
    updateDog(context, caller, params.id, body),
  );
  bind(dogEndpoints.remove, ({ caller, params }) => removeDog(context, caller, params.id));
}
