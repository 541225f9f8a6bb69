import { t } from 'i18next';
import { useOutbox } from '@/lib/outbox/queue';
import { hasDrafts } from '@/stores/draft-store';
import { useLiveWalk } from '@/stores/live-walk-store';
import { askToConfirm } from '@/stores/question-store';

/** Whether the device may be cleared. It asks only if it holds what the server does not. */
export async function confirmLosses(
  occasion: 'signOut' | 'otherMember' | 'removal',
): Promise<boolean> {
  const count = useOutbox.getState().writes.length;
  const losses = [
    count > 0 && t('auth.losses.unsent', { count }),
    useLiveWalk.getState().walk && t('auth.losses.walking'),
    hasDrafts() && t('auth.losses.drafts'),
  ].filter(Boolean);
  if (losses.length === 0) return true;
  return askToConfirm({
    title: t(`auth.${occasion}.title`),
    message: [...losses, t(`auth.${occasion}.outcome`)].join(' '),
    confirmLabel: t(`auth.${occasion}.anyway`),
    isDestructive: true,
  });
}
