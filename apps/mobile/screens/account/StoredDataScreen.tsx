import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';

export function StoredDataScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.stored' });
  return (
    <ScrollPage tabIndex={0}>
      <ListGroup title={t('nobody')}>
        <ListRow glyph="email-outline" label={t('email')} detail={t('emailNote')} />
        <ListRow glyph="lock-outline" label={t('password')} detail={t('passwordNote')} />
        <ListRow glyph="map-marker-outline" label={t('position')} detail={t('positionNote')} />
        <ListRow glyph="walk" label={t('records')} detail={t('recordsNote')} />
      </ListGroup>
      <ListGroup title={t('friends')}>
        <ListRow glyph="chat-outline" label={t('messages')} detail={t('messagesNote')} />
      </ListGroup>
      <ListGroup title={t('everyone')} footer={t('operator')}>
        <ListRow glyph="dog" label={t('profile')} />
        <ListRow glyph="image-multiple-outline" label={t('posts')} detail={t('postsNote')} />
      </ListGroup>
    </ScrollPage>
  );
}
