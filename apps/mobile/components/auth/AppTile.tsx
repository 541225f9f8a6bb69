import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import icon from '@/assets/icon.png';

export function AppTile(): ReactNode {
  return (
    <View aria-hidden>
      <Image source={icon} alt="" style={styles.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 72, height: 72, borderRadius: 18 },
});
