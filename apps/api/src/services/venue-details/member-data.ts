import type { MemberData } from '@/services/account/member-data';

export const venueDetailData: MemberData<Record<never, never>> = {
  tables: [],
  export: async () => ({}),
  erase: async () => undefined,
};
