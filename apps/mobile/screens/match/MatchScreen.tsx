import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FriendshipCelebration } from '@/components/match/FriendshipCelebration';
import { MatchBoard } from '@/components/match/MatchBoard';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StatusViews';
import { useOwnProfile } from '@/hooks/members/use-own-profile';

export function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownProfile = useOwnProfile();
  return (
    <View style={styles.screen}>
      <QueryView query={ownProfile}>
        {(profile) =>
          profile.dogs.length > 0 ? (
            <MatchBoard profile={profile} />
          ) : (
            <EmptyView
              glyph="dog"
              title={t('match.noDog.title')}
              message={t('match.noDog.message')}
              action={{ label: t('dogs.add'), onPress: () => navigation.navigate('NewDog') }}
            />
          )
        }
      </QueryView>
      <FriendshipCelebration />
    </View>
  );
}

// A flying card must not widen the page.
const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
