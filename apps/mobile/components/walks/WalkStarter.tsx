import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { setOff } from '@/hooks/walks/walk-actions';
import { walkTitle } from '@/lib/walks/wording';
import { showFailure } from '@/stores/toast-store';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const START_SIZE = 140;

/** The choice of dogs, and the button that starts a walk. */
export function WalkStarter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const dogs = useOwnProfile().data?.dogs ?? [];
  const [stayingHome, setStayingHome] = useState<string[]>([]);
  const coming = dogs.filter((dog) => dogs.length === 1 || !stayingHome.includes(dog.id));
  const needsDog = dogs.length > 0 && coming.length === 0;

  function toggle(id: string): void {
    setStayingHome((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }
  function start(): void {
    setOff(coming.map((dog) => dog.id)).then(() => navigation.navigate('ActiveWalk'), showFailure);
  }

  return (
    <View style={styles.starter}>
      {dogs.length > 1 && (
        <View role="group" aria-label={t('walks.whoComes')} style={styles.dogs}>
          {dogs.map((dog) => (
            <ChoiceChip
              key={dog.id}
              label={dog.name}
              glyph={coming.includes(dog) ? 'check' : 'plus'}
              isSelected={coming.includes(dog)}
              onPress={() => toggle(dog.id)}
            />
          ))}
        </View>
      )}
      <Tappable
        aria-label={t('walks.start')}
        disabled={needsDog}
        onPress={start}
        style={[styles.start, { backgroundColor: needsDog ? palette.fill : palette.green }]}
      >
        <Glyph name="paw" size={40} tone={needsDog ? 'secondary' : 'onColour'} />
        <AppText
          variant="headline"
          tone={needsDog ? 'secondary' : 'onColour'}
          centred
          maxFontSizeMultiplier={1.4}
        >
          {t('walks.start')}
        </AppText>
      </Tappable>
      {dogs.length > 0 && (
        <AppText variant="footnote" tone="secondary" centred>
          {needsDog ? t('walks.chooseDog') : walkTitle(coming)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  starter: { alignItems: 'center', gap: space.md, paddingTop: space.sm },
  dogs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  start: {
    width: START_SIZE,
    height: START_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.round,
  },
});
