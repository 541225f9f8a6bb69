import { dogEndpoints, type DogFields } from '@pet-friends/contracts/dogs';
import { useRef, useState } from 'react';
import { refreshOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';
import { newId } from '@/lib/new-id';
import { changeOwnDog } from './dog-actions';

/** Saves one new dog. Every attempt has the same id, so that a lost reply does not make two. */
export function useDogAdder(): (fields: DogFields) => Promise<void> {
  const [id] = useState(newId);
  const attempts = useRef(0);
  return async (fields) => {
    attempts.current += 1;
    await callApi(dogEndpoints.create, { body: { ...fields, id } });
    // The server keeps the first attempt that reached it, and the form may have changed since.
    await (attempts.current > 1 ? changeOwnDog(id, fields) : refreshOwnProfile());
  };
}
