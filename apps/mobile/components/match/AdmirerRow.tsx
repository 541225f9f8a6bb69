import type { MatchCard } from '@pet-friends/contracts/match';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Portrait } from '@/components/ui/Portrait';
import { Tappable } from '@/components/ui/Tappable';
import type { Answer } from '@/hooks/match/use-cards';
import { describeDog } from '@/lib/dogs/describe-dog';
import { describeBand } from '@/lib/match/describe-card';
import { holdTaps } from '@/stores/tap-store';
import { size, space } from '@/theme/tokens';
import { AnswerButton } from './AnswerButton';
import { CardOptions } from './CardOptions';

export function AdmirerRow({
  card,
  onAnswer,
}: {
  card: MatchCard;
  onAnswer: (kind: Answer) => void;
}): ReactNode {
  const navigation = useNavigation();
  function answer(kind: Answer): void {
    holdTaps();
    onAnswer(kind);
  }
  return (
    <Panel style={styles.row}>
      <Tappable
        onPress={() => navigation.navigate('PublicProfile', { id: card.owner.id })}
        style={styles.dog}
      >
        <Portrait photoKey={card.photoKeys[0]} size={60} />
        <View style={styles.words}>
          <AppText variant="headline" numberOfLines={1}>
            {card.name}
          </AppText>
          <AppText variant="footnote" tone="secondary" numberOfLines={1}>
            {describeDog(card)}
          </AppText>
          <AppText variant="footnote" tone="secondary">
            {describeBand(card.withinM)}
          </AppText>
        </View>
      </Tappable>
      <CardOptions card={card} />
      <View style={styles.answers}>
        <AnswerButton
          kind="pass"
          dogName={card.name}
          size={size.target}
          onPress={() => answer('pass')}
        />
        <AnswerButton
          kind="like"
          dogName={card.name}
          size={size.target}
          onPress={() => answer('like')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  dog: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: space.md },
  answers: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
