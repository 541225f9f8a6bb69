import type { FactAccount } from '@pet-friends/contracts/venue-details';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { describeFact } from '@/lib/venue-details/describe-fact';
import { corner, size, space, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const GLYPHS: Record<DogFact, GlyphName> = {
  policy: 'paw',
  leash: 'dog-service',
  waterBowl: 'water-outline',
  sizeLimit: 'dog-side',
  outdoorSeating: 'table-picnic',
  fenced: 'fence',
};

function toneOf({ fact, value }: FactAccount): Tone {
  if (!value) return 'secondary';
  if (fact !== 'policy') return 'text';
  return value === 'no' ? 'red' : 'green';
}

/** What stands, who says so and when, and who says otherwise. */
export function FactRow({
  account,
  onPress,
}: {
  account: FactAccount;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { statement, sources, dispute } = describeFact(account);
  const content = (
    <>
      <View style={[styles.tile, { backgroundColor: palette.fill }]}>
        <Glyph name={GLYPHS[account.fact]} size={18} tone={toneOf(account)} />
      </View>
      <View style={styles.text}>
        <AppText tone={account.value ? 'text' : 'secondary'}>{statement}</AppText>
        {sources.map((source) => (
          <AppText key={source} variant="footnote" tone="secondary">
            {source}
          </AppText>
        ))}
        {dispute && (
          <AppText variant="footnote" tone="orange">
            {dispute}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      aria-label={[statement, ...sources, dispute].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {account.value || account.own ? (
        <Glyph name="chevron-right" size={20} tone="secondary" />
      ) : (
        <AppText variant="detail" tone="blue" strong>
          {t('venueDetails.facts.add')}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: corner.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
