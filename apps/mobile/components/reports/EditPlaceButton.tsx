import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { useIsModerator } from '@/hooks/reports/use-moderator';

export function EditPlaceButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsModerator()) return null;
  return (
    <ActionButton
      look="quiet"
      glyph="pencil-outline"
      label={t('reports.place.edit')}
      onPress={() => navigation.navigate('EditPlace', { id })}
    />
  );
}
