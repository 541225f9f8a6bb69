import { memberEndpoints } from '@pet-friends/contracts/members';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = ({ owner }) => [
  exercise(memberEndpoints.readOwn),
  exercise(memberEndpoints.updateOwn, ({ username }) => ({
    body: { username, ...HOME, timeZone: 'Europe/Berlin', matchRadius: 20_000 },
  })),
  exercise(memberEndpoints.checkUsername, () => ({ body: { username: 'rex.and.me' } })),
  exercise(memberEndpoints.readPublic, () => ({ params: { id: owner.id } })),
];
