import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RetryOrDiscard } from '@/components/outbox/RetryOrDiscard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { useTips } from '@/hooks/venues/use-growing-lists';
import { useOwnRating } from '@/hooks/venues/use-own-rating';
import { describeFailure } from '@/lib/failure';
import { dated } from '@/lib/venues/describe-fact';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { useSession } from '@/stores/session-store';
import { space } from '@/theme/tokens';
import { RatingSheet } from './RatingSheet';
import { StarPicker } from './Stars';
import { TipRow } from './TipRow';

interface RatingsGroupProps {
  venue: KnownVenue;
  mayContribute: boolean;
  onReportTip: (id: string) => void;
}

/** The member's own rating, or the stars to give one, and then other members' tips. */
export function RatingsGroup({ venue, mayContribute, onReportTip }: RatingsGroupProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useSession((session) => session.memberId);
  const own = useOwnRating(venue);
  const tips = useTips(venue);
  const [pickedStars, setPickedStars] = useState<number>();
  const { rating, refused } = own;
  const others = tips.items.filter(({ author }) => author.id !== memberId);
  // Without the server's answer, a new rating could replace a tip that the member cannot see.
  const mayRate = mayContribute && venue.ownRating !== undefined;
  if (!rating && !refused && !mayRate && others.length === 0) return null;
  return (
    <>
      <ListGroup
        title={t('venues.page.ratings.title')}
        footer={tips.error ? describeFailure(tips.error) : undefined}
      >
        {refused && (
          <View style={styles.refused}>
            <AppText variant="detail" tone="red">
              {t('venues.page.ratings.refused', { cause: refused.failure?.message })}
            </AppText>
            <RetryOrDiscard writeId={refused.id} />
          </View>
        )}
        {rating && (
          <TipRow
            byline={t('venues.page.ratings.yours')}
            stars={rating.stars}
            text={rating.tip}
            action={
              <GlyphButton
                glyph="pencil-outline"
                glyphSize={20}
                label={t('venues.page.ratings.edit')}
                onPress={() => setPickedStars(rating.stars)}
              />
            }
          />
        )}
        {!rating && mayRate && (
          <View style={styles.invite}>
            <AppText variant="detail" tone="secondary" centred>
              {t('venues.page.ratings.invite')}
            </AppText>
            <StarPicker stars={0} onPick={setPickedStars} />
          </View>
        )}
        {others.map(({ id, author, stars, text, ratedAt }) => (
          <TipRow
            key={id}
            byline={dated(author.username ?? '', ratedAt)}
            stars={stars}
            text={text}
            action={
              <GlyphButton
                glyph="flag-outline"
                glyphSize={18}
                tone="secondary"
                label={t('venues.page.ratings.reportTip', { name: author.username })}
                onPress={() => onReportTip(id)}
              />
            }
          />
        ))}
        {tips.hasMore && (
          <ActionButton
            look="plain"
            label={t('venues.page.ratings.more')}
            isBusy={tips.isLoading}
            onPress={tips.loadMore}
          />
        )}
      </ListGroup>
      {pickedStars !== undefined && (
        <RatingSheet own={own} stars={pickedStars} onClose={() => setPickedStars(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refused: { gap: space.md, padding: space.lg },
  invite: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
});
