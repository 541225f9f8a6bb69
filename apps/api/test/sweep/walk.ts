import type { Access } from '@pet-friends/contracts/declare';
import { prepareCall, sendCall, type Outcome } from './calls';
import { declarationOf, nameOf, type Exercise } from './exercise';
import { addressesIn } from './traces';
import { ROLES, type Role, type World } from './world';

const OWN_EXPORT = 'POST /me/export';
/** The same for everyone, so a proxy may keep it. */
const TILE = 'GET /tiles/:z/:x/:y.mvt';

type Visitor = Role | 'nobody';

/** The refusal that an access level owes to a visitor, if any. */
function refusalOwed(access: Access, visitor: Visitor) {
  if (access === 'public') return undefined;
  if (visitor === 'nobody') return 'unauthenticated';
  if (access === 'moderator' && visitor !== 'moderator') return 'forbidden';
  return access === 'active' && visitor === 'suspended' ? 'suspended' : undefined;
}

function accessFault(exercise: Exercise, visitor: Visitor, { code, body }: Outcome) {
  const owed =
    visitor === exercise.by ? 'ok' : refusalOwed(declarationOf(exercise).access, visitor);
  if (owed) return code === owed ? undefined : `expected ${owed}, got ${body}`;
  const isWrong = ['internal', 'unauthenticated', 'suspended'].includes(code);
  return isWrong ? `was admitted, but got ${body}` : undefined;
}

/** Makes one exercise's call as nobody and as every role, and lists what is wrong. */
export async function walkExercise(world: World, exercise: Exercise) {
  const name = nameOf(declarationOf(exercise));
  const faults: string[] = [];
  const others = ROLES.filter((role) => role !== exercise.by);
  for (const visitor of ['nobody', ...others, exercise.by] as const) {
    const role = visitor === 'nobody' ? exercise.by : visitor;
    const { caller, input } = await prepareCall(world, exercise, role);
    const outcome = await sendCall(
      world,
      exercise,
      visitor === 'nobody' ? undefined : caller,
      input,
    );

    const ownAddress = name === OWN_EXPORT && visitor !== 'nobody' ? caller.email : undefined;
    const leaked = [
      ...addressesIn(outcome.body, world.addresses).filter((address) => address !== ownAddress),
      ...addressesIn(JSON.stringify([...outcome.headers]), world.addresses),
    ];
    const isCacheable =
      'endpoint' in exercise && !outcome.headers.get('cache-control')?.includes('private');
    const found = [
      accessFault(exercise, visitor, outcome),
      leaked.length > 0 && 'leaks an address',
      isCacheable && name !== TILE && 'may be cached by a proxy',
    ];
    faults.push(...found.filter(Boolean).map((fault) => `${name} as ${visitor}: ${fault}`));
  }
  return faults;
}
