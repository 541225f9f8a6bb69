import type { MemberData } from '@/services/account/member-data';

export const reportData: MemberData<{ reports: [] }> = {
  tables: [],
  export: async () => ({ reports: [] }),
  erase: async () => undefined,
};
