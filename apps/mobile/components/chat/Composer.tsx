import { messageBody } from '@pet-friends/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerBar } from '@/components/ui/ComposerBar';
import { newId } from '@/lib/new-id';
import { queueWrite } from '@/lib/outbox/queue';
import { messageWrite } from '@/lib/outbox/writes/chat';

export function Composer({ friendshipId }: { friendshipId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ComposerBar
      draftKey={friendshipId}
      schema={messageBody}
      label={t('chat.field')}
      sendLabel={t('chat.send')}
      onSend={(body) => queueWrite(messageWrite, { id: newId(), friendshipId, body })}
    />
  );
}
