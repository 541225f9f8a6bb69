import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicDogCard } from '@/components/account/PublicDogCard';
import { MemberCard } from '@/components/members/MemberCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EmptyView } from '@/components/ui/StatusViews';
import { usePublicProfile } from '@/hooks/account/use-public-profile';
import { confirmBlock } from '@/hooks/match/block-actions';
import { failedWith } from '@/lib/failure';
import type { WithParams } from '@/navigation/route';
import { useSession } from '@/stores/session-store';

export function PublicProfileScreen({ route }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.publicProfile' });
  const navigation = useNavigation();
  const profile = usePublicProfile(route.params.id);
  const isOwn = useSession((session) => session.memberId === route.params.id);
  const leaveIf = (isBlocked: boolean): unknown =>
    isBlocked && navigation.canGoBack() && navigation.goBack();
  if (failedWith(profile.error, 'not_found', 'invalid') || profile.data?.username === null) {
    return <EmptyView glyph="account-off-outline" title={t('goneTitle')} message={t('gone')} />;
  }
  return (
    <QueryView query={profile}>
      {({ id, username, dogs }) => (
        <ScrollPage>
          {isOwn && <Notice glyph="eye-outline" message={t('isYours')} />}
          <MemberCard username={username ?? ''} />
          {dogs.map((dog) => (
            <PublicDogCard key={dog.id} dog={dog} />
          ))}
          {dogs.length === 0 && <EmptyView glyph="dog" message={t('noDogs')} />}
          {!isOwn && (
            <ActionButton
              look="plain"
              tone="red"
              glyph="cancel"
              label={t('block', { username })}
              onPress={() => confirmBlock({ id, username }).then(leaveIf)}
            />
          )}
        </ScrollPage>
      )}
    </QueryView>
  );
}
