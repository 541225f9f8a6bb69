import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Portrait } from '@/components/ui/Portrait';
import { useWalkDogs } from '@/hooks/walks/use-walk-dogs';
import { walkTitle } from '@/lib/walks/wording';
import { space } from '@/theme/tokens';

/** Who is on a walk, with room for a label at the right. */
export function WalkCompany({
  dogIds,
  detail,
  children,
}: PropsWithChildren<{ dogIds: string[]; detail?: string }>): ReactNode {
  const dogs = useWalkDogs(dogIds);
  return (
    <View style={styles.row}>
      <Portrait photoKey={dogs[0]?.photoKeys[0]} size={40} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {walkTitle(dogs)}
        </AppText>
        {detail ? (
          <AppText variant="footnote" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
