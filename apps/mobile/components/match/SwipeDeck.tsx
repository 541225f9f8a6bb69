import type { MatchCard } from '@pet-friends/contracts/match';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { AppText } from '@/components/ui/AppText';
import type { Answer } from '@/hooks/match/use-cards';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AnswerButton } from './AnswerButton';
import { CardOptions } from './CardOptions';
import { MatchCardView } from './MatchCardView';

const SWIPE_DISTANCE = 90;

interface SwipeDeckProps {
  top: MatchCard;
  next: MatchCard | undefined;
  onAnswer: (card: MatchCard, kind: Answer) => Promise<void>;
}

function stamp(
  label: string,
  backgroundColor: string,
  alignSelf: 'flex-start' | 'flex-end',
): { element: ReactNode } {
  return {
    element: (
      <AppText
        variant="title"
        tone="onColour"
        style={[styles.stamp, { backgroundColor, alignSelf }]}
      >
        {label}
      </AppText>
    ),
  };
}

export function SwipeDeck({ top, next, onAnswer }: SwipeDeckProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const swiper = useRef<Swiper<MatchCard>>(null);
  // The swiper can only move on, while a refused card must come back, so each deal has its own.
  const [deal, setDeal] = useState(0);
  const key = `${deal} ${top.id}`;
  const pressedFor = useRef<string>(undefined);

  function press(kind: Answer): void {
    // A second press would cut the card's flight short and answer the next dog unseen.
    if (pressedFor.current === key) return;
    pressedFor.current = key;
    swiper.current?.[kind === 'like' ? 'swipeRight' : 'swipeLeft']();
  }

  function answer(kind: Answer, index: number): void {
    if (index === 0) void onAnswer(top, kind).then(() => setDeal(deal + 1));
  }

  return (
    <>
      <View style={styles.stack}>
        <Swiper
          key={key}
          ref={swiper}
          cards={next ? [top, next] : [top]}
          keyExtractor={(card) => card.id}
          renderCard={(card, index) => <MatchCardView card={card} isBehind={index > 0} />}
          onSwipedRight={(index) => answer('like', index)}
          onSwipedLeft={(index) => answer('pass', index)}
          overlayLabels={{
            right: stamp(t('match.like'), palette.green, 'flex-start'),
            left: stamp(t('match.pass'), palette.red, 'flex-end'),
          }}
          overlayOpacityHorizontalThreshold={SWIPE_DISTANCE / 3}
          horizontalThreshold={SWIPE_DISTANCE}
          verticalSwipe={false}
          swipeAnimationDuration={220}
          stackSize={2}
          stackSeparation={18}
          backgroundColor="transparent"
          cardStyle={styles.card}
        />
      </View>
      <View style={styles.buttons}>
        <AnswerButton kind="pass" dogName={top.name} size={64} onPress={() => press('pass')} />
        <CardOptions key={top.id} card={top} />
        <AnswerButton kind="like" dogName={top.name} size={64} onPress={() => press('like')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, marginHorizontal: space.lg, zIndex: 1 },
  card: { top: 0, left: 0, width: '100%', height: '100%' },
  stamp: {
    margin: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    overflow: 'hidden',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.xl,
  },
});
