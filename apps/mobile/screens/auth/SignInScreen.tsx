import { signInFields, type SignInFields } from '@pet-friends/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AddressField, PasswordField } from '@/components/account/CredentialFields';
import { NoMatchSheet } from '@/components/auth/NoMatchSheet';
import { WelcomePicture } from '@/components/auth/WelcomePicture';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { removeOwnData, signInWithPassword } from '@/hooks/auth/session-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { failedWith } from '@/lib/failure';
import { useSession } from '@/stores/session-store';
import { space } from '@/theme/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.memberId !== null);
  const [unmatched, setUnmatched] = useState<SignInFields>();
  const form = useCheckedForm(signInFields, { email: '', password: '' }, (fields) =>
    signInWithPassword(fields).catch((error: unknown) => {
      if (!failedWith(error, 'unauthenticated')) throw error;
      Keyboard.dismiss();
      setUnmatched(fields);
    }),
  );
  const { navigate } = useNavigation();
  return (
    <ScrollPage isBare contentContainerStyle={styles.page}>
      <WelcomePicture />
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
      {unmatched && <NoMatchSheet typed={unmatched} onClose={() => setUnmatched(undefined)} />}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingHorizontal: space.xl },
});
