import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { EmergencyList } from '@/components/venues/search/EmergencyList';
import { SearchControls } from '@/components/venues/search/SearchControls';
import { VenueResults } from '@/components/venues/search/VenueResults';
import { isEmergencySearch } from '@pet-friends/core/emergency';
import { locate } from '@/stores/position-store';
import { useSearchText } from '@/stores/venue-search-store';

export function DiscoverScreen(): ReactNode {
  const isEmergency = useSearchText(({ settled }) => isEmergencySearch(settled));
  // Not on focus: coming back from a venue's page must find the list as it was left.
  const tab = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  useEffect(() => tab.addListener('tabPress', () => void locate('quiet')), [tab]);
  return (
    <SearchControls isFieldOnly={isEmergency}>
      {isEmergency ? <EmergencyList /> : <VenueResults />}
    </SearchControls>
  );
}
