import type { Recording } from '@pet-friends/core/walk-recording';
import { createMemberStore } from '@/lib/storage/kept-store';

interface LiveWalk {
  walk: Recording | null;
  /** False while a walk is only timed, since location is not permitted or is switched off. */
  hasPositions: boolean;
  /** Positions come, but too vague to measure by. */
  isApproximate: boolean;
  /** What the 4 h rule did, kept until the member has read it. */
  overdue: 'saved' | 'discarded' | null;
  hasOfferedBackground: boolean;
}

/** Written to the device at every change, so that a walk survives the app being killed. */
export const useLiveWalk = createMemberStore<LiveWalk>('live-walk', {
  walk: null,
  hasPositions: true,
  isApproximate: false,
  overdue: null,
  hasOfferedBackground: false,
});

export function dismissOverdueNotice(): void {
  useLiveWalk.setState({ overdue: null });
}
