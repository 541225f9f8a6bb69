import { createMemberStore } from '@/lib/storage/kept-store';

export const useMatchDogChoice = createMemberStore<{ dogId: string | null }>('match-dog', {
  dogId: null,
});
