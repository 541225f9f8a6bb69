import { create } from 'zustand';
import { describeFailure } from '@/lib/failure';
import { onForgetMember } from '@/lib/storage/forget-member';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let shown = 0;

export function showToast(message: string, action?: Toast['action']): void {
  shown += 1;
  useToast.setState({ toast: { id: shown, message, action } });
}

export function showFailure(error: unknown): void {
  showToast(describeFailure(error));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

onForgetMember(hideToast);
