import type { City } from '@pet-friends/contracts/cities';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyView } from '@/components/ui/StatusViews';
import { useCitySearch } from '@/hooks/cities/use-city-search';

interface CitySheetProps extends PropsWithChildren {
  onPick: (city: City) => void;
  onClose: () => void;
}

/** Picks a city from the bundled list. Children show while nothing is typed. */
export function CitySheet({ onPick, onClose, children }: CitySheetProps): ReactNode {
  const { t } = useTranslation();
  const pick = (city: City): void => {
    onClose();
    onPick(city);
  };
  return (
    <Sheet title={t('cities.title')} onClose={onClose}>
      <CitySearch onPick={pick}>
        {children ?? <EmptyView glyph="city-variant-outline" message={t('cities.prompt')} />}
      </CitySearch>
    </Sheet>
  );
}

function CitySearch({ onPick, children }: Omit<CitySheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useCitySearch(text);
  const list = (cities: City[]): ReactNode =>
    cities.length === 0 ? (
      <EmptyView glyph="map-search-outline" message={t('cities.none')} />
    ) : (
      <ListGroup>
        {cities.map((city) => (
          <ListRow
            key={city.id}
            label={city.name}
            detail={[city.region, city.country].filter(Boolean).join(', ')}
            onPress={() => onPick(city)}
          />
        ))}
      </ListGroup>
    );
  return (
    <>
      <SearchField label={t('cities.search')} value={text} onChangeText={setText} autoFocus />
      <View style={styles.results}>
        {text.trim() === '' ? children : <QueryView query={search}>{list}</QueryView>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Taller than the sheet can be, so that the field stays put as results come and go.
  results: { minHeight: 640 },
});
