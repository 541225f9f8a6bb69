import { create } from 'zustand';
import { onForgetMember } from '@/lib/storage/forget-member';

/** What the member has typed under each post and not sent. */
export const useCommentDrafts = create<Partial<Record<string, string>>>(() => ({}));

export function setCommentDraft(postId: string, text: string): void {
  useCommentDrafts.setState({ [postId]: text });
}

/** Puts a refused comment back in front of whatever has been typed since. */
export function restoreCommentDraft(postId: string, text: string): void {
  setCommentDraft(postId, `${text} ${useCommentDrafts.getState()[postId] ?? ''}`.trim());
}

onForgetMember(() => useCommentDrafts.setState({}, true));
