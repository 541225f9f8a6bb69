import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { useIsModerator } from '@/hooks/reports/use-moderator';

export function EditVenueButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsModerator()) return null;
  return (
    <ActionButton
      look="quiet"
      glyph="pencil-outline"
      label={t('reports.venue.edit')}
      onPress={() => navigation.navigate('EditVenue', { id })}
    />
  );
}
