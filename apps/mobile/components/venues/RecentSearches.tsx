import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { useVenueSearchChoices } from '@/stores/venue-search-store';

export function RecentSearches({ onPick }: { onPick: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const recent = useVenueSearchChoices((choices) => choices.recent);
  return (
    <ChipRow>
      {recent.map((text) => (
        <ActionButton
          key={text}
          look="plain"
          isCompact
          glyph="history"
          label={text}
          spokenLabel={t('venues.recent', { text })}
          onPress={() => onPick(text)}
        />
      ))}
    </ChipRow>
  );
}
