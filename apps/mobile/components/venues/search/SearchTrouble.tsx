import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { VenueSearch } from '@/hooks/venues/use-venue-search';
import { momentText } from '@/lib/format';

const GLYPHS = {
  offline: 'cloud-off-outline',
  failing: 'alert-circle-outline',
  slow: 'timer-sand',
} as const;

interface SearchTroubleProps {
  found: Pick<VenueSearch, 'trouble' | 'kept' | 'answer' | 'query'>;
  /** Where the whole account would hide what it is about. */
  isBrief?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says why the venues shown are not the server's latest, and how far they can be trusted. */
export function SearchTrouble({ found, isBrief, style }: SearchTroubleProps): ReactNode {
  const { t } = useTranslation();
  const { trouble, kept, answer, query } = found;
  if (!trouble || !answer) return null;
  const shown =
    kept && !isBrief
      ? t(kept.reachM > 0 ? 'venues.trouble.complete' : 'venues.trouble.partial', {
          when: momentText(kept.fetchedAt),
          reachM: kept.reachM,
        })
      : t('venues.trouble.stale');
  return (
    <Notice
      glyph={GLYPHS[trouble]}
      message={`${t(`venues.trouble.${trouble}`)} ${shown}`}
      action={
        trouble === 'failing' ? { label: t('common.retry'), onPress: query.refetch } : undefined
      }
      style={style}
    />
  );
}
