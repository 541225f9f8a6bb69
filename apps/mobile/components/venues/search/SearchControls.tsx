import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useOuting } from '@/hooks/venues/use-outing';
import { useMatchCount, useVenueList } from '@/hooks/venues/use-venue-list';
import { describeFilters, describeUnderstood } from '@/lib/venues/filter-choices';
import { holdTaps } from '@/stores/tap-store';
import { clearSearch, useSearchText, useVenueSearchChoices } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { OutingBar } from './OutingBar';
import { Suggestions } from './Suggestions';
import { VenueSearchField } from './VenueSearchField';

const NOTHING: never[] = [];
const ROW_START = { x: 0, animated: false };

interface SearchControlsProps extends PropsWithChildren {
  /** For a map, which has no heading to hold the count, and no top row to hold suggestions. */
  showsCount?: boolean;
  /** For results that no filter applies to. */
  isFieldOnly?: boolean;
}

/** The controls of the one search that Discover and Map share, above what it finds. */
export function SearchControls({
  showsCount,
  isFieldOnly,
  children,
}: SearchControlsProps): ReactNode {
  const { t } = useTranslation();
  const list = useVenueList();
  const count = useMatchCount(list);
  const outing = useOuting();
  const filters = useVenueSearchChoices((choices) => choices.filters);
  const hasText = useSearchText(({ settled }) => settled !== '');
  const isFieldInUse = useSearchText((text) => text.isFieldInUse);
  const [isChoosing, setIsChoosing] = useState(false);

  const understood = (hasText && list.answer?.understood) || NOTHING;
  const located = understood.find(({ location }) => location);
  const withoutLocation = located?.textWithout;
  useEffect(() => useSearchText.setState({ withoutLocation }), [withoutLocation, located]);
  useEffect(() => {
    // Only a new text takes the zone away again, since the zone changes what is asked.
    const timeZone = located?.location?.timeZone;
    if (timeZone) useSearchText.setState({ timeZone });
  }, [located]);

  const chipRow = useRef<ScrollView>(null);
  const meant = understood.map(({ typed }) => typed).join();
  useEffect(() => {
    if (meant) chipRow.current?.scrollTo(ROW_START);
  }, [meant]);

  const chosen = describeFilters(filters, outing);
  const active = new Set([
    ...understood.map((part) => describeUnderstood(part, outing)),
    ...chosen,
  ]);
  const isNarrowed = hasText || chosen.length > 0;
  return (
    <View style={styles.screen}>
      <View testID="search-controls">
        <View style={styles.top}>
          <VenueSearchField />
          {!isFieldOnly && (
            <GlyphButton
              glyph="tune-variant"
              label={t('venues.filters.all')}
              onPress={() => setIsChoosing(true)}
              style={styles.filters}
            />
          )}
        </View>
        {!isFieldOnly && (
          <>
            <OutingBar typedPlace={located?.location?.name} />
            <FilterChips row={chipRow} understood={understood} />
          </>
        )}
        {!isFieldOnly && (isNarrowed || showsCount) && (
          <View style={styles.summary}>
            <AppText role="status" variant="footnote" tone="secondary" style={styles.words}>
              <AppText variant="footnote" strong>
                {count === undefined ? '' : t('venues.count', { count })}
              </AppText>
              {count !== undefined && active.size > 0 && ' · '}
              {[...active].join(', ')}
            </AppText>
            {isNarrowed && (
              <ActionButton
                look="plain"
                isCompact
                label={t('venues.filters.clear')}
                spokenLabel={t('venues.filters.clearAll')}
                onPress={() => {
                  holdTaps();
                  clearSearch();
                  chipRow.current?.scrollTo(ROW_START);
                }}
                style={styles.clear}
              />
            )}
          </View>
        )}
      </View>
      <View style={styles.screen}>
        {children}
        {showsCount && isFieldInUse && (
          <View style={styles.floating}>
            <Suggestions list={list} />
          </View>
        )}
      </View>
      {isChoosing && <FilterSheet count={count} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
  filters: { marginRight: -space.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  // Its target reaches a little beyond the line.
  clear: { marginVertical: -space.xs },
  floating: { position: 'absolute', top: space.xs, left: space.lg, right: space.lg, zIndex: 1 },
});
