import { matchEndpoints } from '@pet-friends/contracts/match';
import type { PublicMember } from '@pet-friends/contracts/members';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { memberName } from '@/lib/chat/describe-chat';
import { askToConfirm } from '@/stores/question-store';
import { holdTaps } from '@/stores/tap-store';
import { showFailure, showToast } from '@/stores/toast-store';

async function changeBlock(change: 'block' | 'unblock', id: string): Promise<boolean> {
  try {
    await callApi(matchEndpoints[change], { params: { id } });
  } catch (error) {
    showFailure(error);
    return false;
  }
  // A block reaches into nearly every list.
  void queryClient.invalidateQueries();
  return true;
}

/** Asks first. True once the member is blocked. */
export async function confirmBlock(member: PublicMember): Promise<boolean> {
  const name = memberName(member);
  const isConfirmed = await askToConfirm({
    title: t('match.block.title', { name }),
    message: t('match.block.message'),
    confirmLabel: t('match.block.action'),
    isDestructive: true,
  });
  const isBlocked = isConfirmed && (await changeBlock('block', member.id));
  if (isBlocked) showToast(t('match.block.done', { name }));
  return isBlocked;
}

export async function liftBlock(member: PublicMember): Promise<void> {
  holdTaps();
  if (!(await changeBlock('unblock', member.id))) return;
  // The next row moves up only once the list has come again.
  await queryClient.refetchQueries({ queryKey: ['blocks'], exact: true }, { cancelRefetch: false });
  holdTaps();
}
