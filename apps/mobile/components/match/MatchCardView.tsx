import type { MatchCard } from '@pet-friends/contracts/match';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { describeDog } from '@/lib/dogs/describe-dog';
import { describeBand } from '@/lib/match/describe-card';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { CardPhotos } from './CardPhotos';

export function MatchCardView({
  card,
  isBehind,
}: {
  card: MatchCard;
  isBehind: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  // On a short phone the photo needs the room, and the bio is on the profile.
  const isShort = useWindowDimensions().height < 640;
  return (
    <Panel aria-hidden={isBehind} style={[styles.card, { borderColor: hairline }]}>
      <CardPhotos photoKeys={isBehind ? card.photoKeys.slice(0, 1) : card.photoKeys} />
      <View style={[styles.words, isShort && styles.tight]}>
        <View>
          <AppText role="heading" variant={isShort ? 'heading' : 'title'} numberOfLines={1}>
            {card.name}
          </AppText>
          <AppText variant="detail" tone="secondary" numberOfLines={1}>
            {describeDog(card)}
          </AppText>
        </View>
        <View style={styles.facts}>
          <Pill glyph="map-marker-outline" label={describeBand(card.withinM)} />
          <Pill label={t(`match.size.${card.size}`)} />
          <Pill label={t(`match.energy.${card.energy}`)} />
        </View>
        {card.bio && !isShort ? (
          <AppText variant="detail" numberOfLines={2}>
            {card.bio}
          </AppText>
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderRadius: corner.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    userSelect: 'none',
  },
  words: { gap: space.sm, padding: space.lg },
  tight: { gap: space.xs, padding: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
