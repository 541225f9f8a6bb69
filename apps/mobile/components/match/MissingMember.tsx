import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, FailureView, LoadingView } from '@/components/ui/StatusViews';
import { liftBlock } from '@/hooks/match/block-actions';
import { useOwnBlock } from '@/hooks/match/use-blocks';
import { memberName } from '@/lib/chat/describe-chat';
import { failedWith } from '@/lib/failure';

/** In place of a profile. A member who was blocked sees the same as for a deleted account. */
export function MissingMember({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { data: block, error, refetch } = useOwnBlock(id);
  if (failedWith(error, 'not_found', 'invalid')) {
    return (
      <EmptyView
        glyph="account-off-outline"
        title={t('account.publicProfile.goneTitle')}
        message={t('account.publicProfile.gone')}
      />
    );
  }
  if (!block) return error ? <FailureView error={error} onRetry={refetch} /> : <LoadingView />;
  return (
    <EmptyView
      glyph="cancel"
      title={t('match.block.standing', { name: memberName(block.member) })}
      message={t('match.block.hidden')}
      action={{ label: t('match.block.lift'), onPress: () => liftBlock(block.member) }}
    />
  );
}
