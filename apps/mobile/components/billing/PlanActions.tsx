import type { Entitlement, PaidTier } from '@pet-friends/contracts/billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ProblemText } from '@/components/ui/ProblemText';
import { useBillingAction, useOffers } from '@/hooks/billing/use-billing';
import { describeFailure } from '@/lib/failure';
import { askToConfirm } from '@/stores/question-store';
import { holdTaps } from '@/stores/tap-store';
import { showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

interface PlanActionsProps {
  plan: Entitlement;
  /** The member came for something that Plus does not give. */
  needsPremium: boolean;
  onBought: (plan: Entitlement) => void;
}

function stepTo(tier: PaidTier, plan: Entitlement): 'resume' | 'buy' | 'change' {
  if (tier === plan.tier) return 'resume';
  return plan.tier === 'free' ? 'buy' : 'change';
}

export function PlanActions({ plan, needsPremium, onBought }: PlanActionsProps): ReactNode {
  const { t } = useTranslation();
  const offers = useOffers().filter(({ tier }) => tier !== plan.tier || !plan.tierRenews);
  const suggested = needsPremium || plan.tier !== 'free' ? 'premium' : 'plus';
  const { mutate, mutateAsync, isPending, error } = useBillingAction();

  const onSuccess = ({ tier }: Entitlement): void =>
    showToast(
      tier === 'free'
        ? t('billing.nothingToRestore')
        : t('billing.nowOn', { tier: t(`billing.tiers.${tier}`) }),
    );
  const buy = async (tier: PaidTier): Promise<void> => {
    const names = { from: t(`billing.tiers.${plan.tier}`), tier: t(`billing.tiers.${tier}`) };
    const question = {
      title: t('billing.changeQuestion.title', names),
      message: t('billing.changeQuestion.message', names),
      confirmLabel: t('billing.changeQuestion.confirm'),
    };
    if (stepTo(tier, plan) === 'change' && !(await askToConfirm(question))) return;
    holdTaps();
    const bought = await mutateAsync((billing) => billing.purchase(tier), { onSuccess }).catch(
      () => null,
    );
    if (bought) onBought(bought);
  };
  const restore = (): void => mutate((billing) => billing.restore(), { onSuccess });
  const cancel = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: t('billing.cancelQuestion.title', { tier: t(`billing.tiers.${plan.tier}`) }),
      message: t('billing.cancelQuestion.message'),
      confirmLabel: t('billing.cancel'),
      cancelLabel: t('billing.cancelQuestion.keep'),
      isDestructive: true,
    });
    if (isSure) mutate((billing) => billing.cancel());
  };

  return (
    <View style={styles.actions}>
      <ProblemText problem={error ? describeFailure(error) : undefined} />
      {offers.map(({ tier }) => (
        <ActionButton
          key={tier}
          look={tier === suggested ? 'filled' : 'quiet'}
          label={t(`billing.${stepTo(tier, plan)}`, { tier: t(`billing.tiers.${tier}`) })}
          isDisabled={isPending}
          onPress={() => buy(tier)}
        />
      ))}
      <ActionButton
        look="plain"
        isCompact
        label={t('billing.restore')}
        isDisabled={isPending}
        onPress={restore}
      />
      {plan.tierRenews && (
        <ActionButton
          look="plain"
          isCompact
          tone="red"
          label={t('billing.cancel')}
          isDisabled={isPending}
          onPress={cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});
