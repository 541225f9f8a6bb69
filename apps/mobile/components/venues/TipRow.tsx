import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme/tokens';
import { Stars } from './Stars';

interface TipRowProps {
  byline: string;
  stars: number;
  text: string;
  /** A button that edits or reports it. */
  action: ReactNode;
}

export function TipRow({ byline, stars, text, action }: TipRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Stars stars={stars} />
          <AppText variant="footnote" tone="secondary">
            {byline}
          </AppText>
        </View>
        {text ? <AppText variant="detail">{text}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  body: { flex: 1, gap: space.xs, paddingVertical: 13 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
