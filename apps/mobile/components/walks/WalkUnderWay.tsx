import { measureWalk } from '@pet-friends/core/walk-measure';
import type { Recording } from '@pet-friends/core/walk-recording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/theme/tokens';
import { LiveWalkControls } from './LiveWalkControls';

/** Takes the start button's place on the Walk tab during a walk. */
export function WalkUnderWay({ walk }: { walk: Recording }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <View style={styles.controls}>
        <LiveWalkControls walk={walk} metres={measureWalk(walk.stretches).distanceM} />
      </View>
      <ListRow
        glyph="map-marker-path"
        label={t('walks.showRoute')}
        onPress={() => navigation.navigate('ActiveWalk')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ controls: { padding: space.lg } });
