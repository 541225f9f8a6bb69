import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '@/stores/toast-store';

/** Most desktop browsers, and all on plain HTTP, have no share sheet; there the link is copied. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (navigator.share === undefined) {
    await setStringAsync(url);
    return showToast(t('venues.page.actions.linkCopied'));
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
