import type { SignInFields } from '@pet-friends/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NewPasswordFields } from '@/components/account/CredentialFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { signInWithPassword } from '@/hooks/auth/session-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { newPasswordForm } from '@/lib/account/new-password';
import { holdTaps } from '@/stores/tap-store';
import { space } from '@/theme/tokens';

function JoinForm({ email, password }: SignInFields): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(
    newPasswordForm,
    { newPassword: password, repeated: '' },
    ({ newPassword }) => signInWithPassword({ email, password: newPassword, create: true }),
  );
  return (
    <>
      <NewPasswordFields form={form} />
      <SubmitButton form={form} label={t('auth.join.button')} />
    </>
  );
}

/** The server does not say which half of the pair is wrong, so the member is shown what they typed. */
export function NoMatchSheet({
  typed,
  onClose,
}: {
  typed: SignInFields;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [step, setStep] = useState<'noMatch' | 'join'>('noMatch');

  function recover(): void {
    onClose();
    navigate('RecoverAccount');
  }
  function join(): void {
    holdTaps();
    setStep('join');
  }

  return (
    <Sheet title={t(`auth.${step}.title`)} onClose={onClose}>
      <AppText variant="detail" tone="secondary">
        {t(`auth.${step}.message`)}
      </AppText>
      <Panel padded>
        <AppText variant="headline">{typed.email}</AppText>
      </Panel>
      {step === 'join' ? (
        <JoinForm {...typed} />
      ) : (
        <View style={styles.choices}>
          <ActionButton label={t('common.retry')} onPress={onClose} />
          <ActionButton look="quiet" label={t('auth.noMatch.forgot')} onPress={recover} />
          <ActionButton look="quiet" label={t('auth.noMatch.isNew')} onPress={join} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
});
