import { signInFields } from '@pet-friends/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddressField, PasswordField } from '@/components/account/CredentialFields';
import { AppTile } from '@/components/auth/AppTile';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { removeOwnData, signInWithPassword } from '@/hooks/auth/session-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSession } from '@/stores/session-store';
import { space } from '@/theme/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.memberId !== null);
  const form = useCheckedForm(signInFields, { email: '', password: '' }, signInWithPassword);
  const { navigate } = useNavigation();
  return (
    <ScrollPage isBare contentContainerStyle={styles.page}>
      <AppTile />
      <PageIntro title={t('common.appName')} message={t('auth.signIn.tagline')} />
      {hasExpired && <Notice message={t('auth.signIn.expired')} />}
      <ListGroup footer={t('auth.signIn.firstTime')}>
        <AddressField form={form} name="email" label={t('auth.signIn.email')} />
        <PasswordField form={form} name="password" label={t('auth.signIn.password')} showsRule />
      </ListGroup>
      <SubmitButton form={form} label={t('auth.signIn.button')} />
      <ActionButton
        look="plain"
        isCompact
        label={t('account.recover.link')}
        onPress={() => navigate('RecoverAccount')}
      />
      {hasExpired && (
        <ActionButton
          look="plain"
          tone="red"
          isCompact
          label={t('auth.removal.button')}
          onPress={removeOwnData}
        />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingHorizontal: space.xl },
});
