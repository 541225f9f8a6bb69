import { containsEmailAddress } from '@pet-friends/core/email-address';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/stores/question-store';

/** Whether public text may be published. It asks only when the text holds an e-mail address. */
export function useAddressConfirmation(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  return async (text) =>
    !containsEmailAddress(text) ||
    askToConfirm({
      title: t('account.addressInText.title'),
      message: t('account.addressInText.message'),
      confirmLabel: t('account.addressInText.confirm'),
      cancelLabel: t('account.addressInText.cancel'),
    });
}
