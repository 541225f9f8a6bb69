import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicDogCard } from '@/components/account/PublicDogCard';
import { MissingMember } from '@/components/match/MissingMember';
import { MemberCard } from '@/components/members/MemberCard';
import { ReportDialog } from '@/components/reports/ReportDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EmptyView } from '@/components/ui/StatusViews';
import { usePublicProfile } from '@/hooks/account/use-public-profile';
import { confirmBlock } from '@/hooks/match/block-actions';
import { useIsModerator } from '@/hooks/reports/use-moderator';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { failedWith } from '@/lib/failure';
import type { WithParams } from '@/navigation/route';
import { useSession } from '@/stores/session-store';

export function PublicProfileScreen({ route }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.publicProfile' });
  const navigation = useNavigation();
  const leave = useLeaveScreen();
  const profile = usePublicProfile(route.params.id);
  const isOwn = useSession((session) => session.memberId === route.params.id);
  const isModerator = useIsModerator();
  const [isReporting, setIsReporting] = useState(false);
  const leaveIf = (isBlocked: boolean): unknown => isBlocked && leave();
  if (failedWith(profile.error, 'not_found', 'invalid') || profile.data?.username === null) {
    return <MissingMember id={route.params.id} />;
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
            <ListGroup>
              {isModerator && (
                <ListRow
                  glyph="history"
                  label={t('record')}
                  onPress={() => navigation.navigate('MemberRecord', { id })}
                />
              )}
              <ListRow
                glyph="flag-outline"
                tone="blue"
                label={t('report', { username })}
                onPress={() => setIsReporting(true)}
              />
              <ListRow
                glyph="cancel"
                tone="red"
                label={t('block', { username })}
                onPress={() => confirmBlock({ id, username }).then(leaveIf)}
              />
            </ListGroup>
          )}
          <ReportDialog
            target={isReporting ? { type: 'member', id } : null}
            onClose={() => setIsReporting(false)}
          />
        </ScrollPage>
      )}
    </QueryView>
  );
}
