import { createMemberStore } from '@/lib/storage/kept-store';

/** The key of the question to the assistant. A chat's key is its friendship's id, a comment's its post's. */
export const QUESTION_DRAFT = 'assistant';

/** What has been typed but not sent. The name is stored on devices, so it never changes. */
export const useDrafts = createMemberStore<Partial<Record<string, string>>>('chat-drafts', {});

export function setDraft(key: string, text: string): void {
  useDrafts.setState({ [key]: text || undefined });
}

/** Puts text that could not be sent back in front of whatever has been typed since. */
export async function restoreDraft(key: string, text: string): Promise<void> {
  await useDrafts.loaded;
  setDraft(key, `${text} ${useDrafts.getState()[key] ?? ''}`.trim());
}

export function hasDrafts(): boolean {
  return Object.values(useDrafts.getState()).some((text) => text?.trim());
}
