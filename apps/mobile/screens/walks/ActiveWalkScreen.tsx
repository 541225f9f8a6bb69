import { WORST_ACCURACY_M } from '@pet-friends/core/walk-filter';
import { measureWalk } from '@pet-friends/core/walk-measure';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveWalkControls } from '@/components/walks/LiveWalkControls';
import { RouteMap } from '@/components/walks/RouteMap';
import { TrackingNotice } from '@/components/walks/TrackingNotice';
import { useLiveWalk } from '@/stores/live-walk-store';
import { useDevicePosition } from '@/stores/position-store';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export function ActiveWalkScreen(): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const walk = useLiveWalk((live) => live.walk);
  const lastKnown = useDevicePosition((device) => device.position);

  const isOver = useIsFocused() && !walk;
  useEffect(() => {
    if (isOver) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Walk' }));
  }, [isOver, navigation]);
  if (!walk) return null;

  const { route, distanceM } = measureWalk(walk.stretches);
  const fixes = walk.stretches.flatMap(({ points }) => points);
  const here = fixes.filter(({ accuracy = 0 }) => accuracy <= WORST_ACCURACY_M).at(-1) ?? lastKnown;
  return (
    <View style={styles.screen}>
      <View style={styles.notice}>
        <TrackingNotice walk={walk} />
      </View>
      <View style={styles.map}>
        <RouteMap route={route} live={{ here }} />
      </View>
      <View
        style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: bottom + space.lg }]}
      >
        <LiveWalkControls walk={walk} metres={distanceM} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  map: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  sheet: { padding: space.lg },
});
