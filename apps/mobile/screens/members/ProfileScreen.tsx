import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '@/components/account/AccountSection';
import { CitySheet } from '@/components/cities/CitySheet';
import { OwnDogsSection } from '@/components/dogs/OwnDogsSection';
import { OwnPostsSection } from '@/components/feed/OwnPostsSection';
import { BlockedSection } from '@/components/match/BlockedSection';
import { MemberCard } from '@/components/members/MemberCard';
import { UsernameEditor } from '@/components/members/UsernameEditor';
import { ModerationSection } from '@/components/reports/ModerationSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Sheet } from '@/components/ui/Sheet';
import { SavedVenuesSection } from '@/components/venues/SavedVenuesSection';
import { useUnsavedCode } from '@/hooks/account/use-unsaved-code';
import { leaveSession } from '@/hooks/auth/session-actions';
import { saveHomeCity, useOwnProfile } from '@/hooks/members/use-own-profile';
import { showFailure } from '@/stores/toast-store';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  const [editing, setEditing] = useState<'username' | 'city' | null>(null);
  const unsavedCode = useUnsavedCode();
  const close = (): void => setEditing(null);
  if (!profile?.username) return null;

  return (
    <ScrollPage>
      <MemberCard username={profile.username}>
        <GlyphButton
          glyph="pencil-outline"
          label={t('members.editUsername')}
          onPress={() => setEditing('username')}
        />
      </MemberCard>
      {profile.suspended && (
        <Notice glyph="alert-circle-outline" tone="red" message={t('members.suspended')} />
      )}
      {unsavedCode && (
        <Notice
          glyph="key-outline"
          tone="orange"
          message={t('account.code.reminder')}
          action={{
            label: t('account.code.show'),
            onPress: () => navigation.navigate('RenewRecoveryCode'),
          }}
        />
      )}
      <OwnDogsSection profile={profile} />
      <ListGroup>
        <ListRow
          glyph="star-outline"
          label={t('members.plan')}
          value={t(`billing.tiers.${profile.tier}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          glyph="city-variant-outline"
          label={t('members.city')}
          value={profile.city?.name ?? t('members.noCity')}
          onPress={() => setEditing('city')}
        />
        <ListRow
          glyph="qrcode"
          label={t('settings.invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
        <ListRow
          glyph="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
      <ModerationSection />
      <SavedVenuesSection />
      <OwnPostsSection />
      <BlockedSection />
      <AccountSection />
      <Panel>
        <ActionButton
          look="plain"
          tone="red"
          label={t('auth.signOut.button')}
          onPress={leaveSession}
        />
      </Panel>

      {editing === 'username' && (
        <Sheet title={t('members.editUsername')} onClose={close}>
          <UsernameEditor username={profile.username} onSaved={close} />
        </Sheet>
      )}
      {editing === 'city' && (
        <CitySheet onPick={({ id }) => void saveHomeCity(id).catch(showFailure)} onClose={close} />
      )}
    </ScrollPage>
  );
}
