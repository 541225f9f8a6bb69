import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { liftBlock } from '@/hooks/match/block-actions';
import { useBlockedMembers } from '@/hooks/match/use-blocks';
import { memberName } from '@/lib/chat/describe-chat';
import { describeFailure } from '@/lib/failure';

export function BlockedSection(): ReactNode {
  const { t } = useTranslation();
  const { data: members, error, refetch, hasNextPage, fetchNextPage } = useBlockedMembers();
  if (!error && !members?.length) return null;
  return (
    <ListGroup title={t('match.block.list')}>
      {members?.map((member) => (
        <ListRow
          key={member.id}
          glyph="cancel"
          label={memberName(member)}
          trailing={
            <ActionButton
              look="plain"
              isCompact
              label={t('match.block.lift')}
              spokenLabel={t('match.block.liftMember', { name: memberName(member) })}
              onPress={() => liftBlock(member)}
            />
          }
        />
      ))}
      {error && (
        <ListRow
          tone="blue"
          label={t('common.retry')}
          detail={describeFailure(error)}
          onPress={refetch}
        />
      )}
      {hasNextPage && <ListRow tone="blue" label={t('match.block.more')} onPress={fetchNextPage} />}
    </ListGroup>
  );
}
