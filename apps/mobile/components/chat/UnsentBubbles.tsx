import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { UnsentMessage } from '@/hooks/chat/use-unsent-messages';
import { useIsWaitingForConnection } from '@/hooks/use-queued-writes';
import { discardWrite } from '@/lib/outbox/queue';
import { retryWrite } from '@/lib/outbox/sender';
import { Bubble } from './Bubble';

export function UnsentBubbles({ unsent }: { unsent: UnsentMessage[] }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useIsWaitingForConnection();
  const [chosen, setChosen] = useState<UnsentMessage>();
  return (
    <>
      {unsent.map((write) =>
        write.isRefused ? (
          <Bubble
            key={write.id}
            isOwn
            text={write.input.body}
            look="refused"
            note={t('chat.status.refused')}
            onPress={() => setChosen(write)}
          />
        ) : (
          <Bubble
            key={write.id}
            isOwn
            text={write.input.body}
            note={t(isWaiting ? 'chat.status.queued' : 'chat.status.sending')}
          />
        ),
      )}
      {chosen && (
        <MenuSheet
          title={t('chat.status.refused')}
          onClose={() => setChosen(undefined)}
          items={[
            { label: t('common.retry'), glyph: 'refresh', onPress: () => retryWrite(chosen.id) },
            {
              label: t('chat.copy'),
              glyph: 'content-copy',
              onPress: () => setStringAsync(chosen.input.body),
            },
            {
              label: t('common.delete'),
              glyph: 'trash-can-outline',
              tone: 'red',
              onPress: () => discardWrite(chosen.id),
            },
          ]}
        />
      )}
    </>
  );
}
