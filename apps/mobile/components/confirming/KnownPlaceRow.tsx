import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { PolicyAnswer } from '@/hooks/confirming/confirm-actions';
import { distanceText } from '@/lib/format';
import { describePlace, joined } from '@/lib/venues/wording';
import { size, space } from '@/theme/tokens';
import { PolicyAnswers } from './PolicyAnswers';

interface KnownPlaceRowProps {
  venue: ListedVenue;
  answer: PolicyAnswer | undefined;
  /** `null` takes the answer back. */
  onAnswer: (id: string, answer: PolicyAnswer | null) => void;
}

/** It keeps its height when answered, so that the next row stays under the thumb. */
export function KnownPlaceRow({ venue, answer, onAnswer }: KnownPlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, distanceM, sample } = venue;
  return (
    <Panel testID="known-place" style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <AppText variant="headline" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="footnote" tone="secondary" numberOfLines={1}>
            {joined(sample && t('venues.sample'), distanceText(distanceM), describePlace(venue))}
          </AppText>
        </View>
        {answer && (
          <ActionButton
            look="plain"
            isCompact
            label={t('confirming.undo')}
            spokenLabel={`${t('confirming.undo')}: ${name}`}
            onPress={() => onAnswer(id, null)}
          />
        )}
      </View>
      <PolicyAnswers venue={venue} chosen={answer} onAnswer={(given) => onAnswer(id, given)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.md, paddingTop: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  words: { flex: 1 },
});
