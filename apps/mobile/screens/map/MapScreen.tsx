import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchMap } from '@/components/map/SearchMap';
import { Notice } from '@/components/ui/Notice';
import { EmptyPage, EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { SearchControls } from '@/components/venues/search/SearchControls';
import { useFreshPosition } from '@/hooks/members/use-fresh-position';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useSearchQuery } from '@/hooks/venues/use-search-query';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { locate, useDevicePosition } from '@/stores/position-store';
import { showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useFreshPosition();
  const { name, isChosen, isLocating, isOutdated } = useOrigin();
  const { asked } = useSearchQuery();

  async function enableLocation(): Promise<void> {
    if (await locate('insist')) return;
    const isRefused = useDevicePosition.getState().status === 'notAllowed';
    showToast(t(isRefused ? 'map.locationRefused' : 'map.noFix'));
  }
  const enable = { label: t('map.enableLocation'), onPress: enableLocation };

  if (!canDrawMap()) {
    const action = {
      label: t('map.noKey.toDiscover'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
    };
    return (
      <EmptyView
        glyph="map-outline"
        title={t('map.noKey.title')}
        message={t('map.noKey.places')}
        action={action}
      />
    );
  }
  const nowhere = isLocating ? (
    <LoadingView waitsForMember />
  ) : (
    <EmptyPage glyph="crosshairs-off" message={t('map.nowhere')} action={enable} />
  );
  const standIn = name
    ? t('map.showingCity', { city: name })
    : isOutdated && t('map.showingLastKnown');
  return (
    <SearchControls showsCount>
      {standIn && !isChosen && !isLocating && (
        <Notice glyph="crosshairs-off" message={standIn} action={enable} style={styles.banner} />
      )}
      {asked ? <SearchMap asked={asked} /> : nowhere}
    </SearchControls>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});
