import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type FlatList } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { LoadingView } from '@/components/ui/StatusViews';
import { VenueCard } from '@/components/venues/VenueCard';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useOuting } from '@/hooks/venues/use-outing';
import { useSearchQuery, type AskedSearch } from '@/hooks/venues/use-search-query';
import { useMatchCount, useVenueList, type VenueList } from '@/hooks/venues/use-venue-list';
import { describeFilters } from '@/lib/venues/filter-choices';
import { locate } from '@/stores/position-store';
import { lookAround, rememberSearch } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';
import { NothingFound } from './NothingFound';
import { SearchTrouble } from './SearchTrouble';
import { Shelf } from './Shelf';
import { Suggestions } from './Suggestions';
import { WhereNeeded } from './WhereSheet';

function ListHead({ list, asked }: { list: VenueList; asked: AskedSearch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isChosen } = useOrigin();
  const count = useMatchCount(list);
  const isFiltered = describeFilters(asked, useOuting()).length > 0;
  const isBrowsing = !asked.q && !asked.category?.length && !asked.kind?.length;
  // Once there is a filter, the controls hold the count.
  const places = count === undefined || isFiltered ? undefined : t('venues.count', { count });
  const isNarrow = useIsNarrow();
  const heading =
    places && !isNarrow ? t('venues.countWithin', { places, metres: asked.radius }) : places;
  return (
    <View style={styles.head}>
      <SearchTrouble found={list} />
      {list.trouble === 'offline' && !list.answer && isChosen && (
        <Notice
          glyph="cloud-off-outline"
          message={t('venues.trouble.notKept')}
          action={{ label: t('venues.where.here'), onPress: () => lookAround(null) }}
        />
      )}
      <Suggestions list={list} />
      {list.answer?.closeMatches && (
        <Notice glyph="spellcheck" message={t('venues.closeMatches')} />
      )}
      {isBrowsing && (list.venues.length > 0 || list.isAwaited) && (
        <>
          <Shelf />
          <View style={styles.heading}>
            <AppText role="heading" variant="detail" strong>
              {heading ?? t('venues.nearestFirst')}
            </AppText>
            <ActionButton
              look="plain"
              isCompact
              label={t('venues.placesYouKnow.action')}
              onPress={() => navigation.navigate('PlacesYouKnow')}
              style={styles.aside}
            />
          </View>
        </>
      )}
    </View>
  );
}

function ListFoot({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <ActionButton
        look="plain"
        isCompact
        glyph="plus"
        label={t('venues.suggest')}
        onPress={() => navigation.navigate('SuggestPlace', name ? { name } : undefined)}
      />
      <AppText variant="caption" tone="secondary" centred>
        {t('venues.credit')}
      </AppText>
    </View>
  );
}

export function VenueResults(): ReactNode {
  const { asked, at, plannedAt } = useSearchQuery();
  const list = useVenueList();
  const { query, venues, kept, isAwaited } = list;

  const scroller = useRef<FlatList<ListedVenue>>(null);
  const question = JSON.stringify(asked);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  if (!asked) return <WhereNeeded />;

  const empty = isAwaited ? <LoadingView /> : <NothingFound list={list} />;
  const isWhole = venues.length > 0 && !isAwaited && (kept || !query.hasNextPage);
  return (
    <PagedList
      ref={scroller}
      query={query}
      items={venues}
      // New results then fill the cards that are there, which is quicker than mounting others.
      keyExtractor={(_venue, index) => String(index)}
      onPull={() => locate('quiet')}
      renderItem={({ item }) => (
        <VenueCard venue={item} at={at} plannedAt={plannedAt} onOpen={rememberSearch} />
      )}
      initialNumToRender={6}
      windowSize={3}
      maxToRenderPerBatch={4}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ListHead list={list} asked={asked} />}
      ListHeaderComponentStyle={styles.headFrame}
      empty={empty}
      {...(kept && { ListEmptyComponent: empty })}
      {...(isWhole && {
        ListFooterComponent: <ListFoot name={list.answer?.understood.length ? '' : asked.q} />,
      })}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingTop: 0 },
  headFrame: { paddingVertical: space.xs },
  head: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  aside: { paddingHorizontal: 0 },
});
