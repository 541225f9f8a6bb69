import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { createContext, use, useEffect } from 'react';
import { askToConfirm } from '@/stores/question-store';

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.discard.title'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before leaving a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

export const SheetGuard = createContext<((hasUnsavedInput: boolean) => void) | null>(null);

/** Makes the sheet around a form, if there is one, ask before it closes on unsaved input. */
export function useSheetGuard(hasUnsavedInput: boolean): void {
  const tellSheet = use(SheetGuard);
  useEffect(() => tellSheet?.(hasUnsavedInput), [tellSheet, hasUnsavedInput]);
}
