import {
  accountEndpoints,
  type AddressChange,
  type PasswordChange,
  type PasswordProof,
} from '@pet-friends/contracts/account';
import { authEndpoints, type NewSession, type RecoveryFields } from '@pet-friends/contracts/auth';
import { t } from 'i18next';
import { saveJson } from '@/lib/account/save-json';
import { callApi } from '@/lib/api/call-api';
import { forgetMember } from '@/lib/storage/forget-member';
import { askToConfirm } from '@/stores/question-store';
import { showToast } from '@/stores/toast-store';

// None of these goes through the query cache: each carries an address, a password or a code.

export async function submitAddress(body: AddressChange): Promise<void> {
  await callApi(accountEndpoints.changeAddress, { body });
  showToast(t('account.address.changed'));
}

/** Returns the new recovery code. */
export async function submitPassword(body: PasswordChange): Promise<string> {
  return (await callApi(accountEndpoints.changePassword, { body })).recoveryCode;
}

export async function requestRecoveryCode(body: PasswordProof): Promise<string> {
  return (await callApi(accountEndpoints.renewRecoveryCode, { body })).recoveryCode;
}

export function submitRecovery(body: RecoveryFields): Promise<NewSession> {
  return callApi(authEndpoints.recover, { body });
}

export async function saveOwnData(): Promise<void> {
  const data = await callApi(accountEndpoints.exportData, {});
  const name = `pet-friends-map-${data.exportedAt.slice(0, 19).replace(/[T:]/g, '-')}.json`;
  if (await saveJson(name, JSON.stringify(data, null, 2))) showToast(t('account.export.saved'));
}

export async function confirmAndDeleteAccount(body: PasswordProof): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: t('account.remove.question'),
    message: t('account.remove.warning'),
    confirmLabel: t('account.remove.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await callApi(accountEndpoints.remove, { body });
  await forgetMember();
  showToast(t('account.remove.done'));
}
