import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { useOutingDog } from '@/hooks/venues/use-outing';
import { dogNotes } from '@/lib/venues/dog-notes';
import { joined } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';

/** What is known about bringing the member's dog. Hints stay plain text, so that facts stand out. */
export function VenueLabels({ venue, at }: { venue: VenueSummary; at: number }): ReactNode {
  const { t } = useTranslation();
  const [policy, ...others] = dogNotes(venue, useOutingDog(), at);
  const isUnknown = policy.tone === 'secondary';
  const isHint = ({ tone }: typeof policy): boolean => isUnknown && tone === 'secondary';
  const pills = [policy, ...others].filter((note) => !isHint(note));
  return (
    <>
      {isUnknown && (
        <AppText variant="footnote" tone="secondary">
          {joined(...[policy, ...others].filter(isHint).map(({ label }) => label))}
        </AppText>
      )}
      {(pills.length > 0 || venue.sample) && (
        <View style={styles.labels}>
          {pills.map((note) => (
            <Pill key={note.label} {...note} glyph={note === policy ? 'paw' : undefined} />
          ))}
          {venue.sample && <Pill label={t('venues.sample')} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
