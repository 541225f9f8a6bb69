import { create } from 'zustand';

/** For each post that is being sent, the share of it that has gone, from 0 to 1. */
export const useUploadProgress = create<Partial<Record<string, number>>>(() => ({}));

export function setUploadProgress(postId: string, share: number | undefined): void {
  useUploadProgress.setState({ [postId]: share });
}
