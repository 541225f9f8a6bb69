import type { City } from '@pet-friends/contracts/cities';
import { snapToGrid } from '@pet-friends/core/grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryCodeCard } from '@/components/account/RecoveryCodeCard';
import { PlaceChoice } from '@/components/auth/PlaceChoice';
import { UsernameField } from '@/components/members/UsernameField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useUnsavedCode } from '@/hooks/account/use-unsaved-code';
import { leaveSession } from '@/hooks/auth/session-actions';
import { saveProfile } from '@/hooks/members/use-own-profile';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { deviceTimeZone } from '@/lib/device/time-zone';
import { CallFailure } from '@/lib/failure';
import { usernameForm } from '@/lib/members/username-form';
import { locate } from '@/stores/position-store';
import { useSession } from '@/stores/session-store';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const [city, setCity] = useState<City | null>(null);
  const unsaved = useUnsavedCode();
  const form = useCheckedForm(usernameForm, { username: '' }, async ({ username }) => {
    const position = await locate(city ? 'quiet' : 'ask');
    if (!position && !city) throw new CallFailure('invalid', t('auth.onboarding.placeNeeded'));
    useSession.setState({ isAddingFirstDog: true });
    await saveProfile({
      username,
      cityId: city?.id,
      timeZone: deviceTimeZone(),
      ...(position && snapToGrid(position)),
    });
  });
  return (
    <ScrollPage isBare>
      <PageIntro title={t('auth.onboarding.title')} message={t('auth.onboarding.message')} />
      <UsernameField form={form} />
      <PlaceChoice city={city} onCity={setCity} />
      {unsaved?.cause === 'renewed' && (
        <Notice glyph="key-outline" tone="orange" message={t('account.code.causes.renewed')} />
      )}
      {unsaved ? (
        <RecoveryCodeCard code={unsaved.code} />
      ) : (
        <Notice glyph="key-outline" message={t('account.code.later')} />
      )}
      <SubmitButton form={form} label={t('auth.onboarding.continue')} />
      <ActionButton
        look="plain"
        isCompact
        label={t('auth.onboarding.otherAccount')}
        onPress={leaveSession}
      />
    </ScrollPage>
  );
}
