import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/StatusViews';
import { useIsModerator } from '@/hooks/reports/use-moderator';

/** For a member who follows a link to a moderators' screen. The server refuses them as well. */
export function ModeratorsOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return useIsModerator() ? (
    children
  ) : (
    <EmptyView glyph="lock-outline" message={t('reports.moderatorsOnly')} />
  );
}
