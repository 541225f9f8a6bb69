import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { reachFrom } from '@pet-friends/core/venue-area';
import type { LatLon } from '@pet-friends/core/distance';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type FlatList } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { LoadingView } from '@/components/ui/StatusViews';
import { useVenueList } from '@/hooks/venues/use-venue-list';
import { distanceText, momentText } from '@/lib/format';
import { locate } from '@/stores/position-store';
import { rememberSearch } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';
import { NothingFound } from './NothingFound';
import { VenueCard } from './VenueCard';

interface VenueResultsProps {
  position: LatLon;
  text: string;
  onClearText: () => void;
}

export function VenueResults({ position, text, onClearText }: VenueResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useVenueList(position, text);
  const { query, venues, search, plannedAt, offlineArea, closeMatches, isAwaited } = list;

  const scroller = useRef<FlatList<ListedVenue>>(null);
  const asked = JSON.stringify({ ...search, at: plannedAt });
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const nothing = <NothingFound list={list} onClearText={onClearText} />;
  const notices = (offlineArea || closeMatches) && (
    <View style={styles.notices}>
      {offlineArea && (
        <Notice
          glyph="cloud-off-outline"
          message={t('venues.offline', {
            when: momentText(offlineArea.fetchedAt),
            reach: distanceText(reachFrom(offlineArea, position, search.category)),
          })}
        />
      )}
      {closeMatches && <Notice glyph="spellcheck" message={t('venues.closeMatches')} />}
    </View>
  );
  const end = (
    <View>
      <ActionButton
        look="plain"
        isCompact
        glyph="plus"
        label={t('venues.suggest')}
        onPress={() => navigation.navigate('SuggestPlace')}
      />
      <AppText variant="caption" tone="secondary" centred>
        {t('venues.credit')}
      </AppText>
    </View>
  );
  return (
    <PagedList
      ref={scroller}
      query={query}
      items={venues}
      // New results then fill the cards that are there, which is quicker than mounting others.
      keyExtractor={(_venue, index) => String(index)}
      onPull={() => locate('quiet')}
      renderItem={({ item }) => (
        <VenueCard
          venue={item}
          at={search.at}
          plannedAt={plannedAt}
          onOpen={() => rememberSearch(text)}
        />
      )}
      initialNumToRender={6}
      windowSize={3}
      maxToRenderPerBatch={4}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={notices || null}
      empty={isAwaited ? <LoadingView /> : nothing}
      {...(offlineArea && { ListEmptyComponent: nothing })}
      {...(venues.length > 0 &&
        (offlineArea || !(isAwaited || query.hasNextPage)) && { ListFooterComponent: end })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  notices: { gap: space.sm },
});
