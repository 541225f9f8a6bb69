import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KnownPlaceRow } from '@/components/confirming/KnownPlaceRow';
import { AppText } from '@/components/ui/AppText';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView, FailureView, LoadingView } from '@/components/ui/StatusViews';
import { useConfirmingRun } from '@/hooks/confirming/use-confirming-run';
import { space } from '@/theme/tokens';

/** Nearby venues that nobody has confirmed, with one tap for each answer. */
export function PlacesYouKnowScreen(): ReactNode {
  const { t } = useTranslation();
  const { venues, answers, answer, found, hasPosition, loadMore } = useConfirmingRun();
  const count = Object.values(answers).filter(Boolean).length;

  if (venues.length === 0) {
    if (!hasPosition)
      return <EmptyView glyph="crosshairs-off" message={t('confirming.run.needsPosition')} />;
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
      <View style={styles.intro}>
        <AppText variant="footnote" tone="secondary" centred>
          {t('confirming.run.intro')}
        </AppText>
        <AppText
          role="status"
          variant="footnote"
          tone={count > 0 ? 'green' : 'secondary'}
          strong
          centred
        >
          {t('confirming.run.answered', { count })}
        </AppText>
      </View>
      <SpacedList
        data={venues}
        extraData={answers}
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
  intro: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
