import { isEmergencySearch } from '@pet-friends/core/emergency';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { EmergencyList } from '@/components/venues/EmergencyList';
import { FilterChips } from '@/components/venues/FilterChips';
import { OutingBar } from '@/components/venues/OutingBar';
import { RecentSearches } from '@/components/venues/RecentSearches';
import { VenueResults } from '@/components/venues/VenueResults';
import { WhereNeeded } from '@/components/venues/WhereNeeded';
import { useDebounced } from '@/hooks/use-debounced';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useOutingTime } from '@/hooks/venues/use-outing-time';
import { locate } from '@/stores/position-store';
import { rememberSearch } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';

const TYPING_PAUSE_MS = 60;

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { position } = useOrigin();
  const { when } = useOutingTime();
  const [text, setText] = useState('');
  const [hasStartedSearching, setHasStartedSearching] = useState(false);
  const settled = useDebounced(text.trim(), TYPING_PAUSE_MS);
  // Not on focus: coming back from a place's page must find the list as it was left.
  const tab = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(() => tab.addListener('tabPress', () => void locate('quiet')), [tab]);

  const results = position ? (
    <VenueResults position={position} text={settled} onClearText={() => setText('')} />
  ) : (
    <WhereNeeded />
  );
  return (
    <View style={styles.screen}>
      <View style={styles.field}>
        <SearchField
          label={t('venues.search')}
          value={text}
          onChangeText={setText}
          onFocus={() => setHasStartedSearching(true)}
          onSubmitEditing={() => rememberSearch(text)}
        />
      </View>
      {hasStartedSearching && text === '' && <RecentSearches onPick={setText} />}
      {isEmergencySearch(settled) ? (
        <EmergencyList />
      ) : (
        <>
          <OutingBar />
          <FilterChips isPlanning={when !== null} />
          {results}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { paddingHorizontal: space.lg },
});
