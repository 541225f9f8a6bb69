import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useOutingTime } from '@/hooks/venues/use-search-query';
import { clockText, dayText } from '@/lib/format';
import { space } from '@/theme/tokens';
import { WhenChoice } from './WhenChoice';
import { WhereSheet } from './WhereSheet';

const LONGEST_NAME = 15;
/** Of place and time together. With more, the glyphs give way to the words. */
const MOST_LETTERS_WITH_GLYPHS = 17;

/** Where and when the search is for, and the way to an emergency vet. It wraps, and never squeezes. */
export function OutingBar({ typedPlace }: { typedPlace: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useOrigin();
  const { when, localNow } = useOutingTime();
  const [asking, setAsking] = useState<'where' | 'when' | null>(null);
  const close = (): void => setAsking(null);
  const name = typedPlace ?? origin.name;
  const here = origin.isOutdated ? 'venues.where.lastKnown' : 'venues.where.here';
  const where = name
    ? t('venues.where.named', { name })
    : t(origin.position ? here : 'venues.where.choose');
  const shortName =
    name && name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1).trim()}…` : name;
  const day = when && dayText(when.day, when.day - localNow.day > 6);
  const time = when ? `${day} ${clockText(when.minute)}` : t('venues.when.now');
  const letters = (shortName ?? where).length + time.length;
  const hasRoom = !useIsNarrow() && letters <= MOST_LETTERS_WITH_GLYPHS;
  const button = { look: 'plain', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.bar}>
      <ActionButton
        {...button}
        glyph={hasRoom ? 'map-marker-outline' : undefined}
        label={shortName ?? where}
        spokenLabel={where}
        onPress={() => setAsking('where')}
      />
      <ActionButton
        {...button}
        glyph={hasRoom ? 'clock-outline' : undefined}
        label={time}
        onPress={() => setAsking('when')}
      />
      <ActionButton
        {...button}
        tone="red"
        glyph={hasRoom ? 'medical-bag' : undefined}
        label={t('venues.emergency.title')}
        style={[styles.button, styles.last]}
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
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 10 },
  button: { maxWidth: '100%', gap: 3, paddingHorizontal: 6 },
  last: { marginLeft: 'auto', paddingHorizontal: space.xs },
});
