import type { Entitlement } from '@pet-friends/contracts/billing';
import { TIER_LIMITS, TIERS, type Tier } from '@pet-friends/core/tiers';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanActions } from '@/components/billing/PlanActions';
import { TierTable } from '@/components/billing/TierTable';
import { AppText } from '@/components/ui/AppText';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import type { WithParams } from '@/navigation/route';
import type { BillingParams } from '@/navigation/routes/billing';
import { holdTaps } from '@/stores/tap-store';
import { space } from '@/theme/tokens';

type Reason = NonNullable<BillingParams['Paywall']>['reason'];

function needsPremium(reason: Reason): boolean {
  return reason === 'history' || reason === 'whoLiked';
}

/** Whether a change of tier lifts the limit that brought the member here. */
function lifts(reason: Reason, from: Tier, to: Tier): boolean {
  if (reason === 'dogs') return TIER_LIMITS[to].dogs > TIER_LIMITS[from].dogs;
  return needsPremium(reason) ? to === 'premium' : TIERS.indexOf(to) > TIERS.indexOf(from);
}

export function PaywallScreen({ route }: WithParams<BillingParams['Paywall']>): ReactNode {
  const { t } = useTranslation();
  const { data: plan } = useOwnProfile();
  const navigation = useNavigation();
  const [firstTier] = useState(plan?.tier ?? 'free');
  if (!plan) return null;
  const cameFor = route.params?.reason;
  const reason = lifts(cameFor, firstTier, plan.tier) ? undefined : cameFor;

  function resume({ tier }: Entitlement): void {
    if (!cameFor || !lifts(cameFor, firstTier, tier) || !navigation.isFocused()) return;
    holdTaps();
    if (cameFor === 'dogs') navigation.dispatch(StackActions.replace('NewDog'));
    else navigation.goBack();
  }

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
      <PlanActions plan={plan} needsPremium={needsPremium(reason)} onBought={resume} />
      <AppText variant="footnote" tone="secondary" centred>
        {t('billing.noPayment')}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
});
