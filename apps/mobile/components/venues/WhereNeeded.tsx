import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { useOrigin } from '@/hooks/venues/use-origin';
import { WhereSheet } from './WhereSheet';

/** In place of a list, while there is no position to search from. */
export function WhereNeeded(): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  if (useOrigin().isLocating) return <LoadingView />;
  return (
    <EmptyView
      glyph="map-marker-question-outline"
      message={t('venues.where.needed')}
      action={{ label: t('venues.where.choose'), onPress: () => setIsAsking(true) }}
    >
      {isAsking && <WhereSheet onClose={() => setIsAsking(false)} />}
    </EmptyView>
  );
}
