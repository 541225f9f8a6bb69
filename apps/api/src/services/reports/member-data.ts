import type { MemberData } from '@/services/account/member-data';

export const reportData: MemberData<Record<never, never>> = {
  tables: [],
  export: async () => ({}),
  erase: async () => undefined,
};
