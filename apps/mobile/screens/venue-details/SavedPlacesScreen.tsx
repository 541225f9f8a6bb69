import { MINUTE_MS } from '@pet-friends/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { SavedPlaceRow } from '@/components/venue-details/SavedPlaceRow';
import { useNow } from '@/hooks/use-now';
import { useSavedPlaces, useSavedPlacesSync } from '@/hooks/venue-details/use-saved-places';
import { space } from '@/theme/tokens';

export function SavedPlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const now = useNow(MINUTE_MS);
  const sync = useSavedPlacesSync();
  return (
    <FlatList
      data={useSavedPlaces()}
      renderItem={({ item }) => (
        <Panel>
          <SavedPlaceRow venue={item} now={now} />
        </Panel>
      )}
      ListEmptyComponent={
        <QueryView query={sync}>
          {() => (
            <EmptyView
              glyph="bookmark-outline"
              title={t('venueDetails.saved.none')}
              message={t('venueDetails.saved.noneHint')}
            />
          )}
        </QueryView>
      }
      contentContainerStyle={[styles.list, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, padding: space.lg },
});
