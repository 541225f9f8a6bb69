import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOwnProfile } from '@/hooks/members/use-own-profile';

export function ModerationSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useOwnProfile().data?.role !== 'moderator') return null;
  return (
    <ListGroup title={t('reports.moderation')}>
      <ListRow
        glyph="flag-outline"
        label={t('reports.queue.title')}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
      <ListRow
        glyph="account-cancel-outline"
        label={t('reports.suspended.title')}
        onPress={() => navigation.navigate('Suspensions')}
      />
    </ListGroup>
  );
}
