import type { FactValue } from '@pet-friends/core/votes';
import { selectionAsync } from 'expo-haptics';
import { t } from 'i18next';
import { answerFact } from '@/hooks/venues/venue-actions';
import { holdTaps } from '@/stores/tap-store';
import { showFailure, showToast } from '@/stores/toast-store';
import { settleVisit, type AskedVenue } from '@/stores/visit-store';

export type PolicyAnswer = FactValue<'policy'>;

/** Gives the member's vote on dogs at a venue; `null` takes it back. True once it is safe on the device. */
export function voteOnDogs(id: string, answer: PolicyAnswer | null): Promise<boolean> {
  void selectionAsync().catch(() => undefined);
  settleVisit(id);
  return answerFact(id, 'policy', answer).then(
    () => true,
    (error: unknown) => (showFailure(error), false),
  );
}

/** For a question that goes away once it is answered, and so leaves its Undo in a toast. */
export async function confirmWithUndo(
  { id, name }: AskedVenue,
  answer: PolicyAnswer,
): Promise<void> {
  holdTaps();
  if (!(await voteOnDogs(id, answer))) return;
  showToast(
    t('confirming.thanks', { name, claim: t(`venues.page.facts.values.policy.${answer}`) }),
    {
      label: t('confirming.undo'),
      onPress: () => void voteOnDogs(id, null),
    },
  );
}
