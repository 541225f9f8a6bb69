import { MINUTE_MS } from '@pet-friends/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { SavedVenueRow } from '@/components/venues/SavedVenueRow';
import { useNow } from '@/hooks/use-now';
import { useSavedVenues, useSavedVenuesSync } from '@/hooks/venues/use-saved-venues';
import { space } from '@/theme/tokens';

export function SavedVenuesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const sync = useSavedVenuesSync();
  return (
    <SpacedList
      data={useSavedVenues()}
      renderItem={({ item }) => (
        <Panel>
          <SavedVenueRow venue={item} now={now} />
        </Panel>
      )}
      ListEmptyComponent={
        <QueryView query={sync}>
          {() => (
            <EmptyView
              glyph="bookmark-outline"
              title={t('venues.page.saved.none')}
              message={t('venues.page.saved.noneHint')}
            />
          )}
        </QueryView>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
