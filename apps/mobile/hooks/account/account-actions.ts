import {
  accountEndpoints,
  type AddressChange,
  type PasswordProof,
} from '@pet-friends/contracts/account';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { toIso } from '@pet-friends/core/time';
import { t } from 'i18next';
import { saveArchive } from '@/lib/account/save-archive';
import { callApi } from '@/lib/api/call-api';
import { fetchFile } from '@/lib/api/fetch-file';
import { forgetMember } from '@/lib/storage/forget-member';
import { askToConfirm } from '@/stores/question-store';
import { showToast } from '@/stores/toast-store';

// None of these goes through the query cache: each carries an address, a password or a code.

/** Returns whether the username is how the new address starts. */
export async function submitAddress(body: AddressChange, username: string): Promise<boolean> {
  await callApi(accountEndpoints.changeAddress, { body });
  showToast(t('account.address.changed'));
  const check = await callApi(memberEndpoints.checkUsername, { body: { username } }).catch(
    () => null,
  );
  return check?.reveals === 'name';
}

/** False if the member chose no folder for it. */
export async function saveOwnData(body: PasswordProof): Promise<boolean> {
  const name = `pet-friends-map-${toIso(Date.now()).slice(0, 19).replace(/[T:]/g, '-')}.zip`;
  const isSaved = await saveArchive(name, () => fetchFile(accountEndpoints.exportData, { body }));
  if (isSaved) showToast(t('account.export.saved'));
  return isSaved;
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
