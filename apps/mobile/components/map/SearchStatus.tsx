import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { MapSearch } from '@/hooks/map/use-map-search';
import { describeFailure } from '@/lib/failure';
import { corner, floatingShadow, space } from '@/theme/tokens';

function Bubble({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <Panel role="status" style={[styles.bubble, floatingShadow]}>
      <AppText variant="footnote" centred>
        {message}
      </AppText>
      {children}
    </Panel>
  );
}

/** Floats over the map: "Search this area" after a move, or else how the last search went. */
export function SearchStatus({ search }: { search: MapSearch }): ReactNode {
  const { t } = useTranslation();
  const { searchHere, isSearching, error, retry, venues, isCutShort } = search;
  if (searchHere) {
    return (
      <ActionButton
        isCompact
        glyph="magnify"
        label={t('map.searchHere')}
        onPress={searchHere}
        style={[styles.button, floatingShadow]}
      />
    );
  }
  if (isSearching) return <Bubble message={t('map.searching')} />;
  if (error) {
    return (
      <Bubble message={describeFailure(error)}>
        <ActionButton look="plain" isCompact label={t('common.retry')} onPress={retry} />
      </Bubble>
    );
  }
  if (search.isFromDevice) return <Bubble message={t('map.offline')} />;
  if (venues.length === 0) return <Bubble message={t('map.nothingHere')} />;
  return isCutShort && <Bubble message={t('map.crowded', { count: venues.length })} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: corner.round },
  bubble: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
