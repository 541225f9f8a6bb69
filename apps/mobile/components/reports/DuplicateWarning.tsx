import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLikelyDuplicates } from '@/hooks/reports/use-venue-editing';
import { navigationRef } from '@/navigation/navigation-ref';

export function DuplicateWarning({
  venue,
}: {
  venue: Parameters<typeof useLikelyDuplicates>[0];
}): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.venue' });
  const { data: duplicates, error, refetch } = useLikelyDuplicates(venue);
  if (error) {
    return (
      <Notice
        message={t('duplicatesUnknown')}
        action={{ label: t('checkAgain'), onPress: refetch }}
      />
    );
  }
  return duplicates?.map(({ id, name, distanceM }) => (
    <Notice
      key={id}
      glyph="alert-circle-outline"
      tone="orange"
      message={t('duplicate', { name, metres: distanceM })}
      action={{ label: t('view'), onPress: () => navigationRef.navigate('Venue', { id }) }}
    />
  ));
}
