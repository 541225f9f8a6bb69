import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const LONG_NAME = 14;

/** The head of a profile. Its avatar is drawn from the username alone. */
export function MemberCard({
  username,
  children,
}: PropsWithChildren<{ username: string }>): ReactNode {
  const palette = usePalette();
  return (
    <Panel padded style={styles.card}>
      <LinearGradient
        aria-hidden
        colors={[palette.blue, palette.green]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.avatar}
      >
        <AppText variant="heading" tone="onColour" allowFontScaling={false}>
          {username.charAt(0).toUpperCase()}
        </AppText>
      </LinearGradient>
      <AppText variant={username.length > LONG_NAME ? 'headline' : 'heading'} style={styles.name}>
        {username}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  avatar: {
    width: 60,
    height: 60,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
});
