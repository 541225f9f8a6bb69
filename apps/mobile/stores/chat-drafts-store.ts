import { createMemberStore } from '@/lib/storage/member-store';

/** What has been typed but not sent, by friendship id. */
export const useChatDrafts = createMemberStore<Record<string, string | undefined>>(
  'chat-drafts',
  {},
);
