import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';

/** The large title of a screen that has no header. */
export function PageIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      <AppText variant="detail" tone="secondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
});
