import type { OwnProfile } from '@pet-friends/contracts/members';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { EmptyView } from '@/components/ui/StatusViews';
import { describeBand } from '@/lib/match/describe-card';
import { useMatchDogChoice } from '@/stores/match-dog-store';
import { space } from '@/theme/tokens';
import { DeckView } from './DeckView';
import { DogChoiceSheet } from './DogChoiceSheet';
import { RadiusSheet } from './RadiusSheet';

/** The choice of dog and radius, above that dog's deck. */
export function MatchBoard({ profile }: { profile: OwnProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'dog' | 'radius'>();
  const chosenId = useMatchDogChoice((choice) => choice.dogId);
  const inMatch = profile.dogs.filter((dog) => dog.isMatchActive);
  const dog = inMatch.find(({ id }) => id === chosenId) ?? inMatch[0];

  function openAdmirers(dogId: string): void {
    if (TIER_LIMITS[profile.tier].seesWhoLiked) navigation.navigate('Admirers', { dogId });
    else navigation.navigate('Paywall', { reason: 'whoLiked' });
  }

  return (
    <>
      {dog ? (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.bar}
            contentContainerStyle={styles.chips}
          >
            {profile.dogs.length > 1 && (
              <ChoiceChip
                role="button"
                label={dog.name}
                isSelected={false}
                onPress={() => setSheet('dog')}
              />
            )}
            <ChoiceChip
              role="button"
              label={describeBand(profile.matchRadius)}
              isSelected={false}
              onPress={() => setSheet('radius')}
            />
            <ActionButton
              look="plain"
              isCompact
              glyph="heart-multiple-outline"
              label={t('match.admirers.link')}
              onPress={() => openAdmirers(dog.id)}
              style={styles.admirers}
            />
          </ScrollView>
          <DeckView
            key={dog.id}
            dogId={dog.id}
            radiusM={profile.matchRadius}
            onWiden={() => setSheet('radius')}
          />
        </>
      ) : (
        <EmptyView
          glyph="dog"
          message={t('match.noDogInMatch.message')}
          action={{ label: t('match.noDogInMatch.action'), onPress: () => setSheet('dog') }}
        />
      )}
      {sheet === 'dog' && (
        <DogChoiceSheet profile={profile} chosenId={dog?.id} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'radius' && (
        <RadiusSheet radiusM={profile.matchRadius} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  admirers: { marginLeft: 'auto', paddingHorizontal: 0 },
});
