import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/stores/question-store';

/** Asks before leaving a screen with unsaved input. Call the result once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    };
    if (mayLeave.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    mayLeave.current = true;
  };
}
