import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlacesMap } from '@/components/map/PlacesMap';
import { Notice } from '@/components/ui/Notice';
import { EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { FilterChips } from '@/components/venues/FilterChips';
import { useFreshPosition } from '@/hooks/members/use-fresh-position';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { locate, useDevicePosition } from '@/stores/position-store';
import { showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useFreshPosition();
  const { position, city, isLocating, isOutdated } = useWhereabouts();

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
  if (!position) {
    return isLocating ? (
      <LoadingView />
    ) : (
      <EmptyView glyph="crosshairs-off" message={t('map.nowhere')} action={enable} />
    );
  }
  const lastKnown = isOutdated
    ? { label: t('map.lastKnown'), notice: t('map.showingLastKnown') }
    : undefined;
  const standIn = city
    ? {
        label: t('map.cityCentre', { city: city.name }),
        notice: t('map.showingCity', { city: city.name }),
      }
    : lastKnown;
  return (
    <View style={styles.screen}>
      <FilterChips />
      {standIn && !isLocating && (
        <Notice
          glyph="crosshairs-off"
          message={standIn.notice}
          action={enable}
          style={styles.banner}
        />
      )}
      <PlacesMap home={position} standIn={standIn?.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: space.sm },
  banner: { marginHorizontal: space.lg },
});
