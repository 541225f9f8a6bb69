import type { PublicDog } from '@pet-friends/contracts/dogs';
import type { Flag } from '@/db/dialect';

export interface DogTables {
  dogs: Omit<PublicDog, 'photoKeys'> & {
    ownerId: string;
    /** JSON list. */
    photoKeys: string;
    isMatchActive: Flag;
    createdAt: number;
  };
}
