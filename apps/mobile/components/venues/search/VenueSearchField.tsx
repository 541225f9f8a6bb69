import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { rememberSearch, typeSearchText, useSearchText } from '@/stores/venue-search-store';

/** A browser takes the focus away before the tap on a suggestion has ended. */
const TAP_MS = 300;

/** Apart from the other controls, so that a keystroke draws only this. */
export function VenueSearchField(): ReactNode {
  const { t } = useTranslation();
  const typed = useSearchText((text) => text.typed);
  const isNarrow = useIsNarrow();
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const setInUse = (isFieldInUse: boolean): void => {
    clearTimeout(leaving.current);
    useSearchText.setState({ isFieldInUse });
  };
  return (
    <View style={styles.field}>
      <SearchField
        label={t('venues.search')}
        placeholder={t(isNarrow ? 'venues.search' : 'venues.searchHint')}
        value={typed}
        onChangeText={typeSearchText}
        onFocus={() => setInUse(true)}
        onBlur={() => {
          leaving.current = setTimeout(setInUse, TAP_MS, false);
        }}
        onSubmitEditing={rememberSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
