import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui/StatusViews';
import { useOwnProfile } from '@/hooks/members/use-own-profile';

/** For a member who follows a link to a moderators' screen. The server refuses them as well. */
export function ModeratorsOnly({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const isModerator = useOwnProfile().data?.role === 'moderator';
  return isModerator ? (
    children
  ) : (
    <EmptyView glyph="lock-outline" message={t('reports.moderatorsOnly')} />
  );
}
