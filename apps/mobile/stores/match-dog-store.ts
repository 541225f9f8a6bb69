import { createMemberStore } from '@/lib/storage/member-store';

export const useMatchDogChoice = createMemberStore<{ dogId: string | null }>('match-dog', {
  dogId: null,
});
