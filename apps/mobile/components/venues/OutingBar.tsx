import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useOutingTime } from '@/hooks/venues/use-outing-time';
import { clockText, dayText } from '@/lib/format';
import { space } from '@/theme/tokens';
import { WhenChoice } from './WhenChoice';
import { WhereSheet } from './WhereSheet';

/** Where and when the list is for, and the way to an emergency vet. */
export function OutingBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city, position, isOutdated } = useOrigin();
  const { when } = useOutingTime();
  const [asking, setAsking] = useState<'where' | 'when' | null>(null);
  const close = (): void => setAsking(null);
  const here = isOutdated ? 'map.lastKnown' : 'venues.where.here';
  const where = city
    ? t('venues.where.city', { city: city.name })
    : t(position ? here : 'venues.where.choose');
  const hasRoom = !useIsNarrow();
  const button = { look: 'plain', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.bar}>
      <ActionButton
        {...button}
        glyph={hasRoom ? 'map-marker-outline' : undefined}
        label={where}
        style={[styles.button, styles.where]}
        onPress={() => setAsking('where')}
      />
      <ActionButton
        {...button}
        glyph={hasRoom ? 'clock-outline' : undefined}
        label={
          when ? `${dayText(when.day, true)}, ${clockText(when.minute)}` : t('venues.when.now')
        }
        onPress={() => setAsking('when')}
      />
      <ActionButton
        {...button}
        tone="red"
        glyph={hasRoom ? 'medical-bag' : undefined}
        label={t('venues.emergency.title')}
        onPress={() => navigation.navigate('Emergency')}
      />
      {asking === 'where' && <WhereSheet onClose={close} />}
      {asking === 'when' && (
        <Sheet title={t('venues.when.title')} onClose={close}>
          <WhenChoice onDone={close} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.md },
  button: { gap: space.xs, paddingHorizontal: space.xs },
  where: { flexShrink: 1 },
});
