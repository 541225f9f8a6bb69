import { signInFields } from '@pet-friends/contracts/auth';
import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppTile } from '@/components/auth/AppTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { signInWithPassword } from '@/hooks/auth/session-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSession } from '@/stores/session-store';
import { space } from '@/theme/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.memberId !== null);
  const form = useCheckedForm(signInFields, { email: '', password: '' }, signInWithPassword);
  const field = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: form.submit,
  } as const;
  return (
    <ScrollPage isBare contentContainerStyle={styles.page}>
      <AppTile />
      <PageIntro title={t('common.appName')} message={t('auth.signIn.tagline')} />
      {hasExpired && <Notice message={t('auth.signIn.expired')} />}
      <ListGroup footer={t('auth.signIn.firstTime')}>
        <TextField
          {...field}
          name="email"
          label={t('auth.signIn.email')}
          placeholder={t('auth.signIn.emailExample')}
          inputMode="email"
          autoComplete="email"
        />
        <TextField
          {...field}
          name="password"
          label={t('auth.signIn.password')}
          placeholder={t('auth.signIn.passwordRule', LIMITS.password)}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
        />
      </ListGroup>
      <SubmitButton form={form} label={t('auth.signIn.button')} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingHorizontal: space.xl },
});
