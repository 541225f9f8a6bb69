import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { useDeck } from '@/hooks/match/use-cards';
import { space } from '@/theme/tokens';
import { SwipeDeck } from './SwipeDeck';

interface DeckViewProps {
  dogId: string;
  radiusM: number;
  onWiden: () => void;
}

export function DeckView({ dogId, radiusM, onWiden }: DeckViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, cards, answer, likesLeft } = useDeck(dogId, radiusM);
  const [top, next] = cards;

  if (top) {
    return (
      <>
        <SwipeDeck top={top} next={next} onAnswer={answer} />
        <AppText variant="footnote" tone="secondary" centred style={styles.likesLeft}>
          {likesLeft === null ? '' : t('match.likesLeft', { count: likesLeft })}
        </AppText>
      </>
    );
  }
  if (query.isFetching) return <LoadingView />;
  return (
    <QueryView
      query={{
        data: query.error ? undefined : query.data,
        error: query.error,
        refetch: query.refetch,
      }}
    >
      {() => (
        <EmptyView
          glyph="paw-outline"
          title={t('match.empty.title')}
          message={t('match.empty.message', { radiusM })}
          action={{ label: t('match.empty.widen'), onPress: onWiden }}
        >
          <ActionButton look="plain" label={t('match.empty.refresh')} onPress={query.refetch} />
          <ActionButton
            look="plain"
            label={t('settings.invite.title')}
            onPress={() => navigation.navigate('Invite')}
          />
        </EmptyView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ likesLeft: { padding: space.sm } });
