import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KnownPlaceRow } from '@/components/confirming/KnownPlaceRow';
import { AppText } from '@/components/ui/AppText';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView, FailureView, LoadingView } from '@/components/ui/StatusViews';
import { WhereNeeded } from '@/components/venues/search/WhereSheet';
import { useConfirmingRun } from '@/hooks/confirming/use-confirming-run';
import { space } from '@/theme/tokens';

/** Nearby venues that nobody has confirmed, with one tap for each answer. */
export function PlacesYouKnowScreen(): ReactNode {
  const { t } = useTranslation();
  const { venues, answers, answer, found, hasPosition, loadMore } = useConfirmingRun();
  const count = Object.values(answers).filter(Boolean).length;

  if (venues.length === 0) {
    if (!hasPosition) return <WhereNeeded />;
    if (found.error && !found.answer)
      return <FailureView error={found.error} onRetry={found.query.refetch} />;
    if (found.isAwaited || found.query.isFetching) return <LoadingView />;
    return (
      <EmptyView
        glyph="map-marker-check-outline"
        title={t('confirming.run.none')}
        message={t('confirming.run.noneHint')}
      />
    );
  }
  return (
    <>
      <AppText
        role="status"
        variant="footnote"
        tone={count > 0 ? 'green' : 'secondary'}
        strong
        centred
        // A second line would move the rows from under the thumb.
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.count}
      >
        {t('confirming.run.answered', { count })}
      </AppText>
      <SpacedList
        data={venues}
        extraData={answers}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="footnote" tone="secondary" centred>
            {t('confirming.run.intro')}
          </AppText>
        }
        onEndReachedThreshold={2}
        onEndReached={loadMore}
        renderItem={({ item }) => (
          <KnownPlaceRow venue={item} answer={answers[item.id] ?? undefined} onAnswer={answer} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingTop: 0 },
});
