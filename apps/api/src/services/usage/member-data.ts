import type { MemberData } from '@/services/account/member-data';

export const usageData: MemberData<Record<never, never>> = {
  tables: [],
  export: async () => ({}),
  erase: async () => undefined,
};
