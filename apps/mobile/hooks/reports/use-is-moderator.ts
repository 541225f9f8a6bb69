import { useOwnProfile } from '@/hooks/members/use-own-profile';

export function useIsModerator(): boolean {
  return useOwnProfile().data?.role === 'moderator';
}
