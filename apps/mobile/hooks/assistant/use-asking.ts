import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { t } from 'i18next';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { callApi } from '@/lib/api/call-api';
import { describeFailure, failedWith } from '@/lib/failure';
import { distanceUnit, LOCALE_WITH_CLOCK } from '@/lib/format';
import { QUESTION_DRAFT, restoreDraft } from '@/stores/draft-store';
import { noteMember } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';
import { keepReply, refreshHistory } from './use-assistant';

const ASKING_KEY = ['assistant', 'ask'];

export interface Asking {
  /** Never fails: a question that gets no answer returns to the field. */
  ask: (text: string) => Promise<unknown>;
  /** The question that is waiting for its answer, also one asked on an earlier visit. */
  pending: string | undefined;
  problem: string | undefined;
}

/** A question runs its course whether or not the member stays on the screen. */
export function useAsking(): Asking {
  const navigation = useNavigation();
  const { position } = useWhereabouts();

  function giveBack(text: string, error: unknown): void {
    void restoreDraft(QUESTION_DRAFT, text);
    // The allowance may have run out, or an answer may have been lost on its way.
    void refreshHistory();
    if (!navigation.isFocused())
      showToast(t('assistant.unanswered', { cause: describeFailure(error) }));
    else if (failedWith(error, 'assistant_limit'))
      navigation.navigate('Paywall', { reason: 'questions' });
  }

  const { mutateAsync, error } = useMutation({
    mutationKey: ASKING_KEY,
    async mutationFn(text: string) {
      const isSameMember = noteMember();
      try {
        const reply = await callApi(assistantEndpoints.ask, {
          body: { text, ...position, unit: distanceUnit(), locale: LOCALE_WITH_CLOCK },
        });
        if (isSameMember()) await keepReply(reply);
      } catch (failure) {
        if (isSameMember()) giveBack(text, failure);
        throw failure;
      }
    },
  });
  const [pending] = useMutationState({
    filters: { mutationKey: ASKING_KEY, status: 'pending' },
    select: ({ state }) => state.variables as string,
  });
  return {
    ask: (text) => mutateAsync(text).catch(() => undefined),
    pending,
    problem: error && !failedWith(error, 'assistant_limit') ? describeFailure(error) : undefined,
  };
}
