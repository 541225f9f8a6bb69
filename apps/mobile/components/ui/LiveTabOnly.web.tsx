import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLiveTab, watchLiveTab } from '@/lib/storage/live-tab';
import { EmptyView } from './StatusViews';

/** Takes the app down, with its socket, outbox and walk, once it has opened in another tab. */
export function LiveTabOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  if (useSyncExternalStore(watchLiveTab, isLiveTab)) return children;
  return (
    <EmptyView
      glyph="tab"
      title={t('auth.otherTab.title')}
      message={t('auth.otherTab.message')}
      action={{ label: t('auth.otherTab.useHere'), onPress: () => location.reload() }}
    />
  );
}
