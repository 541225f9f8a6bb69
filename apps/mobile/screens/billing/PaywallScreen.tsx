import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanActions } from '@/components/billing/PlanActions';
import { TierTable } from '@/components/billing/TierTable';
import { AppText } from '@/components/ui/AppText';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import type { WithParams } from '@/navigation/route';
import type { BillingParams } from '@/navigation/routes/billing';
import { space } from '@/theme/tokens';

export function PaywallScreen({ route }: WithParams<BillingParams['Paywall']>): ReactNode {
  const { t } = useTranslation();
  const { data: plan } = useOwnProfile();
  if (!plan) return null;
  const reason = route.params?.reason;
  const standing = [
    t('billing.current', { tier: t(`billing.tiers.${plan.tier}`) }),
    plan.tierExpiresAt &&
      t(plan.tierRenews ? 'billing.renews' : 'billing.ends', {
        date: new Date(plan.tierExpiresAt),
      }),
    (reason === 'likes' || reason === 'questions') && t('billing.resets'),
  ];
  return (
    <ScrollPage>
      <View style={styles.intro}>
        <AppText role="heading" variant="title">
          {t([`billing.reasons.${reason ?? 'none'}`, 'billing.reasons.none'])}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {standing.filter(Boolean).join(' ')}
        </AppText>
      </View>
      <TierTable current={plan.tier} />
      <PlanActions plan={plan} needsPremium={reason === 'history' || reason === 'whoLiked'} />
      <AppText variant="footnote" tone="secondary" centred>
        {t('billing.noPayment')}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
});
