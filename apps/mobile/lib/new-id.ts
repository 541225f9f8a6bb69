import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** `randomUUID` is missing from Hermes, and from browsers on a plain-HTTP address. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
